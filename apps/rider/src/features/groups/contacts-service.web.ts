import type { ContactsService } from '@campus-ride/client/device-types/device-services';

/** On the web, invitees are added by phone number. */
export function createContactsService(): ContactsService | null {
  return null;
}
