import { addMilliseconds, HOUR_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { buildApp } from '@campus-ride/server/app';
import type { AppContext } from '@campus-ride/server/context';

/** Exceeds a routine's lead time, so that a job books its ride and the request that saves it does not. */
export const BACKDATING_MS = 25 * HOUR_MS;

const ROUTINE_SCAN_INTERVAL_MS = 2 * SECOND_MS;

/** Serves the API with a clock that is `BACKDATING_MS` behind, so a ride scheduled through it can be due at once. */
export async function startBackdatedApi(context: AppContext) {
  const clock = { now: () => addMilliseconds(context.clock.now(), -BACKDATING_MS) };
  const fastify = await buildApp({ ...context, clock });
  return fastify.listen({ host: '127.0.0.1', port: 0 });
}

/** Shortens the wait for the next minute's scan, and makes the processes' scans overlap. */
export function startFrequentRoutineScans({ jobQueue, logger }: AppContext) {
  setInterval(() => {
    jobQueue
      .send('enqueue-due-routines')
      .catch((error: unknown) => logger.error({ err: error }, 'routine scan failed'));
  }, ROUTINE_SCAN_INTERVAL_MS);
}
