import type { ContactsService, PermissionStatus } from '@campus-ride/client/device-types/device-services';

export class FakeContacts implements ContactsService {
  permission: PermissionStatus = 'granted';
  /** The phone numbers of the contact that the user picks, or null if they dismiss the picker. */
  pickedPhoneNumbers: string[] | null = null;

  requestPermission() {
    return Promise.resolve(this.permission);
  }

  pickPhoneNumbers() {
    return Promise.resolve(this.pickedPhoneNumbers);
  }
}
