import { Button } from '@campus-ride/ui/components/buttons/button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { useState, type ReactElement } from 'react';
import { markSosSafe } from './mark-sos-safe';
import type { StoredSosEvent } from './stored-sos-events';
import { useSosContext } from './use-sos-context';

export function MarkSafeButton({ event, contactName }: { event: StoredSosEvent; contactName: string }): ReactElement {
  const sosContext = useSosContext();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="I’m safe" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="End this alert?"
          message={`We’ll tell ${contactName} and campus staff that you’re safe, and stop sharing your location.`}
          confirmLabel="Yes, I’m safe"
          cancelLabel="Keep the alert on"
          isDestructive={false}
          onConfirm={() => void markSosSafe(sosContext, event)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
