import type { Database } from '../../database/schema.ts';
import type { SmsMessageRow } from '../../database/tables/sms.ts';

export async function findSms(database: Database, messageId: string | null): Promise<SmsMessageRow | undefined> {
  if (messageId === null) return undefined;
  return database.selectFrom('smsMessages').selectAll().where('id', '=', messageId).executeTakeFirst();
}

/** True from the first refused attempt, although a retry may still succeed. */
export function hasSmsFailed({ status, failedAttemptCount }: SmsMessageRow): boolean {
  return status === 'failed' || (status === 'queued' && failedAttemptCount > 0);
}
