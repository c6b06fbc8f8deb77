import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { PlatformSheet } from './platform-sheet';
import { SidePanel } from './side-panel';

const ESTIMATED_SHEET_HEIGHT = 320;

interface MapSheetLayoutProps {
  /** `padding` is the part of the map that the sheet, the panel and the top controls cover. */
  renderMap: (padding: EdgeInsets) => ReactNode;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Stays visible while `children` scrolls or the sheet is collapsed. */
  footer?: ReactNode;
  /** A collapsed sheet expands when this key changes. */
  expansionKey?: string;
  children: ReactNode;
}

export function MapSheetLayout({
  renderMap,
  topLeft,
  topRight,
  footer,
  expansionKey,
  children,
}: MapSheetLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);

  const controlsTop = insets.top + spacing.md;
  const top = controlsTop + size.minTouchTarget;
  const bottom = isWide ? 0 : sheetHeight;
  const left = isWide ? size.sidePanel : 0;
  const padding = useMemo(() => ({ top, right: 0, bottom, left }), [top, bottom, left]);

  return (
    <View role="main" style={[styles.root, { backgroundColor: colors.mapLand }]}>
      <View style={StyleSheet.absoluteFill}>{renderMap(padding)}</View>
      <View style={[styles.controls, { top: controlsTop, left: left + insets.left, right: insets.right }]}>
        <View style={styles.leftControls}>{topLeft}</View>
        <View style={styles.rightControls}>{topRight}</View>
      </View>
      {isWide ? (
        <SidePanel footer={footer}>{children}</SidePanel>
      ) : (
        <PlatformSheet topClearance={top} footer={footer} expansionKey={expansionKey} onHeightChange={setSheetHeight}>
          {children}
        </PlatformSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  leftControls: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  rightControls: { flexDirection: 'row', maxWidth: '75%', gap: spacing.sm },
});
