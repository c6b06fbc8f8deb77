import { Button } from '@campus-ride/ui/components/buttons/button';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useState, type ReactElement } from 'react';
import { MutationDialog } from '../forms/mutation-dialog';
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
        <MutationDialog
          title={`Remove ${trustedContact.name}?`}
          message="SOS will be off until you add another trusted contact."
          confirmLabel="Remove"
          cancelLabel="Keep contact"
          mutation={updateMutation}
          onConfirm={() => updateMutation.mutate({ trustedContact: null }, { onSuccess: navigateBack })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
