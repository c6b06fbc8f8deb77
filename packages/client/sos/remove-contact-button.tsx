import { Button } from '@campus-ride/ui/components/button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../errors/get-error-message';
import { useUpdateProfileMutation } from '../profile/queries';
import { useProfile } from '../profile/use-profile';

export function RemoveContactButton(): ReactElement | null {
  const { trustedContact } = useProfile();
  const updateMutation = useUpdateProfileMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!trustedContact) return null;
  return (
    <>
      <Button label="Remove contact" variant="dangerText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${trustedContact.name}?`}
          message="SOS will be off until you add another trusted contact."
          confirmLabel="Remove"
          cancelLabel="Keep contact"
          isLoading={updateMutation.isPending}
          error={updateMutation.error && getErrorMessage(updateMutation.error)}
          onConfirm={() => updateMutation.mutate({ trustedContact: null }, { onSuccess: navigateBack })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
