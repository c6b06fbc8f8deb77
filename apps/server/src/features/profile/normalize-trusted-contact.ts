import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TrustedContact } from '@campus-ride/domain/profile/schemas';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Checks the number against its country's mobile ranges, and removes a trunk prefix, as in `+234 0803…`. */
export function normalizeTrustedContact(contact: TrustedContact): TrustedContact {
  const phoneNumber = parsePhoneNumberFromString(contact.phone);
  if (!phoneNumber?.isValid()) {
    throw new ApiError('CONTACT_PHONE_NOT_MOBILE', 'trustedContact.phone must be a mobile number');
  }
  return { ...contact, phone: phoneNumber.number };
}
