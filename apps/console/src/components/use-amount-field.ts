import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import type { TextInputProps } from '@mantine/core';
import { useField } from '@mantine/form';

interface AmountField {
  /** For a `CedisInput`. */
  inputProps: TextInputProps;
  /** 0 while the text is not an amount. */
  amountPesewas: number;
  validateAmount: () => boolean;
}

export function useAmountField(maxPesewas: number, initialValue = ''): AmountField {
  const field = useField({ initialValue });
  const amountPesewas = parseCedis(field.getValue()) ?? 0;

  function validateAmount(): boolean {
    const isValid = amountPesewas > 0 && amountPesewas <= maxPesewas;
    if (!isValid) field.setError(`Enter an amount of up to ${formatCedis(maxPesewas)}.`);
    return isValid;
  }

  return { inputProps: field.getInputProps(), amountPesewas, validateAmount };
}
