import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { getBookingPhase } from '../bookings/booking-phase';
import { getOutcomeKey } from '../bookings/ended-ride-banners';
import { useLiveBookingQuery } from '../bookings/queries';
import { useDismissWhenSeen } from '../dismissals/use-dismissals';
import { GroupScreen } from '../groups/group-screen';
import { FormerMemberScreen } from '../groups/invite-screen';
import { ReceiptScreen } from '../receipts/receipt-screen';
import { NoRideScreen } from './no-ride-screen';
import { RideScreen } from './ride-screen';
import { usePhaseHaptics } from './use-phase-haptics';

export function BookingScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <LiveBooking key={params.id} bookingId={params.id} /> : <NotFoundScreen />;
}

function LiveBooking({ bookingId }: { bookingId: string }): ReactElement {
  const bookingQuery = useLiveBookingQuery(bookingId);

  if (hasErrorCode(bookingQuery.error, 'NOT_FOUND')) return <FormerMemberScreen bookingId={bookingId} />;
  if (bookingQuery.data) return <PhaseScreen booking={bookingQuery.data} />;
  return (
    <Screen navigation="back">
      <QueryFallback query={bookingQuery} skeleton={<BookingSkeleton />} />
    </Screen>
  );
}

function PhaseScreen({ booking }: { booking: Booking }): ReactElement {
  const phase = getBookingPhase(booking);
  usePhaseHaptics(phase);
  useDismissWhenSeen(getOutcomeKey(booking));

  if (phase === 'awaitingGroup' || (phase === 'scheduled' && booking.isGroup)) return <GroupScreen booking={booking} />;
  if (phase === 'completed') return <ReceiptScreen booking={booking} />;
  if (phase === 'cancelled' || phase === 'noDriver') return <NoRideScreen booking={booking} />;
  return <RideScreen booking={booking} />;
}

function BookingSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading ride">
      <Skeleton width="65%" height={28} />
      <Skeleton width="45%" height={16} />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}
