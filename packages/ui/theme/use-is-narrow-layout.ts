import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

/** True on a small phone, or when the system's text size leaves as little room for text as one has. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < size.narrowBreakpoint;
}
