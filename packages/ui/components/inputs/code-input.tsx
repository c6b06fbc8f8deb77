import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { noOutline, radius, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';
import { Text } from '../text/text';
import { BaseTextInput } from './base-text-input';
import { getFieldColors } from './field-colors';
import { FieldError } from './field-error';

interface CodeInputProps {
  accessibilityLabel: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit produces a code of `length` digits. */
  onComplete?: (code: string) => void;
  error?: string | null;
  isDisabled?: boolean;
}

/** One transparent input covers the cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({
  accessibilityLabel,
  length,
  value,
  onChange,
  onComplete,
  error,
  isDisabled = false,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? Math.min(value.length, length - 1) : null;

  function handleChangeText(text: string): void {
    const code = parseCode(text, value, length);
    // `editable={false}` would close the keyboard while a code is being checked.
    if (isDisabled || code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <View style={styles.field}>
      <View style={styles.cells}>
        {Array.from({ length }, (_, index) => (
          <CodeCell key={index} digit={value[index]} isFocused={index === activeIndex} hasError={Boolean(error)} />
        ))}
        <BaseTextInput
          aria-label={accessibilityLabel}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

/** Appended digits replace `currentCode` when they are a whole code, or when `currentCode` is already complete. */
function parseCode(text: string, currentCode: string, length: number): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(currentCode) ? digits.slice(currentCode.length) : '';
  const isNewCode = appendedDigits.length >= length || (appendedDigits !== '' && currentCode.length === length);
  return (isNewCode ? appendedDigits : digits).slice(0, length);
}

interface CodeCellProps {
  digit: string | undefined;
  isFocused: boolean;
  hasError: boolean;
}

function CodeCell({ digit, isFocused, hasError }: CodeCellProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.cell, getFieldColors(colors, { isFocused, hasError })]}>
      <Text variant="title">{digit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: typography.body.fontSize,
    ...noOutline,
  },
});
