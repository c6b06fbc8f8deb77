import { useCampus } from '@campus-ride/client/campuses/use-campus';
import type { Booking, CancellationReason } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/button';
import { Card } from '@campus-ride/ui/components/card';
import { DetailRow } from '@campus-ride/ui/components/detail-row';
import { Divider } from '@campus-ride/ui/components/divider';
import { EmptyState } from '@campus-ride/ui/components/empty-state';
import { RouteSummary } from '@campus-ride/ui/components/route-summary';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatRideOptions } from '../bookings/format-booking';
import { ReportProblemButton } from '../receipts/report-problem-button';
import { useCreateTripParams } from '../trip-plan/use-create-trip-params';

const NO_DRIVER_TEXT = {
  title: 'No drivers nearby — try again or book ahead',
  message: 'Cars often free up within a few minutes.',
};

const CANCELLATION_TEXTS: Record<CancellationReason, { title: string; message: string }> = {
  rider: { title: 'Ride cancelled', message: 'Cancelling before pickup is always free.' },
  noShow: { title: 'Pickup missed', message: 'The driver waited at the stop, then had to leave.' },
  breakdown: { title: 'Trip ended early', message: 'The car couldn’t finish the trip, so the ride is free.' },
  groupUnconfirmed: { title: 'Group ride cancelled', message: 'The new fare wasn’t confirmed in time.' },
  routineChanged: { title: 'Ride cancelled', message: 'Its routine was paused, changed or deleted.' },
  accountDeleted: { title: 'Ride cancelled', message: 'The person who booked it deleted their account.' },
  earlierRide: { title: 'Ride cancelled', message: 'Your earlier ride hadn’t ended by the pickup time.' },
  operator: { title: 'Ride ended', message: 'The campus operator ended this ride.' },
};

/** A booking that ended without a completed trip. */
export function NoRideScreen({ booking }: { booking: Booking }): ReactElement {
  const text = booking.cancellationReason ? CANCELLATION_TEXTS[booking.cancellationReason] : NO_DRIVER_TEXT;

  return (
    <Screen navigation="close" footer={<RebookingActions booking={booking} />}>
      <EmptyState illustration={booking.status === 'noDriver' ? 'noDriver' : 'error'} {...text} />
      <Card>
        <RouteSummary pickupName={booking.pickup.name} dropOffName={booking.dropOff.name} />
        <Divider />
        <DetailRow variant="muted" label={formatRideOptions(booking)} value="No charge" />
      </Card>
      <ReportProblemButton bookingId={booking.id} />
    </Screen>
  );
}

function RebookingActions({ booking }: { booking: Booking }): ReactElement {
  const campus = useCampus();
  const createTripParams = useCreateTripParams();

  function openTripOptions(params: { when?: 'later' } = {}): void {
    router.replace({
      pathname: '/options',
      params: { ...createTripParams(booking), ...params, previousBookingId: booking.id },
    });
  }

  if (booking.campusId !== campus.id) return <Button label="Done" onPress={navigateBack} />;
  if (booking.status === 'noDriver') {
    return (
      <>
        <Button label="Book ahead" variant="secondary" onPress={() => openTripOptions({ when: 'later' })} />
        <Button label="Try again" onPress={openTripOptions} />
      </>
    );
  }
  return (
    <>
      <Button label="Book again" variant="secondary" onPress={openTripOptions} />
      <Button label="Done" onPress={navigateBack} />
    </>
  );
}
