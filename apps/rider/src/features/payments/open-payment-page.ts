import type { Payment } from '@campus-ride/domain/payments/schemas';
import { waitForModalDismissal } from '@campus-ride/ui/layout/wait-for-modal-dismissal';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves when the in-app browser closes, which it does on reaching `returnUrl`. */
export async function openPaymentPage({ pageUrl, returnUrl }: Payment): Promise<void> {
  // A pass is bought from a sheet.
  await waitForModalDismissal();
  // Without an ephemeral session, iOS first asks whether the app may use the website "to sign in".
  await openAuthSessionAsync(pageUrl, returnUrl, { preferEphemeralSession: true });
}
