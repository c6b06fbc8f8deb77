const MAX_ALPHA = 255;

/** `hexColor` must have six digits. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * MAX_ALPHA);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
