import { reinstateDriverEndpoint, type DriverRecord } from '@campus-ride/domain/console/drivers';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { CallButton } from '../../components/call-button';
import { DriverDialog } from './driver-dialog';
import { SuspendDriverDialog } from './suspend-driver-dialog';

export function DriverActions({ driver, isEditable }: { driver: DriverRecord; isEditable: boolean }): ReactElement {
  const { id, name, phone, status } = driver;
  const reinstateDriver = useApiMutation(reinstateDriverEndpoint);
  const [dialog, setDialog] = useState<'edit' | 'suspend' | 'reinstate' | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <>
      {phone && <CallButton name={name} phone={phone} />}
      {isEditable && (
        <Button variant="default" onClick={() => setDialog('edit')}>
          Edit
        </Button>
      )}
      {status !== 'suspended' && (
        <Button variant="light" color="danger" onClick={() => setDialog('suspend')}>
          Suspend
        </Button>
      )}
      {status === 'suspended' && isEditable && <Button onClick={() => setDialog('reinstate')}>Reinstate</Button>}
      {dialog === 'edit' && <DriverDialog driver={driver} onClose={closeDialog} />}
      {dialog === 'suspend' && <SuspendDriverDialog driver={driver} onClose={closeDialog} />}
      {dialog === 'reinstate' && (
        <ActionDialog
          title={`Reinstate ${name}?`}
          description="They can go on duty and take rides again."
          confirmLabel="Reinstate"
          successMessage={`Reinstated ${name}.`}
          onConfirm={({ reason }) => reinstateDriver.mutateAsync({ params: { id }, body: { reason } })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
