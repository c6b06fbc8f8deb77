import type { Colors } from '../../theme/colors';

interface FieldState {
  isFocused: boolean;
  hasError: boolean;
}

export function getFieldColors(
  colors: Colors,
  { isFocused, hasError }: FieldState,
): { backgroundColor: string; borderColor: string } {
  if (hasError) return { backgroundColor: colors.background, borderColor: colors.danger };
  if (isFocused) return { backgroundColor: colors.background, borderColor: colors.text };
  return { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };
}
