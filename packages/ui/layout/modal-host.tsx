import { createContext, use, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { noOutline } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { KeyboardAvoidingView } from './keyboard-views';

const IsHostedContext = createContext(false);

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

  if (use(IsHostedContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        tabIndex={-1}
        style={[styles.container, isWide && styles.centeredContainer, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <IsHostedContext value>{children}</IsHostedContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // A browser focuses the container when the modal opens, so a repeated Enter cannot press a destructive button.
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', ...noOutline },
  centeredContainer: { justifyContent: 'center' },
});
