import { createContext, use, useLayoutEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapGuard, useIsTapGuarded } from '../components/buttons/tap-guard';
import { size, spacing } from '../theme/tokens';
import { useWindowInsets } from './window-insets';

const BlockTapsContext = createContext<(() => void) | undefined>(undefined);

/** Absorbs the second tap of a double tap for a moment after it mounts. The top bar, which holds SOS, stays usable. */
export function TapBlocker(): ReactElement {
  return (
    <TapGuard>
      <BlockingOverlay />
    </TapGuard>
  );
}

function BlockingOverlay(): ReactElement | null {
  const top = useWindowInsets().top + spacing.md + size.minTouchTarget;
  return useIsTapGuarded() ? <View collapsable={false} style={[StyleSheet.absoluteFill, { top }]} /> : null;
}

export function TapBlockerProvider({ children }: { children: ReactNode }): ReactElement {
  const [blockCount, blockTaps] = useReducer((count: number) => count + 1, 0);

  return (
    <BlockTapsContext value={blockTaps}>
      {children}
      {blockCount > 0 && <TapBlocker key={blockCount} />}
    </BlockTapsContext>
  );
}

/** Keeps a double tap that closes the caller from pressing the control that it covered. */
export function useBlockTapsOnUnmount(): void {
  const blockTaps = use(BlockTapsContext);
  useLayoutEffect(() => blockTaps, [blockTaps]);
}
