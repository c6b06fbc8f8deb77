import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Headline } from '@campus-ride/ui/components/text/headline';
import type { ReactElement, ReactNode } from 'react';
import { RouteCard } from '../bookings/route-card';
import { RouteCaption } from './route-caption';

const MAP_HEIGHT = 172;

interface GroupTripProps {
  trip: Pick<Booking, 'pickup' | 'dropOff' | 'scheduledFor' | 'routePolyline'>;
  subtitle?: string;
  /** Precedes the route, so that it is visible without scrolling on a small phone. */
  banner: ReactNode;
}

export function GroupTrip({ trip, subtitle, banner }: GroupTripProps): ReactElement {
  const now = useServerTime(MINUTE_MS);

  return (
    <>
      <ConnectionBanner />
      <Headline
        variant="title"
        title={trip.scheduledFor ? formatDayAndTime(trip.scheduledFor, now) : 'Leaving now'}
        subtitle={subtitle}
      />
      {banner}
      <RouteCard routePolyline={trip.routePolyline} mapHeight={MAP_HEIGHT}>
        <RouteCaption trip={trip} />
      </RouteCard>
    </>
  );
}
