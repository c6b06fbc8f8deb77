import { NAME_FIELD, PHONE_FIELD } from '@campus-ride/client/forms/text-fields';
import type { Guest } from '@campus-ride/domain/bookings/schemas';
import { TextField } from '@campus-ride/ui/components/text-field';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

const GUEST_FIELDS = {
  name: {
    invalidMessage: 'Enter their name.',
    inputProps: { ...NAME_FIELD.inputProps, label: 'Their name', autoFocus: true, enterKeyHint: 'next' },
  },
  phone: {
    invalidMessage: PHONE_FIELD.invalidMessage,
    inputProps: { ...PHONE_FIELD.inputProps, label: 'Their mobile number', enterKeyHint: 'done' },
  },
} as const;

interface GuestFieldProps {
  form: UseFormReturn<Guest>;
  name: keyof Guest;
  onSubmit: () => void;
}

export function GuestField({ form, name, onSubmit }: GuestFieldProps): ReactElement {
  const { inputProps, invalidMessage } = GUEST_FIELDS[name];

  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          // Autofill would offer the booker's own name and number.
          autoComplete="off"
          submitBehavior="submit"
          ref={field.ref}
          value={field.value}
          error={fieldState.invalid ? invalidMessage : null}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    />
  );
}
