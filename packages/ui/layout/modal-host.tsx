import { createContext, use, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { CanShowKeyboardContext } from '../components/inputs/base-text-input';
import { noOutline } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { KeyboardAvoidingView, KeyboardController } from './keyboard-views';
import { TapBlocker, useBlockTapsOnUnmount } from './tap-blocker';

// Android shows a modal's window as not focusable, and React Native has no event for when it gains focus.
const WINDOW_FOCUS_DELAY_MS = 200;

const IsHostedContext = createContext(false);

/** Content that must stay usable, and so is drawn over any modal that opens inside the provider. */
export const ModalOverlayContext = createContext<ReactNode>(null);

interface ModalHostProps {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The native modal and backdrop of a `ModalSheet`. Wrap consecutive sheets in one host: iOS cannot present a modal while
 * it dismisses another, so a nested host reuses the outer one.
 */
export function ModalHost({ accessibilityLabel, onClose, children }: ModalHostProps): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const overlay = use(ModalOverlayContext);
  const [canShowKeyboard, setCanShowKeyboard] = useState(Platform.OS !== 'android');
  useBlockTapsOnUnmount();

  // A tap that is meant to hide the keyboard must not discard the typed text.
  function handleBackdropPress(): void {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  }

  if (use(IsHostedContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={accessibilityLabel}
      onShow={() => void setTimeout(() => setCanShowKeyboard(true), WINDOW_FOCUS_DELAY_MS)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        tabIndex={-1}
        style={[styles.container, isWide && styles.centeredContainer, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          testID="backdrop"
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <IsHostedContext value>
          <CanShowKeyboardContext value={canShowKeyboard}>{children}</CanShowKeyboardContext>
        </IsHostedContext>
        <TapBlocker />
        {overlay}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // A browser focuses the container when the modal opens, so a repeated Enter cannot press a destructive button.
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', ...noOutline },
  centeredContainer: { justifyContent: 'center' },
});
