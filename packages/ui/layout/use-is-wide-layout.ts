import { useWindowDimensions } from 'react-native';
import { size } from '../theme/tokens';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= size.wideBreakpoint;
}
