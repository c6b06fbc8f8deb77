import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useGroupInvitesQuery } from './queries';

/** Renders one banner for each unanswered invite, and nothing if there is none. */
export function PendingInviteBanners(): ReactElement[] {
  const { data: invites = [] } = useGroupInvitesQuery();
  const now = useServerTime(MINUTE_MS);

  return invites.map(({ id, group, dropOff, scheduledFor, sharePesewas }) => {
    const pickupTime = scheduledFor ? formatDayAndTime(scheduledFor, now) : 'Leaving now';
    return (
      <ActionBanner
        key={id}
        icon={UsersRound}
        title={`${getFirstName(group.organiser.name)} invited you to a ride`}
        message={`${pickupTime}\n${dropOff.name} · ${formatCedis(sharePesewas)}`}
        actionLabel="Answer"
        onPress={() => router.navigate({ pathname: '/invites/[id]', params: { id } })}
      />
    );
  });
}
