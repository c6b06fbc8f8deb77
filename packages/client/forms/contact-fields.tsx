import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { ContactForm } from './use-contact-form';

interface ContactFieldsProps {
  form: ContactForm;
  nameLabel: string;
  phoneLabel: string;
  /** Why a valid number is refused. */
  phoneError?: string | null;
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** Autofill is off because it would offer the user's own name and number. */
export function ContactFields({
  form,
  nameLabel,
  phoneLabel,
  phoneError,
  autoFocus,
  onSubmit,
}: ContactFieldsProps): ReactElement {
  const phoneInputRef = useRef<ComponentRef<typeof TextInput>>(null);

  return (
    <>
      <TextField
        {...form.name.inputProps}
        label={nameLabel}
        autoComplete="off"
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current?.focus()}
      />
      <TextField
        {...form.phone.inputProps}
        ref={phoneInputRef}
        label={phoneLabel}
        error={phoneError ?? form.phone.inputProps.error}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
