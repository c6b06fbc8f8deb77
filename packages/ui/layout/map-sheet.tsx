import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, screenPadding, shadow, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';

const HANDLE_HEIGHT = 24;
const COLLAPSED_HEIGHT = 84;
const MIN_VISIBLE_MAP_HEIGHT = 88;
const MAP_ATTRIBUTION_HEIGHT = 26;

// Dynamic sizing appends the content's height as the second snap point.
const SNAP_POINTS = [COLLAPSED_HEIGHT];
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

// Over-drag pads the sheet beyond its container's bottom edge. A browser scrolls that padding into view when it
// restores the focus to a control while the footer grows.
const OVER_DRAG_PROPS = Platform.OS === 'web' ? { enableOverDrag: false, overDragResistanceFactor: 0 } : {};

interface MapSheetProps {
  /** The height at the top of the layout that the map's controls occupy. */
  topClearance: number;
  footer: ReactNode;
  expansionKey?: string;
  /** Receives the resting height of the sheet and the footer together. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function MapSheet({
  topClearance,
  footer,
  expansionKey,
  onHeightChange,
  children,
}: MapSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);

  const minMapHeight = useLayout().isTextLarge ? MAP_ATTRIBUTION_HEIGHT : MIN_VISIBLE_MAP_HEIGHT;
  const maxHeight = Math.max(containerHeight - topClearance - minMapHeight, 2 * COLLAPSED_HEIGHT);
  const fullHeight = contentHeight + HANDLE_HEIGHT;
  const sheetHeight = isCollapsed ? COLLAPSED_HEIGHT : Math.min(fullHeight, maxHeight);
  const isOverflowing = fullHeight > sheetHeight;
  const backgroundStyle = { backgroundColor: colors.background };

  useEffect(() => {
    if (contentHeight > 0) onHeightChange(Math.round(sheetHeight + footerHeight));
  }, [contentHeight, sheetHeight, footerHeight, onHeightChange]);

  const expandSheet = useEffectEvent(() => {
    if (isCollapsed) sheetRef.current?.expand();
  });
  useEffect(() => expandSheet(), [expansionKey]);

  return (
    <>
      <View style={styles.container} onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}>
        <BottomSheet
          {...OVER_DRAG_PROPS}
          ref={sheetRef}
          // By default the sheet exposes all of its content to screen readers as one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          index={EXPANDED_INDEX}
          snapPoints={SNAP_POINTS}
          maxDynamicContentSize={maxHeight}
          animateOnMount={false}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, backgroundStyle]}
          onChange={(index) => setIsCollapsed(index === COLLAPSED_INDEX)}
        >
          <BottomSheetScrollView
            // Content without a control must still be scrollable by keyboard.
            tabIndex={isOverflowing ? 0 : undefined}
            contentContainerStyle={[styles.content, !footer && styles.contentWithoutFooter]}
            onContentSizeChange={(_width: number, height: number) => setContentHeight(height)}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        style={[backgroundStyle, { paddingBottom: insets.bottom }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer ? <Footer hasDivider={isOverflowing}>{footer}</Footer> : null}
      </View>
    </>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, boxShadow: shadow.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleIndicator: { width: 38, height: 4, borderRadius: radius.pill },
  content: {
    gap: spacing.md,
    minHeight: COLLAPSED_HEIGHT,
    paddingHorizontal: screenPadding,
    paddingBottom: spacing.sm,
  },
  contentWithoutFooter: { paddingBottom: spacing.md },
});
