export function getTargetApp({ type }: { type: string }): 'rider' | 'driver' {
  return type === 'drive' || type === 'driverBalance' ? 'driver' : 'rider';
}
