import type { OpenEnum } from '@campus-ride/domain/api/open-enum';
import type { Group, InviteStatus } from '@campus-ride/domain/groups/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Avatar } from '@campus-ride/ui/components/symbols/avatar';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const STATUS_LABELS: Record<OpenEnum<InviteStatus>, string> = {
  pending: 'Invited',
  accepted: 'Accepted',
  paid: 'Paid',
  declined: 'Declined',
  withdrawn: 'Left',
  expired: 'No answer',
  missed: 'Missed',
  cancelled: 'Cancelled',
  unknown: 'Invited',
};

interface GroupMembersProps {
  group: Group;
  /** Shown on the viewer's row. No rider sees how another pays. */
  paymentLabel?: string;
}

export function GroupMembers({ group, paymentLabel }: GroupMembersProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title="Who’s riding" detail={`${formatCedis(group.farePesewas)} in total`} />
      <MemberRow {...group.organiser} statusLabel="Organiser" paymentLabel={paymentLabel} hasDivider />
      {group.members.map((member, index) => (
        <MemberRow
          key={member.inviteId}
          {...member}
          isPending={member.status === 'pending'}
          statusLabel={STATUS_LABELS[member.status]}
          paymentLabel={paymentLabel}
          hasDivider={index < group.members.length - 1}
        />
      ))}
    </View>
  );
}

interface MemberRowProps {
  name: string;
  isViewer: boolean;
  isPending?: boolean;
  sharePesewas: number | null;
  statusLabel: string;
  paymentLabel: string | undefined;
  hasDivider: boolean;
}

function MemberRow({
  name,
  isViewer,
  isPending,
  sharePesewas,
  statusLabel,
  paymentLabel,
  hasDivider,
}: MemberRowProps): ReactElement {
  const rowProps = { title: isViewer ? 'You' : getFirstName(name), hasDivider };

  if (sharePesewas === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle="Seat dropped"
        leading={<Avatar name={name} tone="neutral" />}
        trailing={<Badge label={statusLabel} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={isViewer && paymentLabel ? `${statusLabel} · ${paymentLabel}` : statusLabel}
      leading={<Avatar name={name} tone={isPending ? 'warning' : 'primary'} />}
      trailing={<Text variant="label">{formatCedis(sharePesewas)}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
