import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { TrustedContact } from '@campus-ride/domain/profile/schemas';
import type { SosSender } from '@campus-ride/domain/sos/sos-sms';
import { useCampus } from '../campuses/use-campus';
import { useProfile } from '../profile/use-profile';
import type { AppRuntime } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/app-runtime-context';

export interface SosContext {
  runtime: AppRuntime;
  sender: SosSender;
  /** The user's current trusted contact. */
  contact: TrustedContact | null;
  stops: readonly Stop[];
}

export function useSosContext(): SosContext {
  const runtime = useAppRuntime();
  const profile = useProfile();
  const campus = useCampus();
  return { runtime, sender: profile, contact: profile.trustedContact, stops: campus.stops };
}
