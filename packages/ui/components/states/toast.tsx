import { createContext, use, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveRegion } from '../../feedback/live-region';
import { radius, screenPadding, shadow, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { EnterTransition } from '../containers/enter-transition';
import { Text } from '../text/text';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return (): void => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} message={toast.message} />}
    </ToastContext>
  );
}

function Toast({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.md }]}>
      <EnterTransition offsetY={-spacing.lg}>
        <LiveRegion role="alert" announcement={message} style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="captionStrong" color="background" align="center">
            {message}
          </Text>
        </LiveRegion>
      </EnterTransition>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: screenPadding,
    right: screenPadding,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    justifyContent: 'center',
    maxWidth: size.sidePanel,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    boxShadow: shadow.floating,
  },
});
