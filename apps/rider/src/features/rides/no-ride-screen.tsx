import type { OpenEnum } from '@campus-ride/domain/api/open-enum';
import type { Booking, CancellationReason } from '@campus-ride/domain/bookings/schemas';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement } from 'react';
import { GuestContact } from '../guests/guest-contact';
import { ReportProblemButton } from '../receipts/report-problem-button';
import { RideCheckCard } from '../ride-checks/ride-check-card';
import { RebookingActions } from './rebooking-actions';

interface OutcomeText {
  title: string;
  message: string;
}

const NO_DRIVER_TEXT = {
  title: 'No drivers nearby — try again or book ahead',
  message: 'Cars often free up within a few minutes.',
};

const UNVERIFIED_NO_SHOW_TEXT = {
  title: 'Pickup missed',
  message: 'The driver says they waited at the stop. We couldn’t confirm where the car was.',
};

const CANCELLATION_TEXTS: Record<OpenEnum<CancellationReason>, OutcomeText> = {
  rider: { title: 'Ride cancelled', message: 'Cancelling before pickup is always free.' },
  noShow: { title: 'Pickup missed', message: 'The driver waited at the stop, then had to leave.' },
  breakdown: { title: 'Trip ended early', message: 'The car couldn’t finish the trip, so the ride is free.' },
  groupUnconfirmed: { title: 'Group ride cancelled', message: 'The new fare wasn’t confirmed in time.' },
  routineChanged: { title: 'Ride cancelled', message: 'Its routine was paused, changed or deleted.' },
  closure: { title: 'Ride cancelled', message: 'A closure ruled out this pickup. Try another time.' },
  expired: { title: 'Ride cancelled', message: 'Sorry, we couldn’t make this pickup.' },
  accountDeleted: { title: 'Ride cancelled', message: 'The person who booked it deleted their account.' },
  earlierRide: { title: 'Ride cancelled', message: 'Your earlier ride hadn’t ended by the pickup time.' },
  operator: { title: 'Ride ended', message: 'The campus operator ended this ride.' },
  unknown: { title: 'Ride cancelled', message: 'Update the app to see why.' },
};

const MEMBER_CANCELLATION_TEXTS: Record<OpenEnum<CancellationReason>, OutcomeText> = {
  ...CANCELLATION_TEXTS,
  rider: { title: 'Group ride cancelled', message: 'The organiser cancelled it for everyone.' },
  earlierRide: { title: 'Group ride cancelled', message: 'Someone’s earlier ride hadn’t ended by the pickup time.' },
};

export function describeOutcome({ cancellationReason, viewerRole, isArrivalVerified }: Booking): OutcomeText {
  if (cancellationReason === 'noShow' && !isArrivalVerified) return UNVERIFIED_NO_SHOW_TEXT;
  if (cancellationReason === null) return NO_DRIVER_TEXT;
  return (viewerRole === 'member' ? MEMBER_CANCELLATION_TEXTS : CANCELLATION_TEXTS)[cancellationReason];
}

/** A booking that ended without a completed trip. */
export function NoRideScreen({ booking }: { booking: Booking }): ReactElement {
  return (
    <Screen
      navigation="close"
      headerAction={<ReportProblemButton bookingId={booking.id} />}
      footer={
        <TapGuard>
          <RebookingActions booking={booking} />
        </TapGuard>
      }
    >
      <RideCheckCard booking={booking} />
      <EmptyState
        illustration={booking.status === 'noDriver' ? 'noDriver' : 'cancelled'}
        {...describeOutcome(booking)}
      />
      <GuestContact booking={booking} />
      <Card>
        <RouteSummary pickupName={booking.pickup.name} dropOffName={booking.dropOff.name} />
        <Divider />
        <DetailRow variant="muted" label={formatRideOptions(booking)} value="No charge" />
      </Card>
    </Screen>
  );
}
