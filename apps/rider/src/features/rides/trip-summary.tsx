import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import type { ReactElement } from 'react';
import { FareRow } from './fare-row';

export function TripSummary({ booking }: { booking: Booking }): ReactElement {
  return (
    <>
      <RouteSummary pickupName={booking.pickup.name} dropOffName={booking.dropOff.name} />
      <Divider />
      <FareRow booking={booking} />
    </>
  );
}
