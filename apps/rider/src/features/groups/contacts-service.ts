import type { ContactsService } from '@campus-ride/client/device-types/device-services';
import { Contact, requestPermissionsAsync } from 'expo-contacts';

export function createContactsService(): ContactsService | null {
  return {
    requestPermission: async () => (await requestPermissionsAsync()).status,
    async pickPhoneNumbers(): Promise<string[] | null> {
      const contact = await Contact.presentPicker();
      return contact && (await contact.getPhones()).flatMap((phone) => phone.number ?? []);
    },
  };
}
