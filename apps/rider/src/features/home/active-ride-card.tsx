import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openBooking } from '../bookings/booking-routes';
import { formatPhase } from '../bookings/format-booking';

function formatSubtitle({ status, driver, pickup, dropOff, scheduledFor }: Booking): string {
  if (!driver || status === 'onTrip') return `To ${dropOff.name}`;
  return [scheduledFor && formatTime(scheduledFor), driver.vehicle.plate, pickup.name].filter(Boolean).join(' · ');
}

export function ActiveRideCard({ booking }: { booking: Booking }): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const title = useIsConnected() ? formatPhase(booking) : `Last we heard: ${formatPhase(booking)}`;
  const subtitle = formatSubtitle(booking);

  return (
    <Touchable
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => openBooking(booking.id)}
      style={[styles.card, { backgroundColor: colors.brandSurface }]}
    >
      {!isNarrow && <CarIllustration width={64} colorName={booking.driver?.vehicle.color} />}
      <LiveRegion announcement={title} style={styles.text}>
        <Text variant="subheading" color="onBrandSurface">
          {title}
        </Text>
        <Text variant="caption" color="onBrandSurfaceSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </LiveRegion>
      <Icon icon={ChevronRight} color="onBrandSurface" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  text: { flex: 1 },
});
