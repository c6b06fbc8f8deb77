import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatDeadline } from '@campus-ride/domain/groups/format-deadline';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { openBooking } from '../bookings/booking-routes';
import { useBookingsQuery } from '../bookings/queries';
import { useGroupQuery } from './queries';

/** Renders one banner for each group whose new fare the rider must confirm as its organiser. */
export function RequoteBanners(): ReactElement[] {
  const { data: bookings = [] } = useBookingsQuery('upcoming');

  return bookings
    .filter(({ viewerRole, isAwaitingGroup }) => viewerRole === 'booker' && isAwaitingGroup)
    .map((booking) => <RequoteBanner key={booking.id} booking={booking} />);
}

function RequoteBanner({ booking }: { booking: Booking }): ReactElement | null {
  const { data: group } = useGroupQuery(booking);
  const now = useServerTime(MINUTE_MS);

  if (!group?.requote) return null;
  return (
    <ActionBanner
      icon={UsersRound}
      title={`Your share is now ${formatCedis(group.organiser.sharePesewas)}`}
      message={`Confirm by ${formatDeadline(group.requote.deadlineAt, now)} to keep the ride to ${booking.dropOff.name}`}
      actionLabel="Review"
      onPress={() => openBooking(booking.id)}
    />
  );
}
