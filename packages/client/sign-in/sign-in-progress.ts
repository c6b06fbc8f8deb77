import { emailVerificationSchema } from '@campus-ride/domain/credentials/schemas';
import { z } from 'zod';
import { sentCodeSchema } from '../forms/request-code';
import type { StoredValue } from '../storage/local-store';

/** Each completed step adds a field. */
const signInProgressSchema = z
  .object({ emailCode: sentCodeSchema, emailVerification: emailVerificationSchema, phoneCode: sentCodeSchema })
  .partial();
type SignInProgress = z.infer<typeof signInProgressSchema>;

/** Stored, because a phone low on memory closes the app while the user reads their email. */
export const SIGN_IN_PROGRESS: StoredValue<SignInProgress> = {
  key: 'signInProgress',
  schema: signInProgressSchema,
  defaultValue: {},
};

export type SignInStep = 'welcome' | 'email' | 'email-code' | 'phone' | 'phone-code';

export function getCurrentStep(progress: SignInProgress): SignInStep {
  if (!progress.emailCode) return 'welcome';
  if (progress.phoneCode) return 'phone-code';
  return progress.emailVerification ? 'phone' : 'email-code';
}

export function getStepPath(step: SignInStep): string {
  return `/sign-in/${step}`;
}
