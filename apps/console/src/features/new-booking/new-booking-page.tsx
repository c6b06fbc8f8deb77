import type { StaffBooking } from '@campus-ride/domain/console/staff-bookings';
import { useState, type ReactElement } from 'react';
import { useLocation } from 'react-router';
import { Page } from '../../components/page';
import { useCampus } from '../../session/session-context';
import { BookingConfirmation } from './booking-confirmation';
import { BookingEditor } from './booking-editor';

export function NewBookingPage(): ReactElement {
  const campus = useCampus();
  // The top bar's link changes the key, and so replaces a confirmation with an empty form.
  const locationKey = useLocation().key;
  const [result, setResult] = useState<{ booking: StaffBooking; locationKey: string } | null>(null);

  return (
    <Page title="New booking">
      {result?.locationKey === locationKey ? (
        <BookingConfirmation booking={result.booking} onBookAnother={() => setResult(null)} />
      ) : (
        <BookingEditor key={campus.id} onBooked={(booking) => setResult({ booking, locationKey })} />
      )}
    </Page>
  );
}
