import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { useOfflineSosNote } from '@campus-ride/client/sos/use-offline-sos-note';
import type { Booking, BookingDriver } from '@campus-ride/domain/bookings/schemas';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { EnterTransition } from '@campus-ride/ui/components/containers/enter-transition';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { BookingDriverSummary } from '../bookings/booking-driver-summary';
import { FareRow } from './fare-row';
import { PickupCodeBanner } from './pickup-code-banner';
import { RideHeadline } from './ride-headline';
import { RideProgress } from './ride-progress';
import { TripSummary } from './trip-summary';

export function ActiveRideDetails({ booking, driver }: { booking: Booking; driver: BookingDriver }): ReactElement {
  const { isWide } = useLayout();
  const offlineSosNote = useOfflineSosNote();
  const isOnTrip = booking.status === 'onTrip';

  return (
    <>
      <RideHeadline booking={booking} />
      <RideProgress booking={booking} />
      <ConnectionBanner detail={booking.guest ? undefined : offlineSosNote} />
      <EnterTransition>
        <BookingDriverSummary booking={booking} driver={driver} />
      </EnterTransition>
      {isOnTrip ? <Divider /> : <PickupCodeBanner booking={booking} />}
      {isWide ? <TripSummary booking={booking} /> : isOnTrip && <FareRow booking={booking} />}
    </>
  );
}
