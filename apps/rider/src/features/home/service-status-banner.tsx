import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { findBookingWindowError } from '@campus-ride/domain/bookings/booking-window';
import { formatOpeningTime } from '@campus-ride/domain/service-calendar/format-opening-time';
import { findClosure, getNextOpenTime } from '@campus-ride/domain/service-calendar/opening-times';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CarFront from 'lucide-react-native/icons/car-front';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useServiceCalendar } from '../service-calendar/queries';
import { BOOK_AHEAD_HREF } from '../trip-plan/trip-params';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

function openBookAhead(): void {
  router.navigate(BOOK_AHEAD_HREF);
}

/** Says why no ride is available now: the service is closed, or no driver is near. */
export function ServiceStatusBanner({ hasNoDrivers }: { hasNoDrivers: boolean }): ReactElement | null {
  const calendar = useServiceCalendar();
  const now = useServerTime(REFRESH_INTERVAL_MS);
  const opensAt = getNextOpenTime(calendar, now);

  if (opensAt > now) {
    const closure = findClosure(calendar.closures, now);
    const canBookAhead = findBookingWindowError(opensAt, now) !== 'PICKUP_TOO_FAR_AHEAD';
    return (
      <Banner
        tone="warning"
        icon={closure ? CalendarOff : Moon}
        title={formatOpeningTime(opensAt, now)}
        message={closure?.message ?? (canBookAhead ? 'Closed now. You can book ahead.' : 'Closed now.')}
        onPress={canBookAhead ? openBookAhead : undefined}
      />
    );
  }
  if (!hasNoDrivers) return null;
  return (
    <Banner
      icon={CarFront}
      title="No drivers nearby"
      message="Check again soon, or book ahead."
      onPress={openBookAhead}
    />
  );
}
