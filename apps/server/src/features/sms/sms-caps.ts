import { DAY_MS, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { SmsPurpose } from '../../database/tables/sms.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';

interface SmsUsage {
  purpose: SmsPurpose | 'verification';
  account: string | null;
  recipient: string;
}

interface SmsCap {
  scope: 'account' | 'recipient';
  maxCount: number;
  windowMs: number;
}

// An account's caps are lower and are counted first, so one account cannot exhaust a recipient's caps.
const CAPS_BY_PURPOSE: Record<SmsUsage['purpose'], SmsCap[]> = {
  verification: [
    { scope: 'account', maxCount: 8, windowMs: HOUR_MS },
    { scope: 'account', maxCount: 20, windowMs: DAY_MS },
    { scope: 'recipient', maxCount: 12, windowMs: HOUR_MS },
    { scope: 'recipient', maxCount: 30, windowMs: DAY_MS },
  ],
  guest: [
    { scope: 'account', maxCount: 12, windowMs: HOUR_MS },
    { scope: 'account', maxCount: 30, windowMs: DAY_MS },
    { scope: 'recipient', maxCount: 40, windowMs: DAY_MS },
  ],
  notification: [
    { scope: 'account', maxCount: 20, windowMs: DAY_MS },
    { scope: 'recipient', maxCount: 30, windowMs: DAY_MS },
  ],
  operatorAlert: [],
  sos: [],
};

function listLimits(usage: SmsUsage): { limit: RateLimit; subject: string }[] {
  return CAPS_BY_PURPOSE[usage.purpose].flatMap(({ scope, maxCount, windowMs }) => {
    const subject = usage[scope];
    const limit = { name: `sms:${usage.purpose}:${scope}:${windowMs}`, maxCount, windowMs };
    return subject === null ? [] : [{ limit, subject }];
  });
}

/** Counts one message against each of its caps, and stops at the first that it exceeds. */
export async function consumeSmsCaps(
  database: Database,
  usage: SmsUsage,
  now: Date,
): Promise<{ isAllowed: boolean; retryAfterSeconds: number }> {
  for (const { limit, subject } of listLimits(usage)) {
    const result = await consumeRateLimit(database, limit, subject, now);
    if (!result.isAllowed) return result;
  }
  return { isAllowed: true, retryAfterSeconds: 0 };
}

/** Undoes a `consumeSmsCaps` that allowed a message which then was not sent. */
export async function refundSmsCaps(database: Database, usage: SmsUsage): Promise<void> {
  for (const { limit, subject } of listLimits(usage)) await refundRateLimit(database, limit, subject);
}
