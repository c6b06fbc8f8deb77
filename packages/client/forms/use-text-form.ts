import type { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { useState, type ComponentProps } from 'react';
import type { TextFieldDefinition } from './text-fields';

export interface TextForm {
  inputProps: ComponentProps<typeof TextField>;
  /** The text as the field's schema normalised it, or null while it is invalid. */
  parsedValue: string | null;
  isDirty: boolean;
  /** Calls `onValid` with `parsedValue`, or shows the field's error. */
  submitForm: (onValid?: (value: string) => void) => void;
}

/** A form with one text field. Its error shows only after the first submission. */
export function useTextForm({ schema, invalidMessage, inputProps }: TextFieldDefinition, initialValue = ''): TextForm {
  const [mountValue] = useState(initialValue);
  const [value, setValue] = useState(mountValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedValue = schema.safeParse(value).data ?? null;
  const error = wasSubmitted && parsedValue === null ? invalidMessage : null;

  function submitForm(onValid?: (value: string) => void): void {
    setWasSubmitted(true);
    if (parsedValue !== null) onValid?.(parsedValue);
  }

  return {
    inputProps: { ...inputProps, value, onChangeText: setValue, error },
    parsedValue,
    isDirty: value !== mountValue,
    submitForm,
  };
}
