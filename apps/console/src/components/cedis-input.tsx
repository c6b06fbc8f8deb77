import { Text, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

/** A text field for an amount. `parseCedis` converts its value to pesewas. */
export function CedisInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      leftSection={<Text c="dimmed">GH₵</Text>}
      leftSectionWidth={50}
      leftSectionPointerEvents="none"
      {...props}
    />
  );
}
