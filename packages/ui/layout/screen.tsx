import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenPadding, size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard-views';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useScrollOverflow } from './use-scroll-overflow';

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned to the bottom, above the home indicator and the keyboard. When wide, it follows the content. */
  footer?: ReactNode;
  /** Set to false when `children` is a virtualised list, which scrolls and pads itself. */
  isScrollable?: boolean;
  maxWidth?: number;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  maxWidth = size.contentColumn,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const isFooterInline = useLayout().isWide && Boolean(footer);
  const refreshProps = usePullToRefresh(onRefresh);
  const columnStyle = [styles.column, { maxWidth }];
  const backgroundStyle = { backgroundColor: colors.background };
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const hasRefreshControl = onRefresh !== undefined && Platform.OS !== 'web';

  return (
    <View role="main" style={[styles.fill, backgroundStyle, safeAreaStyle]}>
      <View style={columnStyle}>
        <ScreenHeader {...headerProps} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollViewProps}
          bottomOffset={footerHeight + spacing.section}
          keyboardShouldPersistTaps="handled"
          refreshControl={hasRefreshControl ? <RefreshControl {...refreshProps} /> : undefined}
          style={isFooterInline ? styles.fitContent : styles.fill}
          contentContainerStyle={[columnStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, columnStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={backgroundStyle}>
          <View style={columnStyle} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <Footer hasDivider={isScrollable && isOverflowing}>{footer}</Footer>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fitContent: { flexGrow: 0 },
  column: { width: '100%', alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
