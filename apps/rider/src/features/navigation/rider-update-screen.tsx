import { UpdateScreen } from '@campus-ride/client/app-update/update-screen';
import { RiderSosButton } from '@campus-ride/client/sos/rider-sos-button';
import { SosButton } from '@campus-ride/client/sos/sos-button';
import type { ReactElement } from 'react';
import { findActiveBooking } from '../bookings/booking-phase';
import { useBookingsQuery } from '../bookings/queries';

const SUBJECT_WITHOUT_RIDE = { actorType: 'rider', bookingId: null, position: null, car: null, trip: null } as const;

export function RiderUpdateScreen(): ReactElement {
  const booking = findActiveBooking(useBookingsQuery('upcoming').data ?? []);
  const sosButton = booking ? (
    <RiderSosButton booking={booking} />
  ) : (
    <SosButton getSubject={() => SUBJECT_WITHOUT_RIDE} />
  );
  return <UpdateScreen sosButton={sosButton} />;
}
