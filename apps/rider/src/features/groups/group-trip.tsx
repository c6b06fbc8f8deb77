import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Card } from '@campus-ride/ui/components/card';
import { Headline } from '@campus-ride/ui/components/headline';
import { RouteSummary } from '@campus-ride/ui/components/route-summary';
import type { ReactElement } from 'react';

interface GroupTripProps {
  trip: Pick<Booking, 'pickup' | 'dropOff' | 'scheduledFor'>;
  subtitle?: string;
}

export function GroupTrip({ trip, subtitle }: GroupTripProps): ReactElement {
  const now = useServerTime(MINUTE_MS);

  return (
    <>
      <ConnectionBanner />
      <Headline
        variant="title"
        title={trip.scheduledFor ? formatDayAndTime(trip.scheduledFor, now) : 'Leaving now'}
        subtitle={subtitle}
      />
      <Card>
        <RouteSummary pickupName={trip.pickup.name} dropOffName={trip.dropOff.name} />
      </Card>
    </>
  );
}
