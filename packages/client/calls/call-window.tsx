import { useWindowInsets } from '@campus-ride/ui/layout/window-insets';
import { noOutline, screenPadding, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface CallWindowProps {
  title: string;
  /** Android back, the Escape key or VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, including any open sheet. */
export function CallWindow({ title, onRequestClose, children }: CallWindowProps): ReactElement {
  const { colors } = useTheme();
  const insets = useWindowInsets();
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <ScrollView
      alwaysBounceVertical={false}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.brandSurface }]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View tabIndex={-1} style={styles.focusTarget}>
        {children}
      </View>
    </ScrollView>
  );

  // iOS cannot present a Modal while another is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sidePanel,
    paddingHorizontal: screenPadding,
  },
  // A browser focuses this view when the modal opens, so that no control shows a focus ring.
  focusTarget: { flexGrow: 1, gap: spacing.sm, ...noOutline },
});
