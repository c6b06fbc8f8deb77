import { Button } from '@campus-ride/ui/components/buttons/button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { useState, type ReactElement } from 'react';
import { useSignOutMutation } from './queries';

const UNSENT_UPDATES_MESSAGE = 'Some updates haven’t been sent yet. Check your connection, then try again.';

export function SignOutButton({ variant = 'text' }: { variant?: 'text' | 'secondary' }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useSignOutMutation();

  function openDialog(): void {
    signOutMutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label="Sign out" variant={variant} onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="You’ll need new codes by email and text to sign back in."
          confirmLabel="Yes, sign out"
          cancelLabel="Stay signed in"
          isLoading={signOutMutation.isPending}
          error={signOutMutation.isError ? UNSENT_UPDATES_MESSAGE : null}
          onConfirm={() => signOutMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
