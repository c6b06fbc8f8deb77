import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import type { ReactElement } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';

export function EndDutyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { serverClock } = useAppRuntime();
  const { actionQueue } = useDriverRuntime();

  function endDuty(): void {
    onClose();
    actionQueue.enqueueAction({ type: 'endDuty', performedAt: serverClock.now().toISOString() });
  }

  return (
    <ConfirmDialog
      title="Go off duty?"
      message="You’ll stop getting rides and sharing your location."
      confirmLabel="Yes, go off duty"
      cancelLabel="Stay on duty"
      onConfirm={endDuty}
      onCancel={onClose}
    />
  );
}
