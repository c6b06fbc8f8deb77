import { timestampSchema } from '@campus-ride/domain/api/endpoint';
import type { CodeSent } from '@campus-ride/domain/credentials/schemas';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { ServerClock } from '../api/server-clock';
import { hasErrorCode } from '../errors/classify-error';

export const sentCodeSchema = z.object({ recipient: z.string(), resendAt: timestampSchema });
export type SentCode = z.infer<typeof sentCodeSchema>;

/** Returns the timestamp from which another code may be requested. */
export async function requestCode(serverClock: ServerClock, sendCode: () => Promise<CodeSent>): Promise<string> {
  const { resendAfterSeconds } = await sendCode().catch((error: unknown) => {
    // The code that was sent moments ago is still valid, so the user can go on to enter it.
    if (hasErrorCode(error, 'CODE_RESEND_TOO_SOON'))
      return { resendAfterSeconds: error.details.retryAfterSeconds ?? 0 };
    throw error;
  });
  return addMilliseconds(serverClock.now(), resendAfterSeconds * SECOND_MS).toISOString();
}
