import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Text } from '@campus-ride/ui/components/text/text';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingCard, type BookingListItemProps } from './booking-card';
import { getBookingPhase } from './booking-phase';
import { openBooking } from './booking-routes';
import { canCancelBooking, CancelBookingButton } from './cancel-booking-button';
import { formatChargeMethod, formatPhase } from './format-booking';

export function UpcomingBookingCard({ booking, now, isFirst }: BookingListItemProps): ReactElement {
  const { pickup, dropOff, charge, scheduledFor } = booking;
  const titleVariant = useLayout().isNarrow ? 'subheading' : 'heading';
  const pickupTime = scheduledFor ? formatDayAndTime(scheduledFor, now) : 'Now';
  const amountDue = formatCedis(charge.amountDuePesewas);
  const badgeLabel = getBadgeLabel(booking);
  const phaseText = getBookingPhase(booking) === 'scheduled' ? null : formatPhase(booking);
  const optionsText = `${formatRideOptions(booking)} · ${formatChargeMethod(booking)}`;
  const accessibilityLabel = [pickupTime, amountDue, phaseText, optionsText, badgeLabel, pickup.name, dropOff.name]
    .filter(Boolean)
    .join(', ');

  return (
    <BookingCard booking={booking} hasMap={isFirst}>
      <Touchable accessibilityLabel={accessibilityLabel} onPress={() => openBooking(booking.id)} style={styles.summary}>
        <View style={styles.header}>
          <View style={[styles.row, styles.titleRow]}>
            <Text variant={titleVariant}>{pickupTime}</Text>
            <Text variant={titleVariant}>{amountDue}</Text>
          </View>
          {phaseText !== null && (
            <Text variant="captionStrong" color="primary">
              {phaseText}
            </Text>
          )}
          <View style={styles.row}>
            <Text variant="caption" color="textSecondary">
              {optionsText}
            </Text>
            {badgeLabel ? <Badge label={badgeLabel} tone="primary" /> : null}
          </View>
        </View>
        <RouteSummary pickupName={pickup.name} dropOffName={dropOff.name} />
      </Touchable>
      {canCancelBooking(booking) && <Divider />}
      <CancelBookingButton booking={booking} label="Cancel ride" />
    </BookingCard>
  );
}

function getBadgeLabel({ guest, isGroup, routineId }: Booking): string | null {
  if (guest) return `For ${getFirstName(guest.name)}`;
  if (isGroup) return 'Group';
  return routineId && 'Routine';
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.md },
  header: { gap: spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titleRow: { justifyContent: 'space-between' },
});
