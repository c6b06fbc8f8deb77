import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { maxCompactFontScale, maxFontScale, noOutline, radius, size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';
import { Text } from '../text/text';
import { BaseTextInput } from './base-text-input';
import { getFieldColors } from './field-colors';
import { FieldError } from './field-error';

const BORDER_WIDTH = 2;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  isLarge?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, error, hint, prefix, isLarge, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <View
        style={[
          styles.box,
          isLarge && styles.largeBox,
          getFieldColors(colors, { isFocused, hasError: Boolean(error) }),
        ]}
      >
        {prefix ? <Text variant={isLarge ? 'title' : 'label'}>{prefix}</Text> : null}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={isLarge ? maxCompactFontScale : maxFontScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text },
          ]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.control,
  },
  largeBox: { gap: 0 },
  // lineHeight is omitted because it misaligns a single-line TextInput on iOS. The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2 * BORDER_WIDTH,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.subheading.fontSize,
    ...noOutline,
  },
  largeInput: { minHeight: 72, fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize },
  multilineInput: { minHeight: 2 * size.button, textAlignVertical: 'top' },
});
