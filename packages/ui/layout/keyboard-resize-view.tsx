import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/use-theme';
import { KeyboardAvoidingView } from './keyboard-views';

/** Shrinks a `Screen` to the area above the keyboard. The keyboard covers that screen's bottom inset. */
export function KeyboardResizeView({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
