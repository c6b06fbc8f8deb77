import { listStaffEndpoint, removeStaffEndpoint, type StaffMember } from '@campus-ride/domain/console/staff';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { UserPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { ActionDialog } from '../../components/action-dialog';
import { DataTable, type Column } from '../../components/data-table';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { StatusBadge } from '../../components/status-badge';
import { useCampus, useStaff } from '../../session/session-context';
import { ROLE_LABELS } from './role-labels';
import { StaffDialog } from './staff-dialog';

function StaffActions({ member }: { member: StaffMember }): ReactElement {
  const staff = useStaff();
  const removeStaff = useApiMutation(removeStaffEndpoint);
  const [dialog, setDialog] = useState<'edit' | 'remove' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const isInScope = member.campusIds.every((campusId) => staff.campuses.some(({ id }) => id === campusId));
  if (member.id === staff.id || !isInScope) {
    return (
      <Text c="dimmed" ta="right">
        {isInScope ? 'You' : 'Also works on another campus'}
      </Text>
    );
  }

  return (
    <Group gap="xs" justify="end" wrap="nowrap">
      <Button variant="default" aria-label={`Edit ${member.name}`} onClick={() => setDialog('edit')}>
        Edit
      </Button>
      <Button variant="subtle" color="danger" aria-label={`Remove ${member.name}`} onClick={() => setDialog('remove')}>
        Remove
      </Button>
      {dialog === 'edit' && <StaffDialog member={member} onClose={closeDialog} />}
      {dialog === 'remove' && (
        <ActionDialog
          title={`Remove ${member.name}?`}
          description="They’re signed out at once. If they’re on the on-call list, take them off it under Campus."
          confirmLabel="Remove"
          successMessage={`Removed ${member.name}.`}
          isDestructive
          onConfirm={({ reason }) => removeStaff.mutateAsync({ params: { id: member.id }, body: { reason } })}
          onClose={closeDialog}
        />
      )}
    </Group>
  );
}

const COLUMNS: Column<StaffMember>[] = [
  { header: 'Name', renderCell: ({ name }) => name },
  {
    header: 'Role',
    renderCell: ({ role }) => <StatusBadge label={ROLE_LABELS[role]} tone={role === 'admin' ? 'primary' : 'neutral'} />,
  },
  { header: 'Email', renderCell: ({ email }) => email },
  { header: 'Phone', renderCell: ({ phone }) => formatPhoneNumber(phone) },
  { header: 'Actions', isHeaderHidden: true, renderCell: (member) => <StaffActions member={member} /> },
];

export function StaffPage(): ReactElement {
  const campus = useCampus();
  const staffQuery = useApiQuery(listStaffEndpoint, { params: { campusId: campus.id } });
  const [isAdding, addDialog] = useDisclosure();

  return (
    <Page
      title="Staff"
      subtitle={`Who can use the console for ${campus.name}`}
      actions={
        <Button leftSection={<UserPlus size={16} />} onClick={addDialog.open}>
          Add staff
        </Button>
      }
    >
      <Section>
        <QueryState query={staffQuery}>
          {(members) => <DataTable label="Staff" columns={COLUMNS} rows={members} getRowKey={({ id }) => id} />}
        </QueryState>
      </Section>
      {isAdding && <StaffDialog onClose={addDialog.close} />}
    </Page>
  );
}
