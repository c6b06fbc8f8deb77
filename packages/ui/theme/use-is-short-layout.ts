import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

/** True on a short phone, or when the system's text size leaves as few lines as one has. */
export function useIsShortLayout(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width < size.wideBreakpoint && height / fontScale < size.shortBreakpoint;
}
