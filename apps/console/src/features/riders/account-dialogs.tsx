import {
  reinstateRiderEndpoint,
  releaseRiderPhoneEndpoint,
  resetRiderEmailEndpoint,
  resetRiderPhoneEndpoint,
  suspendRiderEndpoint,
} from '@campus-ride/domain/console/riders';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { validateEmail, validatePhone } from '../../components/field-rules';

export interface AccountDialogProps {
  id: string;
  name: string;
  onClose: () => void;
}

const RESET_WARNING =
  'Make sure of who is asking first. The account is signed out everywhere, and its sign-in code goes to';

export function SuspendDialog({ id, name, onClose }: AccountDialogProps): ReactElement {
  const suspendRider = useApiMutation(suspendRiderEndpoint);

  return (
    <ActionDialog
      title={`Suspend ${name}?`}
      description="They’re signed out and can’t sign in. Their booked rides are cancelled and their routines paused. They keep their wallet."
      confirmLabel="Suspend"
      successMessage={`Suspended ${name}.`}
      isDestructive
      onConfirm={({ reason }) => suspendRider.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function ReinstateDialog({ id, name, onClose }: AccountDialogProps): ReactElement {
  const reinstateRider = useApiMutation(reinstateRiderEndpoint);

  return (
    <ActionDialog
      title={`Reinstate ${name}?`}
      description="They can sign in and book again. Their routines stay paused until they resume them."
      confirmLabel="Reinstate"
      successMessage={`Reinstated ${name}.`}
      onConfirm={({ reason }) => reinstateRider.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function ReleasePhoneDialog({ id, name, onClose }: AccountDialogProps): ReactElement {
  const releasePhone = useApiMutation(releaseRiderPhoneEndpoint);

  return (
    <ActionDialog
      title="Release this number?"
      description={`For a number that the network has given to someone else, who can then sign up with it. ${name} keeps their wallet, but their booked rides are cancelled and they’re suspended until you give them a new number and reinstate them.`}
      confirmLabel="Release number"
      successMessage="The number is free for its new holder."
      isDestructive
      onConfirm={({ reason }) => releasePhone.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function ResetPhoneDialog({ id, name, onClose }: AccountDialogProps): ReactElement {
  const resetPhone = useApiMutation(resetRiderPhoneEndpoint);
  const form = useForm({
    initialValues: { phone: '' },
    validate: { phone: validatePhone },
  });

  return (
    <ActionDialog
      title={`Reset ${name}’s number`}
      description={`${RESET_WARNING} the new number.`}
      confirmLabel="Reset number"
      successMessage="The number is reset."
      validateFields={() => !form.validate().hasErrors}
      onConfirm={(request) => resetPhone.mutateAsync({ params: { id }, body: { ...form.values, ...request } })}
      onClose={onClose}
    >
      <TextInput
        label="New mobile number"
        type="tel"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('phone')}
      />
    </ActionDialog>
  );
}

export function ResetEmailDialog({ id, name, onClose }: AccountDialogProps): ReactElement {
  const resetEmail = useApiMutation(resetRiderEmailEndpoint);
  const form = useForm({
    initialValues: { email: '' },
    validate: { email: validateEmail },
  });

  return (
    <ActionDialog
      title={`Reset ${name}’s email`}
      description={`${RESET_WARNING} the new address.`}
      confirmLabel="Reset email"
      successMessage="The email is reset."
      validateFields={() => !form.validate().hasErrors}
      onConfirm={(request) => resetEmail.mutateAsync({ params: { id }, body: { ...form.values, ...request } })}
      onClose={onClose}
    >
      <TextInput label="New email" type="email" autoComplete="off" data-autofocus {...form.getInputProps('email')} />
    </ActionDialog>
  );
}
