import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { listDispatchedBookings } from '@campus-ride/server/features/reports/booking-queries';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { createSimulatedRiders, parseSimulatedRiderCount } from './simulated-riders.ts';

test('each simulated rider has one booking at a time', async ({ app }) => {
  const riders = await createSimulatedRiders({ ...app, serverUrl: app.url, riderCount: 3 });

  await riders.runStep(MINUTE_MS);
  await riders.runStep(MINUTE_MS);

  expect(await listDispatchedBookings(app.context.database)).toHaveLength(3);
});

test.for([undefined, ''])('SIMULATED_RIDER_COUNT of %j means no riders', (text) => {
  expect(parseSimulatedRiderCount(text)).toBe(0);
});

test.for(['ten', '-1', '2.5', '201'])('refuses a SIMULATED_RIDER_COUNT of %s', (text) => {
  expect(() => parseSimulatedRiderCount(text)).toThrow('must be an integer from 0 to 200');
});
