import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Badge } from '@campus-ride/ui/components/badge';
import { Card } from '@campus-ride/ui/components/card';
import { Divider } from '@campus-ride/ui/components/divider';
import { Icon } from '@campus-ride/ui/components/icon';
import { RouteSummary } from '@campus-ride/ui/components/route-summary';
import { Text } from '@campus-ride/ui/components/text';
import { Touchable } from '@campus-ride/ui/components/touchable';
import { spacing } from '@campus-ride/ui/theme/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBookingPhase } from './booking-phase';
import { openBooking } from './booking-routes';
import { CancelBookingButton } from './cancel-booking-button';
import { formatPhase, formatRideOptions, PAYMENT_METHOD_NAMES } from './format-booking';

export function UpcomingBookingCard({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const { pickup, dropOff, charge, scheduledFor } = booking;
  const pickupTime = scheduledFor ? formatDayAndTime(scheduledFor, now) : 'Now';
  const amountDue = formatCedis(charge.amountDuePesewas);
  const badgeLabel = getBadgeLabel(booking);
  const phaseText = getBookingPhase(booking) === 'scheduled' ? null : formatPhase(booking);
  const optionsText = `${formatRideOptions(booking)} · ${PAYMENT_METHOD_NAMES[charge.paymentMethod]}`;
  const accessibilityLabel = [pickupTime, badgeLabel, phaseText, optionsText, pickup.name, dropOff.name, amountDue]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable accessibilityLabel={accessibilityLabel} onPress={() => openBooking(booking.id)} style={styles.summary}>
        <View style={styles.header}>
          <View style={styles.headerText}>
            <View style={styles.titleRow}>
              <Text variant="heading">{pickupTime}</Text>
              {badgeLabel ? <Badge label={badgeLabel} tone="primary" /> : null}
            </View>
            {phaseText !== null && (
              <Text variant="captionStrong" color="primary">
                {phaseText}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {optionsText}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" />
        </View>
        <Divider />
        <RouteSummary pickupName={pickup.name} dropOffName={dropOff.name} dropOffDetail={amountDue} />
      </Touchable>
      <CancelBookingButton booking={booking} label="Cancel ride" variant="secondary" size="compact" />
    </Card>
  );
}

function getBadgeLabel({ guest, isGroup, routineId }: Booking): string | null {
  if (guest) return `For ${getFirstName(guest.name)}`;
  if (isGroup) return 'Group';
  return routineId && 'Routine';
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerText: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
