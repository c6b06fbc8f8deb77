import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Group } from '@campus-ride/domain/groups/schemas';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement } from 'react';
import { ExpectedCashBanner } from '../bookings/expected-cash-banner';
import { formatChargeMethod } from '../bookings/format-booking';
import { DeclineInviteButton } from './decline-invite-button';
import { GroupMembers } from './group-members';
import { GroupStatusBanner } from './group-status-banner';
import { GroupTrip } from './group-trip';
import { OrganiserActions } from './organiser-actions';
import { useGroupQuery } from './queries';

/** A group booking until its dispatch starts, for the organiser and for each accepted member. */
export function GroupScreen({ booking }: { booking: Booking }): ReactElement {
  const groupQuery = useGroupQuery(booking);
  const group = groupQuery.data;

  return (
    <Screen title="Group ride" navigation="back" footer={group && <GroupActions booking={booking} group={group} />}>
      <GroupTrip trip={booking} banner={group && <GroupStatusBanner group={group} />} />
      <ExpectedCashBanner booking={booking} />
      {group ? (
        <GroupMembers group={group} paymentLabel={formatChargeMethod(booking)} />
      ) : (
        <QueryFallback
          query={groupQuery}
          skeleton={<ListSkeleton accessibilityLabel="Loading group" rowCount={booking.seatCount} />}
        />
      )}
    </Screen>
  );
}

function GroupActions({ booking, group }: { booking: Booking; group: Group }): ReactElement {
  const ownMembership = group.members.find((member) => member.isViewer);

  if (ownMembership) return <DeclineInviteButton inviteId={ownMembership.inviteId} action="withdraw" />;
  return <OrganiserActions booking={booking} group={group} />;
}
