import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';

/** Returns null for a deleted account. */
export function formatContact(name: string | null, phone: string | null): string | null {
  return name === null || phone === null ? null : `${name}, ${formatPhoneNumber(phone)}`;
}
