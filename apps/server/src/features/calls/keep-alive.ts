import { CALL_KEEP_ALIVE_INTERVAL_MS } from '@campus-ride/domain/calls/schemas';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';

export const KEEP_ALIVE_TIMEOUT_MS = 4 * CALL_KEEP_ALIVE_INTERVAL_MS;

export async function extendCall({ database, clock }: CoreContext, callId: string): Promise<void> {
  await database
    .updateTable('calls')
    .set({ expiresAt: addMilliseconds(clock.now(), KEEP_ALIVE_TIMEOUT_MS) })
    .where('id', '=', callId)
    .execute();
}
