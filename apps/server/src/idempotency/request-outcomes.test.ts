import { randomUUID } from 'node:crypto';
import { resolveRequestEndpoint } from '@campus-ride/domain/idempotency/endpoints';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { claimRequestId, resolveRequest } from './request-outcomes.ts';

function fetchOutcome(app: TestApp, id: string) {
  return app.api.request(resolveRequestEndpoint, { params: { id } });
}

test('reports a committed request as applied', async ({ app }) => {
  const booking = await createTestBooking(app, await createTestRider(app));

  expect(await fetchOutcome(app, booking.id)).toEqual({ isApplied: true });
});

test('reports a refused request as not applied', async ({ app }) => {
  const id = randomUUID();
  const request = createTestBooking(app, await createTestRider(app), { id, paymentMethod: 'wallet' });
  await expect(request).rejects.toMatchObject({ code: 'INSUFFICIENT_BALANCE' });

  expect(await fetchOutcome(app, id)).toEqual({ isApplied: false });
});

test('refuses a request that arrives after it was reported as not applied', async ({ app }) => {
  const id = randomUUID();
  await fetchOutcome(app, id);

  const request = createTestBooking(app, await createTestRider(app), { id });

  await expect(request).rejects.toMatchObject({ code: 'ID_CONFLICT' });
});

test('waits for a request whose transaction is still open', async ({ app }) => {
  const id = randomUUID();

  const { resolution } = await runInTransaction(app.context, async (transaction) => {
    await claimRequestId(transaction, id);
    return { resolution: resolveRequest(app.context.database, id, transaction.now) };
  });

  expect(await resolution).toBe(true);
});
