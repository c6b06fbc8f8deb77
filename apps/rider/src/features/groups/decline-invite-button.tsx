import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useState, type ReactElement } from 'react';
import { useDeclineInviteMutation } from './queries';

const ACTION_TEXTS = {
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
  action: keyof typeof ACTION_TEXTS;
}

export function DeclineInviteButton({ inviteId, action }: DeclineInviteButtonProps): ReactElement {
  const texts = ACTION_TEXTS[action];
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
        <MutationDialog
          title={texts.title}
          message="It’s free. Your seat is dropped, and the others split the fare."
          confirmLabel={texts.confirmLabel}
          cancelLabel="Keep my seat"
          mutation={declineMutation}
          onConfirm={() => declineMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
