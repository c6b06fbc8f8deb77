import { Button } from '@campus-ride/ui/components/button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { useState, type ReactElement } from 'react';
import { useSignOutMutation } from './queries';

export function SignOutButton({ variant = 'text' }: { variant?: 'text' | 'secondary' }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useSignOutMutation();

  return (
    <>
      <Button label="Sign out" variant={variant} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="You’ll need new codes by email and text to sign back in."
          confirmLabel="Yes, sign out"
          cancelLabel="Stay signed in"
          isLoading={signOutMutation.isPending}
          onConfirm={() => signOutMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
