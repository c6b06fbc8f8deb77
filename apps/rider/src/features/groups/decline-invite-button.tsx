import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { Button } from '@campus-ride/ui/components/button';
import { useToast } from '@campus-ride/ui/components/toast';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useState, type ReactElement } from 'react';
import { useDeclineInviteMutation } from './queries';

const TEXTS_BY_ACTION = {
  decline: { label: 'Decline', title: 'Decline this invite?', confirmLabel: 'Yes, decline', toast: 'Invite declined' },
  withdraw: {
    label: 'Leave group',
    title: 'Leave this group?',
    confirmLabel: 'Yes, leave',
    toast: 'You left the group',
  },
};

interface DeclineInviteButtonProps {
  inviteId: string;
  action: keyof typeof TEXTS_BY_ACTION;
}

export function DeclineInviteButton({ inviteId, action }: DeclineInviteButtonProps): ReactElement {
  const texts = TEXTS_BY_ACTION[action];
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const declineMutation = useDeclineInviteMutation(inviteId, () => {
    setIsConfirming(false);
    navigateBack();
    showToast(texts.toast);
  });

  return (
    <>
      <Button variant="text" label={texts.label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={texts.title}
          message="It’s free. Your seat is dropped, and the others split the fare."
          confirmLabel={texts.confirmLabel}
          cancelLabel="Keep my seat"
          isLoading={declineMutation.isPending}
          error={declineMutation.error && getErrorMessage(declineMutation.error)}
          onConfirm={() => declineMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
