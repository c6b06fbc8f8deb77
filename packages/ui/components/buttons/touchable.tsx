import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type KeyDownEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsTapGuarded } from './tap-guard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'accessibilityLabel' | 'onPress'> {
  accessibilityLabel: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it requires an accessible name and shows the pressed state. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDisabled = useIsTapGuarded() || disabled;
  // React Native Web handles the Space key only for the button role, but ARIA requires it for radios and switches too.
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !isDisabled;

  function handleKeyDown(event: KeyDownEvent): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      onKeyDown={needsSpaceHandler ? handleKeyDown : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
});
