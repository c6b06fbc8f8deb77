import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingCard, type BookingListItemProps } from './booking-card';
import { openBooking } from './booking-routes';
import { formatOutcome, formatRideTime } from './format-outcome';
import { useCreateRebookingHref } from './use-create-rebooking-href';

const CAR_WIDTH = 52;

export function PastBookingRow({ booking, now, isFirst }: BookingListItemProps): ReactElement {
  const { isNarrow } = useLayout();
  const { dropOff } = booking;
  const isCompleted = booking.status === 'completed';
  const rideTime = formatRideTime(booking, now);
  const outcome = formatOutcome(booking);

  const row = (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={
            !isFirst && !isNarrow && <CarThumbnail colorName={booking.driver?.vehicle.color} isFaded={!isCompleted} />
          }
          title={dropOff.name}
          subtitle={`${rideTime}\n${outcome}`}
          accessibilityLabel={`${dropOff.name}, ${rideTime}, ${outcome}`}
          onPress={() => openBooking(booking.id)}
        />
      </View>
      <RebookButton booking={booking} />
    </View>
  );

  if (!isFirst) return row;
  return (
    <BookingCard booking={booking} hasMap>
      {row}
    </BookingCard>
  );
}

function CarThumbnail({ colorName, isFaded }: { colorName: string | undefined; isFaded: boolean }): ReactElement {
  return (
    <Card variant="filled" style={styles.thumbnail}>
      <View style={isFaded && styles.faded}>
        <CarIllustration width={CAR_WIDTH} colorName={colorName} />
      </View>
    </Card>
  );
}

/** Renders nothing unless `booking` was the rider's own trip, and can be booked again. */
function RebookButton({ booking }: { booking: Booking }): ReactElement | null {
  const { isNarrow } = useLayout();
  const createRebookingHref = useCreateRebookingHref(booking);
  if (!createRebookingHref || booking.guest || booking.isGroup) return null;

  const buttonProps = {
    accessibilityLabel: `Rebook the trip to ${booking.dropOff.name}`,
    onPress: (): void => router.navigate(createRebookingHref()),
  };
  return isNarrow ? (
    <IconButton {...buttonProps} icon={RotateCw} variant="filled" />
  ) : (
    <Chip {...buttonProps} label="Rebook" />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  thumbnail: { justifyContent: 'center', height: 64, padding: 6, borderRadius: radius.control },
  faded: { opacity: 0.35 },
});
