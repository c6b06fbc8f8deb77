import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { TextFieldDefinition } from '@campus-ride/client/forms/text-fields';
import { useTextForm } from '@campus-ride/client/forms/use-text-form';
import { MAX_PIN_LABEL_LENGTH, pinLabelSchema, type Pin } from '@campus-ride/domain/pins/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

const LABEL_FIELD: TextFieldDefinition = {
  schema: pinLabelSchema,
  invalidMessage: 'Enter a label, like “My hostel”.',
  inputProps: {
    label: 'Label',
    placeholder: 'My hostel',
    hint: 'Only you can see this label.',
    maxLength: MAX_PIN_LABEL_LENGTH,
    autoComplete: 'off',
    autoFocus: true,
    enterKeyHint: 'done',
  },
};

interface PinLabelSheetProps {
  title: string;
  submitLabel: string;
  initialLabel?: string;
  mutation: UseMutationResult<Pin, Error, string>;
  onSaved: (pin: Pin) => void;
  onClose: () => void;
}

export function PinLabelSheet({
  title,
  submitLabel,
  initialLabel,
  mutation,
  onSaved,
  onClose,
}: PinLabelSheetProps): ReactElement {
  const { inputProps, submitForm } = useTextForm(LABEL_FIELD, initialLabel);

  function handleSubmit(): void {
    if (!mutation.isPending) submitForm((label) => mutation.mutate(label, { onSuccess: onSaved }));
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isLoading={mutation.isPending} onPress={handleSubmit} />}
    >
      <TextField {...inputProps} onSubmitEditing={handleSubmit} />
      {mutation.error && <Banner tone="danger" title={getErrorMessage(mutation.error)} />}
    </ModalSheet>
  );
}
