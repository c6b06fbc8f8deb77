import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';

/** Asks before the back button, swipe back or Android back closes a screen with unsaved changes. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasChanges && !isDiscarded, setBlockedNavigation);

  function discardChanges(): void {
    setIsDiscarded(true);
    blockedNavigation?.repeat();
  }

  if (!blockedNavigation || isDiscarded) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
}
