import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { formatEarlyDropOff } from '@campus-ride/domain/bookings/position-wording';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { EnterTransition } from '@campus-ride/ui/components/containers/enter-transition';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { Tone } from '@campus-ride/ui/theme/tones';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDriverName } from '../bookings/format-booking';

const RECENT_ARRIVAL_MS = 15 * MINUTE_MS;

export function ReceiptHeader({ booking }: { booking: Booking }): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const isCashDue = isOutstanding(booking.charge);
  const arrival = describeArrival(booking, now);
  const amount = formatCedis(booking.charge.amountDuePesewas);
  const payment = describePayment(booking);

  return (
    <EnterTransition style={styles.header}>
      <IconCircle size="large" {...selectChargeSymbol(booking)} />
      <LiveRegion announcement={`${arrival}. ${amount}. ${payment}`}>
        <Text role="heading" color="textSecondary" align="center">
          {arrival}
        </Text>
        <Text variant="display" align="center">
          {amount}
        </Text>
        <Text variant={isCashDue ? 'label' : 'caption'} color={isCashDue ? 'warning' : 'textSecondary'} align="center">
          {payment}
        </Text>
      </LiveRegion>
    </EnterTransition>
  );
}

function isOutstanding({ status }: Booking['charge']): boolean {
  return status === 'cashDue' || status === 'unpaid';
}

function selectChargeSymbol({ charge }: Booking): { icon: LucideIcon; tone: Tone } {
  if (charge.status === 'unknown') return { icon: Receipt, tone: 'neutral' };
  return isOutstanding(charge) ? { icon: Banknote, tone: 'warning' } : { icon: Check, tone: 'primary' };
}

function describeArrival(booking: Booking, now: Date): string {
  const { endedAt, guest, dropOffOutcome } = booking;
  if (endedAt !== null && now.getTime() - Date.parse(endedAt) > RECENT_ARRIVAL_MS)
    return formatDayAndTime(endedAt, now);
  if (dropOffOutcome === 'early') return formatEarlyDropOff(booking);
  if (dropOffOutcome === 'unverified') return `${formatDriverName(booking)} ended the ride`;
  return guest ? `${getFirstName(guest.name)} has arrived` : 'You’ve arrived';
}

function describePayment(booking: Booking): string {
  const { charge, guest } = booking;
  if (charge.status === 'unknown') return 'Your fare';
  if (charge.status === 'unpaid') return 'Not paid';
  if (charge.status === 'waived') return 'Waived by the operator';
  if (charge.status === 'cashDue') {
    const instruction = guest ? `${getFirstName(guest.name)} pays` : 'Pay';
    return `${instruction} ${formatDriverName(booking)} in cash`;
  }
  if (charge.amountDuePesewas === 0) return charge.paymentMethod === 'pass' ? 'Covered by your pass' : 'Nothing to pay';
  if (charge.remainderMethod === 'cash') return 'Paid in cash';
  if (charge.walletBalanceAfterPesewas === null) return 'Paid from wallet';
  return `Paid from wallet · ${formatCedis(charge.walletBalanceAfterPesewas)} left`;
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, marginTop: -spacing.sm, marginBottom: spacing.sm },
});
