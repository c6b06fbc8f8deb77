import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { CONSOLE_PORT, DRIVER_PORT, OUTBOX_PORT, RIDER_PORT } from '../addresses.ts';
import type { DemoAccounts } from './demo/seed-demo-accounts.ts';
import { FAKE_PAYER_PHONES } from './fakes/fake-payment-gateway.ts';
import { FAKE_RECIPIENT_PHONES } from './fakes/fake-transfers.ts';

function formatAccount({ email, phone }: { email: string; phone: string }): string {
  return `${email}, ${formatPhoneNumber(phone)}`;
}

function formatOutcomes(phoneByOutcome: Record<string, string>): string {
  return Object.entries(phoneByOutcome)
    .map(([outcome, phone]) => `${formatPhoneNumber(phone)} ${outcome}`)
    .join(', ');
}

export function printInstructions(campusName: string, publicHost: string, accounts: DemoAccounts): void {
  console.log(`
Campus Ride is running on ${campusName}.

  Rider app      http://localhost:${RIDER_PORT}   (phone: http://${publicHost}:${RIDER_PORT})
  Driver app     http://localhost:${DRIVER_PORT}   (phone: http://${publicHost}:${DRIVER_PORT})
  Console        http://localhost:${CONSOLE_PORT}/console/
  Sign-in codes  printed here, and at http://localhost:${OUTBOX_PORT}

  Demo rider     ${formatAccount(accounts.rider)}
  Demo invitee   ${formatAccount(accounts.invitee)}
  Demo driver    ${formatAccount(accounts.driver)}
  Demo admin     ${formatAccount(accounts.admin)}
  Mobile money   any number approves, but: ${formatOutcomes(FAKE_PAYER_PHONES)}
  Payouts        any number is paid, but: ${formatOutcomes(FAKE_RECIPIENT_PHONES)}
`);
}
