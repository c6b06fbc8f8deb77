import { setTimeout } from 'node:timers/promises';
import type { Simulation } from './simulation.ts';

const POLLING_INTERVAL_MS = 250;

/** Resolves once an SMS to `phone` is stored. An outage can legitimately fail every attempt to send it. */
export async function waitForGuestSms({ context, signal }: Simulation, phone: string) {
  const query = context.database.selectFrom('smsMessages').select('id').where('recipient', '=', phone);
  while (!(await query.executeTakeFirst())) await setTimeout(POLLING_INTERVAL_MS, null, { signal });
}
