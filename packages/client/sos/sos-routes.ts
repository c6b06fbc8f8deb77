import { router } from 'expo-router';

/** Both apps have these routes. */
export const SAFETY_PATH = '/safety';
export const TRUSTED_CONTACT_PATH = '/account/trusted-contact';

/** Without `alertId`, the screen asks for a trusted contact. */
export function openSosScreen(alertId?: string): void {
  router.navigate({ pathname: '/sos', params: alertId === undefined ? {} : { id: alertId } });
}
