import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { radius } from '@campus-ride/ui/theme/tokens';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { getBookingHref } from '../bookings/booking-routes';
import { PendingInviteScreen } from './pending-invite-screen';
import { useInviteQuery } from './queries';

const CLOSED_INVITE_TITLES = {
  declined: 'You declined this invite',
  withdrawn: 'You left this group',
  expired: 'This invite has expired',
  missed: 'Your group couldn’t wait',
  cancelled: 'This ride was cancelled',
  unknown: 'This invite has changed',
};

export function InviteScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <LiveInvite key={params.id} inviteId={params.id} /> : <NotFoundScreen />;
}

function LiveInvite({ inviteId }: { inviteId: string }): ReactElement {
  const inviteQuery = useInviteQuery(inviteId);
  const invite = inviteQuery.data;

  if (hasErrorCode(inviteQuery.error, 'NOT_FOUND')) return <NotFoundScreen />;
  if (!invite) {
    return (
      <Screen title="Group invite" navigation="back">
        <QueryFallback query={inviteQuery} skeleton={<InviteSkeleton />} />
      </Screen>
    );
  }

  if (invite.status === 'pending') return <PendingInviteScreen invite={invite} />;
  if (invite.status === 'accepted' || invite.status === 'paid')
    return <Redirect href={getBookingHref(invite.group.bookingId)} />;
  return (
    <Screen title="Group invite" navigation="back">
      <EmptyState
        illustration="cancelled"
        title={CLOSED_INVITE_TITLES[invite.status]}
        message={
          invite.status === 'unknown'
            ? 'Update the app to see how.'
            : `You weren’t charged for the ride to ${invite.dropOff.name}.`
        }
        action={{ label: 'Book your own ride', onPress: () => router.replace('/plan') }}
      />
    </Screen>
  );
}

function InviteSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading invite">
      <Skeleton width="55%" height={32} />
      <Skeleton height={96} borderRadius={radius.card} />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}
