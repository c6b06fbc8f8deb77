import { MAX_REASON_LENGTH } from '@campus-ride/domain/corrections/schemas';
import { createTextSchema } from '@campus-ride/domain/text/text-schema';
import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { useField } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode, type SubmitEvent } from 'react';
import { getChangeErrorMessage } from '../api/get-error-message';
import { Dialog, type DialogProps } from './dialog';
import { ErrorAlert } from './error-alert';

interface ReasonField {
  label: string;
  description: string;
  maxLength: number;
}

const DEFAULT_REASON_FIELD: ReasonField = {
  label: 'Reason',
  description: 'Kept in the audit log. Only staff see it.',
  maxLength: MAX_REASON_LENGTH,
};

interface ActionDialogProps extends DialogProps {
  /** Says what will happen. */
  description?: ReactNode;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  reasonField?: ReasonField;
  /** Validates the fields in `children`, and returns false to stop the submission. */
  validateFields?: () => boolean;
  /** `id` is the same for each attempt from this dialog, so that a retry after a lost response changes nothing twice. */
  onConfirm: (request: { id: string; reason: string }) => Promise<unknown>;
}

/** Confirms a change and asks for its reason. It closes on success, and keeps its input after a failure. */
export function ActionDialog(props: ActionDialogProps): ReactElement {
  const { title, size, description, confirmLabel, successMessage, isDestructive, children, onClose } = props;
  const { reasonField = DEFAULT_REASON_FIELD, validateFields, onConfirm } = props;
  const [id] = useState(() => crypto.randomUUID());
  const field = useField({ initialValue: '' });
  const mutation = useMutation({
    mutationFn: (reason: string) => onConfirm({ id, reason }),
    onSuccess: () => {
      notifications.show({ message: successMessage });
      onClose();
    },
  });

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    // React bubbles an event through a portal, so a form that renders this dialog would also be submitted.
    event.stopPropagation();
    const areFieldsValid = validateFields?.() ?? true;
    const { data: reason } = createTextSchema(reasonField.maxLength).safeParse(field.getValue());
    if (reason === undefined) field.setError('Write a few words here first.');
    else if (areFieldsValid) mutation.mutate(reason);
  }

  function closeUnlessPending(): void {
    if (!mutation.isPending) onClose();
  }

  return (
    <Dialog title={title} size={size} onClose={closeUnlessPending}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack>
          {description && <Text c="dimmed">{description}</Text>}
          {children}
          <Textarea
            {...reasonField}
            autosize
            minRows={2}
            data-autofocus={children ? undefined : true}
            {...field.getInputProps()}
          />
          {mutation.isError && <ErrorAlert message={getChangeErrorMessage(mutation.error)} />}
          <Group justify="end" gap="xs">
            <Button variant="default" disabled={mutation.isPending} onClick={onClose}>
              Go back
            </Button>
            <Button type="submit" color={isDestructive ? 'danger' : 'primary'} loading={mutation.isPending}>
              {confirmLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
