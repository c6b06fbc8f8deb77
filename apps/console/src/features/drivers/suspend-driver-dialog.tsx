import { suspendDriverEndpoint } from '@campus-ride/domain/console/drivers';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';

interface SuspendDriverDialogProps {
  driver: { id: string; name: string };
  onClose: () => void;
}

export function SuspendDriverDialog({ driver, onClose }: SuspendDriverDialogProps): ReactElement {
  // Read once, because a rematch can change an incident's driver while this dialog is open.
  const [{ id, name }] = useState(driver);
  const suspendDriver = useApiMutation(suspendDriverEndpoint);

  return (
    <ActionDialog
      title={`Suspend ${name}?`}
      description="They’re signed out at once, and riders waiting for them get another driver. If someone is in the car, end that ride yourself from Live."
      confirmLabel="Suspend"
      successMessage={`Suspended ${name}.`}
      isDestructive
      onConfirm={({ reason }) => suspendDriver.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
