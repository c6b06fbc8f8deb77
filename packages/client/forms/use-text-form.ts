import type { TextField } from '@campus-ride/ui/components/text-field';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { TextFieldDefinition } from './text-fields';

interface TextForm {
  inputProps: ComponentProps<typeof TextField>;
  isDirty: boolean;
  /** Calls `onValid` with the value as the field's schema normalised it, or shows the field's error. */
  submitForm: (onValid: (value: string) => void) => void;
}

/** A form with one text field. */
export function useTextForm({ schema, invalidMessage, inputProps }: TextFieldDefinition, initialValue = ''): TextForm {
  const { control, handleSubmit } = useForm({
    defaultValues: { value: initialValue },
    resolver: zodResolver(z.object({ value: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'value' });

  return {
    inputProps: {
      ...inputProps,
      value: field.value,
      onChangeText: field.onChange,
      error: fieldState.invalid ? invalidMessage : null,
    },
    isDirty: fieldState.isDirty,
    submitForm: (onValid) => void handleSubmit(({ value }) => onValid(value))(),
  };
}
