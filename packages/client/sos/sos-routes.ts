import { router } from 'expo-router';

/** Both apps have these routes. */
export const SOS_PATH = '/sos';
export const SAFETY_PATH = '/safety';
export const TRUSTED_CONTACT_PATH = '/account/trusted-contact';

/** Without `eventId`, the screen asks for a trusted contact. */
export function openSosScreen(eventId?: string): void {
  router.navigate({ pathname: SOS_PATH, params: eventId === undefined ? {} : { id: eventId } });
}
