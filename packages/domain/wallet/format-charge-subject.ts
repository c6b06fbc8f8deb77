import { getFirstName } from '../text/get-first-name.ts';
import type { OpenWalletCharge } from './schemas.ts';

/** Starts a sentence, for example `Kofi’s ride to Main Library`. */
export function formatChargeSubject({
  guestName,
  destinationName,
}: Pick<OpenWalletCharge, 'guestName' | 'destinationName'>): string {
  return `${guestName === null ? 'Your' : `${getFirstName(guestName)}’s`} ride to ${destinationName}`;
}
