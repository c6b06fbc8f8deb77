import { formatEarlyDropOff } from '@campus-ride/domain/bookings/position-wording';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import type { ReactElement } from 'react';
import { RouteCard } from '../bookings/route-card';
import { listFareRows } from './list-fare-rows';

export function FareBreakdown({ booking }: { booking: Booking }): ReactElement {
  const { pickedUpAt, endedAt } = booking;
  const isEarlyDropOff = booking.dropOffOutcome === 'early';

  return (
    <RouteCard routePolyline={isEarlyDropOff ? undefined : booking.routePolyline} mapHeight={140}>
      <RouteSummary
        pickupName={booking.pickup.name}
        pickupDetail={pickedUpAt && formatTime(pickedUpAt)}
        dropOffName={isEarlyDropOff ? formatEarlyDropOff(booking) : booking.dropOff.name}
        dropOffDetail={endedAt && formatTime(endedAt)}
      />
      <Divider />
      {listFareRows(booking).map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </RouteCard>
  );
}
