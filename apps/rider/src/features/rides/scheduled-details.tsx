import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Headline } from '@campus-ride/ui/components/text/headline';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { findActiveBooking } from '../bookings/booking-phase';
import { useBookingsQuery } from '../bookings/queries';
import { TripSummary } from './trip-summary';

export function ScheduledDetails({ booking }: { booking: Booking }): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const { data: upcomingBookings = [] } = useBookingsQuery('upcoming');
  const pickupTimeMs = Date.parse(booking.scheduledFor ?? booking.createdAt);
  const dispatchTimeMs = pickupTimeMs - DISPATCH_LEAD_TIME_MS;
  const isWaitingForEarlierRide =
    booking.guest === null && now.getTime() >= dispatchTimeMs && findActiveBooking(upcomingBookings) !== undefined;

  return (
    <>
      <Headline
        title={formatDayAndTime(pickupTimeMs, now)}
        subtitle={
          isWaitingForEarlierRide
            ? 'We’ll look for a driver as soon as your current ride ends.'
            : describeDispatch(booking, dispatchTimeMs)
        }
      />
      <Banner
        tone="primary"
        icon={CalendarCheck}
        title={booking.routineId ? 'Booked from your routine at a fixed fare' : 'Booked. Your fare is fixed.'}
      />
      <ConnectionBanner />
      <TripSummary booking={booking} />
    </>
  );
}

function describeDispatch({ guest }: Booking, dispatchTimeMs: number): string {
  const followUp = guest ? `text ${getFirstName(guest.name)} the details` : 'let you know';
  return `We’ll look for a driver at ${formatTime(dispatchTimeMs)} and ${followUp}.`;
}
