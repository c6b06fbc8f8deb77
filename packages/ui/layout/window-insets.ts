import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

/** The safe area of the whole window, for a modal. Inside a tab, `useSafeAreaInsets` omits the tab bar's edge. */
export function useWindowInsets(): EdgeInsets {
  return use(WindowInsetsContext);
}
