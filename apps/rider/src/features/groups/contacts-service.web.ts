import type { ContactsService } from '@campus-ride/client/device-types/device-services';

/** On the web, friends are invited by phone number. */
export function createContactsService(): ContactsService | null {
  return null;
}
