import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/buttons/icon-button';
import { EnterTransition } from '../components/containers/enter-transition';
import { Text } from '../components/text/text';
import { radius, screenPadding, size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';
import { ModalHost } from './modal-host';
import { useScrollOverflow } from './use-scroll-overflow';
import { useWindowInsets } from './window-insets';

interface ModalSheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Set to false when `footer` has its own dismiss action. */
  hasCloseButton?: boolean;
  /** For content whose height changes, which would otherwise move the controls under a finger. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Visible while mounted. It is a bottom sheet on a phone and a centred dialog when wide. */
export function ModalSheet({
  title,
  message,
  onClose,
  hasCloseButton = true,
  isFullHeight = false,
  footer,
  children,
}: ModalSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useWindowInsets();
  const { isWide } = useLayout();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  // The hairline separates the sheet from the backdrop in the dark scheme.
  const surfaceStyle = { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.border}` };

  return (
    <ModalHost accessibilityLabel={title} onClose={onClose}>
      <EnterTransition
        offsetY={spacing.section}
        style={[
          styles.sheet,
          surfaceStyle,
          isFullHeight && styles.fullHeight,
          isWide ? styles.dialog : { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {hasCloseButton && <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />}
        </View>
        <ScrollView
          {...scrollViewProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && styles.contentWithoutFooter]}
        >
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
        {footer ? <Footer hasDivider={isOverflowing}>{footer}</Footer> : null}
      </EnterTransition>
    </ModalHost>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.contentColumn,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fullHeight: { flexGrow: 1, maxHeight: 820 },
  dialog: { maxWidth: 440, marginVertical: spacing.xxl, borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: screenPadding,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: screenPadding, paddingBottom: spacing.md },
  contentWithoutFooter: { paddingBottom: spacing.xl },
});
