import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { runDueJobs } from './advance-clock.ts';
import type { TestApp } from './create-test-app.ts';
import { reportTestSos, TRUSTED_CONTACT } from './safety.ts';
import { listSmsTexts } from './sms.ts';
import { type TestUser } from './users.ts';

export const SAFE_SMS = 'Ama Owusu says "I\'m safe" and has ended their Campus Ride SOS.';

export async function pressSosAndAdvanceTime(app: TestApp, rider: TestUser, seconds: number) {
  const event = await reportTestSos(app, rider);
  await runDueJobs(app);
  await app.jobClock.setTime(app.jobClock.now() + seconds * SECOND_MS);
  return event;
}

export async function markTestSosSafe(app: TestApp, rider: TestUser, { id }: { id: string }) {
  await reportTestSos(app, rider, { id, isMarkedSafe: true });
  await runDueJobs(app);
}

export function saveTestTrustedContact(rider: TestUser, trustedContact: { name: string; phone: string }) {
  return rider.api.request(updateProfileEndpoint, { body: { trustedContact } });
}

export async function listSafeSmsTexts(app: TestApp, phone = TRUSTED_CONTACT.phone) {
  return (await listSmsTexts(app, phone)).filter((text) => !text.startsWith('SOS'));
}
