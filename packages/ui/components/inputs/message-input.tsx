import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { maxFontScale, noOutline, radius, size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../symbols/icon';
import { getFieldColors } from './field-colors';

interface MessageInputProps {
  value: string;
  maxLength: number;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function MessageInput({ canSend, onSend, ...inputProps }: MessageInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.row}>
      <TextInput
        {...inputProps}
        aria-label="Your message"
        placeholder="Your message"
        enterKeyHint="send"
        submitBehavior="submit"
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSend}
        style={[styles.input, { color: colors.text }, getFieldColors(colors, { isFocused, hasError: false })]}
      />
      <Touchable
        accessibilityLabel="Send"
        disabled={!canSend}
        onPress={onSend}
        style={[styles.button, { backgroundColor: canSend ? colors.primary : colors.surfaceMuted }]}
      >
        <Icon icon={ArrowUp} color={canSend ? 'onPrimary' : 'textDisabled'} size={size.largeIcon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.control,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.subheading.fontSize,
    ...noOutline,
  },
  button: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
