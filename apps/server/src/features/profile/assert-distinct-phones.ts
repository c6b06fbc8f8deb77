import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Profile } from '@campus-ride/domain/profile/schemas';

/** An SOS to the user's own phone would reach nobody else. */
export function assertDistinctPhones({ phone, trustedContact }: Pick<Profile, 'phone' | 'trustedContact'>): void {
  if (phone === trustedContact?.phone) {
    throw new ApiError('PHONE_IS_TRUSTED_CONTACT', 'phone must differ from trustedContact.phone');
  }
}
