import { resolveIncidentEndpoint, type IncidentRecord } from '@campus-ride/domain/console/incidents';
import { MAX_INCIDENT_MESSAGE_LENGTH } from '@campus-ride/domain/incidents/schemas';
import { Button } from '@mantine/core';
import { Ban, Check } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { SuspendDriverDialog } from '../drivers/suspend-driver-dialog';
import { useAcknowledgement } from '../incident-status/use-acknowledgement';

function ResolveDialog({ incident, reporterName, onClose }: IncidentRecord & { onClose: () => void }): ReactElement {
  const resolveIncident = useApiMutation(resolveIncidentEndpoint);
  const description = reporterName ? `${reporterName} gets this message.` : 'Only staff see it.';

  return (
    <ActionDialog
      title="Resolve this incident?"
      description="It leaves the queue, and the links that were texted to staff stop working."
      confirmLabel="Resolve"
      successMessage="The incident is resolved."
      reasonField={{ label: 'What was done', description, maxLength: MAX_INCIDENT_MESSAGE_LENGTH }}
      onConfirm={({ reason }) =>
        resolveIncident.mutateAsync({ params: { id: incident.id }, body: { message: reason } })
      }
      onClose={onClose}
    />
  );
}

export function IncidentActions(record: IncidentRecord): ReactElement {
  const { id, status } = record.incident;
  const [dialog, setDialog] = useState<'resolve' | 'suspend' | null>(null);
  const { acknowledgeIncident, isPending } = useAcknowledgement();
  const closeDialog = (): void => setDialog(null);
  const driver = record.people.findLast(({ account }) => account?.type === 'driver');

  return (
    <>
      {driver && (
        <Button variant="default" leftSection={<Ban size={16} />} onClick={() => setDialog('suspend')}>
          Suspend driver
        </Button>
      )}
      {status !== 'resolved' && (
        <Button
          variant={status === 'open' ? 'default' : 'filled'}
          leftSection={<Check size={16} />}
          onClick={() => setDialog('resolve')}
        >
          Resolve
        </Button>
      )}
      {status === 'open' && (
        <Button loading={isPending} onClick={() => acknowledgeIncident(id)}>
          Acknowledge
        </Button>
      )}
      {dialog === 'suspend' && driver?.account && (
        <SuspendDriverDialog driver={{ id: driver.account.id, name: driver.name }} onClose={closeDialog} />
      )}
      {dialog === 'resolve' && <ResolveDialog {...record} onClose={closeDialog} />}
    </>
  );
}
