import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= size.wideBreakpoint;
}
