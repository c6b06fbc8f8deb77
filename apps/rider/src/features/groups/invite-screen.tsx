import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import type { GroupInvite } from '@campus-ride/domain/groups/schemas';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { radius } from '@campus-ride/ui/theme/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { getBookingHref } from '../bookings/booking-routes';
import { PendingInviteScreen } from './pending-invite-screen';
import { useBookingInviteQuery, useInviteQuery } from './queries';

const CLOSED_INVITE_TITLES: Partial<Record<GroupInvite['status'], string>> = {
  declined: 'You declined this invite',
  withdrawn: 'You left this group',
  expired: 'This invite has expired',
  missed: 'Your group couldn’t wait',
  cancelled: 'This ride was cancelled',
};

export function InviteScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <LiveInvite key={params.id} inviteId={params.id} /> : <NotFoundScreen />;
}

function LiveInvite({ inviteId }: { inviteId: string }): ReactElement {
  const inviteQuery = useInviteQuery(inviteId);
  const invite = inviteQuery.data;

  if (invite?.status === 'accepted' || invite?.status === 'paid') {
    return <Redirect href={getBookingHref(invite.group.bookingId)} />;
  }
  if (invite?.status === 'pending') return <PendingInviteScreen invite={invite} />;
  return <ClosedInviteScreen inviteQuery={inviteQuery} />;
}

/** Replaces a booking that the rider cannot read. Their earlier notifications still link to a group that they left. */
export function FormerMemberScreen({ bookingId }: { bookingId: string }): ReactElement {
  return <ClosedInviteScreen inviteQuery={useBookingInviteQuery(bookingId)} />;
}

function ClosedInviteScreen({ inviteQuery }: { inviteQuery: UseQueryResult<GroupInvite> }): ReactElement {
  const invite = inviteQuery.data;

  if (hasErrorCode(inviteQuery.error, 'NOT_FOUND')) return <NotFoundScreen />;
  if (!invite) {
    return (
      <Screen navigation="back">
        <QueryFallback query={inviteQuery} skeleton={<InviteSkeleton />} />
      </Screen>
    );
  }

  const title = CLOSED_INVITE_TITLES[invite.status];
  return (
    <Screen title="Group invite" navigation="back">
      <EmptyState
        illustration="cancelled"
        title={title ?? 'This invite has changed'}
        message={
          title === undefined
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
