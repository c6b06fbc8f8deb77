import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { openBooking } from '../bookings/booking-routes';
import { formatPhase } from '../bookings/format-booking';

export function UpcomingBookingBanner({ booking }: { booking: Booking }): ReactElement {
  const { id, guest, routineId, scheduledFor, searchStartedAt, dropOff } = booking;
  const now = useServerTime(MINUTE_MS);
  const statusText = scheduledFor && !searchStartedAt ? formatDayAndTime(scheduledFor, now) : formatPhase(booking);
  const ownRideIcon = routineId ? Repeat : CalendarClock;

  return (
    <Banner
      tone="primary"
      icon={guest ? User : ownRideIcon}
      title={`${statusText} · ${guest ? `For ${getFirstName(guest.name)}` : dropOff.name}`}
      onPress={() => openBooking(id)}
    />
  );
}
