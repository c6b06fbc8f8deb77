import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { Footer } from '@campus-ride/ui/layout/footer';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useScrollOverflow } from '@campus-ride/ui/layout/use-scroll-overflow';
import { screenPadding, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SosHeadline } from './describe-sos';

interface SosLayoutProps extends SosHeadline {
  isOpen: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The header is red while the SOS is open, and green once it has ended. */
export function SosLayout({ isOpen, title, subtitle, footer, children }: SosLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isShort } = useLayout();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const headerStyle = { backgroundColor: isOpen ? colors.sosSurface : colors.brandSurface };

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[headerStyle, { paddingTop: insets.top }]}>
        <View style={[styles.column, styles.navigationBar]}>
          <IconButton
            icon={X}
            color="onBrandSurface"
            iconSize={size.largeIcon}
            accessibilityLabel="Close"
            onPress={navigateBack}
          />
          <Text variant="subheading" color="onBrandSurface">
            {isOpen ? 'SOS is on' : 'SOS ended'}
          </Text>
        </View>
      </View>
      <ScrollView {...scrollViewProps} bounces={false}>
        <View style={headerStyle}>
          <LiveRegion announcement={title} style={[styles.column, styles.headline]}>
            <Text role="heading" variant={isShort ? 'heading' : 'title'} color="onBrandSurface">
              {title}
            </Text>
            <Text variant={isShort ? 'caption' : 'body'} color="onBrandSurface">
              {subtitle}
            </Text>
          </LiveRegion>
        </View>
        <View style={[styles.column, styles.content]}>{children}</View>
      </ScrollView>
      <View style={styles.column}>
        <Footer hasDivider={isOverflowing}>{footer}</Footer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.contentColumn, alignSelf: 'center' },
  navigationBar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  headline: { gap: spacing.xs, paddingHorizontal: screenPadding, paddingBottom: spacing.xl },
  content: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingVertical: spacing.lg },
});
