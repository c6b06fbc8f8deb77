import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { isTransientError } from '../errors/classify-error';

const UNSAVED_TEXT = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const UNCONFIRMED_TEXT = {
  title: 'Leave before it’s confirmed?',
  message: 'This may have gone through already. If it has, leaving won’t undo it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay here',
};

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** The state of the request that saves the changes. */
  mutation?: { isPending: boolean; error: Error | null };
}

/** Asks before the back button, swipe back or Android back closes a screen with unsaved changes. */
export function DiscardChangesGuard({ hasChanges, mutation }: DiscardChangesGuardProps): ReactElement | null {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const mayBeSaved = mutation?.isPending || isTransientError(mutation?.error);
  usePreventRemove(hasChanges && !isDiscarded, setBlockedNavigation);

  function discardChanges(): void {
    setIsDiscarded(true);
    blockedNavigation?.repeat();
  }

  if (!blockedNavigation || isDiscarded) return null;
  return (
    <ConfirmDialog
      {...(mayBeSaved ? UNCONFIRMED_TEXT : UNSAVED_TEXT)}
      onConfirm={discardChanges}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
}
