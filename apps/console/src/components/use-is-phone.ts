import { useMediaQuery } from '@mantine/hooks';

/** True below Mantine's `sm` breakpoint. */
export function useIsPhone(): boolean {
  return useMediaQuery('(width < 48em)', false, { getInitialValueInEffect: false });
}
