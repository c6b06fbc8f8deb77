import { Button } from '@campus-ride/ui/components/buttons/button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { useState, type ReactElement } from 'react';
import { markAlertSafe } from './alert-actions';
import type { StoredAlert } from './stored-alerts';
import { useSosContext } from './use-sos-context';

export function MarkSafeButton({ alert, contactName }: { alert: StoredAlert; contactName: string }): ReactElement {
  const sosContext = useSosContext();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="I’m safe" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="End this alert?"
          message={`We’ll text ${contactName} and the operator that you’re safe.`}
          confirmLabel="Yes, I’m safe"
          cancelLabel="Keep the alert on"
          isDestructive={false}
          onConfirm={() => void markAlertSafe(sosContext, alert)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
