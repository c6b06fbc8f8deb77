import { darkColors, lightColors, type Colors } from '@campus-ride/ui/theme/colors';
import { useComputedColorScheme } from '@mantine/core';

/** For MapLibre, which cannot read CSS variables. */
export function useColors(): Colors {
  return useComputedColorScheme('light', { getInitialValueInEffect: false }) === 'dark' ? darkColors : lightColors;
}
