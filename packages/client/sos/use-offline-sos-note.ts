import { useProfile } from '../profile/use-profile';

/** The `detail` of a `ConnectionBanner`. Undefined without a trusted contact, because SOS is then disabled. */
export function useOfflineSosNote(): string | undefined {
  return useProfile().trustedContact ? 'SOS still works by text.' : undefined;
}
