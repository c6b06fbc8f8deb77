import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ComponentProps, ReactElement } from 'react';
import { useDismissals } from '../dismissals/use-dismissals';
import { openBooking } from './booking-routes';
import { formatDriverName, formatRideSubject } from './format-booking';
import { formatOutcome, formatRideTime } from './format-outcome';
import { useRecentBookingsQuery } from './queries';

type BannerContent = Omit<ComponentProps<typeof ActionBanner>, 'onPress'>;

/** Null while the booking is open. A guest's SMS can fail after the rider has seen the outcome, which is a new item. */
export function getOutcomeKey({ id, endedAt, hasGuestSmsFailed }: Booking): string | null {
  if (endedAt === null) return null;
  return `${hasGuestSmsFailed ? 'guestSmsFailure' : 'outcome'}:${id}`;
}

function describeCompletedRide(booking: Booking, summary: string): BannerContent {
  const { charge, guest, dropOff } = booking;
  if (charge.status !== 'cashDue' || guest) {
    return {
      icon: ReceiptText,
      tone: 'primary',
      title: formatRideSubject(booking),
      message: summary,
      actionLabel: 'Receipt',
    };
  }
  return {
    icon: Banknote,
    title: `Pay ${formatCedis(charge.amountDuePesewas)} in cash`,
    message: `To ${formatDriverName(booking)}, for your ride to ${dropOff.name}`,
    actionLabel: 'Receipt',
  };
}

/** Returns null if the rider caused the outcome, and so knows it, or if the ride is shown as a debt. */
function describeEndedRide(booking: Booking, now: Date): BannerContent | null {
  const { status, guest, hasGuestSmsFailed, viewerRole, cancellationReason } = booking;
  const summary = `${formatOutcome(booking)} · ${formatRideTime(booking, now)}`;
  if (booking.charge.status === 'unpaid') return null;
  if (status === 'completed') return describeCompletedRide(booking, summary);

  if (guest && hasGuestSmsFailed) {
    const title = `We couldn’t text ${getFirstName(guest.name)}`;
    return { icon: MessageSquareX, title, message: 'Tell them that the ride is off', actionLabel: 'Details' };
  }
  const isOwnCancellation =
    viewerRole === 'booker' && (cancellationReason === 'rider' || cancellationReason === 'routineChanged');
  if (isOwnCancellation) return null;
  return { icon: CircleX, title: formatRideSubject(booking), message: summary, actionLabel: 'Details' };
}

/** Renders one banner for each ride that ended while the rider was not looking at it. */
export function EndedRideBanners(): ReactElement[] {
  const { data: bookings = [] } = useRecentBookingsQuery();
  const { isDismissed, dismissItem } = useDismissals();
  const now = useServerTime(MINUTE_MS);

  return bookings.flatMap((booking) => {
    const key = getOutcomeKey(booking);
    const content = describeEndedRide(booking, now);
    if (key === null || content === null || isDismissed(key)) return [];
    return (
      <ActionBanner key={key} {...content} onPress={() => openBooking(booking.id)} onDismiss={() => dismissItem(key)} />
    );
  });
}
