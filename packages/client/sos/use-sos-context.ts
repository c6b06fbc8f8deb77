import { useCampus } from '../campuses/use-campus';
import { useProfile } from '../profile/use-profile';
import { useAppRuntime } from '../runtime/app-runtime-context';
import type { SosContext } from './alert-actions';

export function useSosContext(): SosContext {
  const runtime = useAppRuntime();
  const profile = useProfile();
  const campus = useCampus();
  return { runtime, senderName: profile.name, contact: profile.trustedContact, stops: campus.stops };
}
