import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useGroupInvitesQuery } from './queries';

/** Renders one banner for each unanswered invite, and nothing if there is none. */
export function PendingInviteBanners(): ReactElement[] {
  const { data: invites = [] } = useGroupInvitesQuery();

  return invites.map(({ id, group, dropOff, sharePesewas }) => (
    <Banner
      key={id}
      tone="warning"
      icon={UsersRound}
      title={`${getFirstName(group.organiser.name)} invited you to a ride`}
      message={`To ${dropOff.name} · Your share is ${formatCedis(sharePesewas)}`}
      onPress={() => router.navigate({ pathname: '/invites/[id]', params: { id } })}
    />
  ));
}
