import { getOpeningTimesEndpoint } from '@campus-ride/domain/console/live';
import { findClosingTime, getNextOpenTime } from '@campus-ride/domain/service-calendar/opening-times';
import type { ServiceCalendar } from '@campus-ride/domain/service-calendar/schemas';
import { isSameDate } from '@campus-ride/domain/time/calendar-dates';
import { formatDateAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { ReactElement } from 'react';
import { useServerTime } from '../api/server-clock';
import { useApiQuery } from '../api/use-api-query';
import { StatusBadge, type Status } from '../components/status-badge';
import { useCampus } from '../session/session-context';

function describeOpening(calendar: ServiceCalendar, now: Date): Status {
  const formatOpeningTime = (time: Date): string =>
    isSameDate(time, now) ? formatTime(time) : formatDateAndTime(time);
  const opensAt = getNextOpenTime(calendar, now);
  if (opensAt > now) return { label: `Closed until ${formatOpeningTime(opensAt)}`, tone: 'warning' };

  const closesAt = findClosingTime(calendar, now);
  return { label: closesAt ? `Open until ${formatOpeningTime(closesAt)}` : 'Open all day', tone: 'primary' };
}

export function OpeningBadge(): ReactElement | null {
  const { id: campusId, isLive } = useCampus();
  const now = useServerTime();
  const { data: calendar } = useApiQuery(
    getOpeningTimesEndpoint,
    { params: { campusId } },
    { refetchInterval: MINUTE_MS },
  );

  if (!isLive) return <StatusBadge label="Not taking bookings" tone="warning" />;
  return calendar ? <StatusBadge {...describeOpening(calendar, now)} /> : null;
}
