import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { TextFieldDefinition } from '@campus-ride/client/forms/text-fields';
import { useTextForm } from '@campus-ride/client/forms/use-text-form';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { MAX_PICKUP_NOTE_LENGTH, pickupNoteSchema } from '@campus-ride/domain/messages/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import type { ReactElement } from 'react';
import { useSetPickupNoteMutation } from './queries';

const NOTE_FIELD: TextFieldDefinition = {
  schema: pickupNoteSchema,
  invalidMessage: 'Say where to find you, like “Back gate”.',
  inputProps: {
    label: 'Where exactly?',
    placeholder: 'Back gate',
    hint: 'The driver who takes this ride sees it.',
    maxLength: MAX_PICKUP_NOTE_LENGTH,
    autoComplete: 'off',
    autoFocus: true,
    enterKeyHint: 'done',
  },
};

export function PickupNoteSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactElement {
  const { mutate, isPending, variables, error } = useSetPickupNoteMutation(booking.id);
  const { inputProps, submitForm } = useTextForm(NOTE_FIELD, booking.pickupNote ?? '');

  function saveNote(text: string | null): void {
    if (!isPending) mutate(text, { onSuccess: onClose });
  }

  const footer = (
    <>
      <Button label="Save note" isLoading={isPending && variables !== null} onPress={() => submitForm(saveNote)} />
      {booking.pickupNote !== null && (
        <Button
          label="Remove note"
          variant="text"
          isLoading={isPending && variables === null}
          onPress={() => saveNote(null)}
        />
      )}
    </>
  );

  return (
    <ModalSheet title="Pickup note" onClose={onClose} footer={footer}>
      <TextField {...inputProps} onSubmitEditing={() => submitForm(saveNote)} />
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
    </ModalSheet>
  );
}
