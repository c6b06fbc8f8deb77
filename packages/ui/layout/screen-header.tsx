import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/buttons/icon-button';
import { Text } from '../components/text/text';
import { screenPadding, size, spacing } from '../theme/tokens';
import { navigateBack } from './navigate-back';

const NAVIGATION_BUTTONS = {
  back: { icon: ArrowLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

export interface ScreenHeaderProps {
  title?: string;
  /** With a navigation button the title is small and centred. Without one it is a tab's large title. */
  navigation?: keyof typeof NAVIGATION_BUTTONS;
  onNavigate?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  navigation,
  onNavigate = navigateBack,
  headerAction,
}: ScreenHeaderProps): ReactElement | null {
  if (navigation) {
    return (
      <View style={styles.navigationBar}>
        <IconButton {...NAVIGATION_BUTTONS[navigation]} iconSize={size.largeIcon} onPress={onNavigate} />
        {title ? (
          <Text role="heading" variant="subheading" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <View style={styles.action}>{headerAction}</View>
      </View>
    );
  }
  if (!title) return null;
  return (
    <View style={styles.largeTitleBar}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  navigationBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.sm },
  largeTitleBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: size.minTouchTarget,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: screenPadding,
  },
  title: { flexShrink: 1 },
  action: { flexShrink: 1, minWidth: size.minTouchTarget },
});
