import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { startTestServer, type TestServer } from '@campus-ride/test-support/start-test-server';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

const STEP_MS = 12 * HOUR_MS;
const STEPS_PER_FORTNIGHT = 28;
const STEPS_PER_RESTART = 5;

async function enqueueDueRoutines({ context }: TestServer) {
  await context.jobQueue.send('enqueue-due-routines');
  await context.jobQueue.drain('enqueue-due-routines');
}

test('books each occurrence of a fortnight once while a second server keeps restarting', async ({ app }) => {
  await saveTestRoutine(app, await createTestRider(app), { weekdays: [1, 3, 4, 7] });
  let secondServer = await startTestServer(app);

  for (let step = 1; step <= STEPS_PER_FORTNIGHT; step += 1) {
    await app.jobClock.setTime(app.jobClock.now() + STEP_MS);
    // Both servers scan before either books, so each due routine gets two jobs.
    await Promise.all([enqueueDueRoutines(app), enqueueDueRoutines(secondServer)]);
    if (step % STEPS_PER_RESTART === 0) {
      await secondServer.close();
      secondServer = await startTestServer(app);
    }
    await Promise.all([app, secondServer].map(({ context }) => context.jobQueue.drain('run-routine')));
  }
  await secondServer.close();

  const bookings = await app.context.database
    .selectFrom('bookings')
    .select('scheduledFor')
    .orderBy('scheduledFor')
    .execute();
  expect(bookings.map((booking) => booking.scheduledFor?.getUTCDate())).toEqual([13, 14, 17, 18, 20, 21, 24, 25]);
});
