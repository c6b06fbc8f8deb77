import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { runFaultScenario, type ScenarioResult } from './run-fault-scenario.ts';

const { FAULT_RIDE_COUNT: rideCount, FAULT_SEED: seed } = z
  .object({
    FAULT_RIDE_COUNT: z.coerce.number().int().min(100).max(20_000).default(150),
    FAULT_SEED: z.coerce.number().int().positive().default(1),
  })
  .parse(process.env);

const SCENARIO_TIMEOUT_MS = 5 * MINUTE_MS + rideCount * SECOND_MS;
const LOST_CONNECTION_PATTERN =
  /terminating connection|Connection terminated|not queryable|ECONNRESET|EPIPE|fetch failed/;

let result: ScenarioResult;

beforeAll(async () => {
  result = await runFaultScenario({ rideCount, seed, timeoutMs: SCENARIO_TIMEOUT_MS });
  console.table({
    bookingCount: result.acknowledged.bookingIds.length,
    completedRideCount: result.stored.completedBookingIds.length,
    paymentCount: result.acknowledged.paymentIds.length,
    gatewayChargeCount: result.chargedPesewasByReference.size,
    sosEventCount: result.acknowledged.sosEventIds.length,
    failedSmsCount: result.stored.failedSmsIds.length,
    requestCount: result.requestCount,
    ...result.faultCounts,
  });
}, SCENARIO_TIMEOUT_MS + MINUTE_MS);

test('every kind of fault was injected', () => {
  expect(Object.values(result.faultCounts)).not.toContain(0);
});

test('every acknowledged booking exists once', () => {
  expect(result.stored.createdBookingIds).toEqual(result.acknowledged.bookingIds);
});

test('every booking ended once', () => {
  expect(result.stored.endedBookingIds).toEqual(result.acknowledged.bookingIds);
});

test('no booking or ride remains open', () => {
  expect(result.unfinished).toMatchObject({ openBookingIds: [], openRideIds: [] });
});

test('at least 80% of bookings completed, given that riders cancel about 10%', () => {
  expect(result.stored.completedBookingIds.length / rideCount).toBeGreaterThanOrEqual(0.8);
});

test('every acknowledged payment was attempted once', () => {
  expect(result.stored.attemptedPaymentIds).toEqual(result.acknowledged.paymentIds);
});

test('the ledger credited exactly what the gateway charged', () => {
  expect(result.stored.creditedPesewasByReference).toEqual(result.chargedPesewasByReference);
});

test('the ledger audit is clean', () => {
  expect(result.stored.auditViolations).toEqual([]);
});

test('every acknowledged SOS exists once', () => {
  expect(result.stored.sosEventIds).toEqual(result.acknowledged.sosEventIds);
});

test('every SOS has two SMS messages, for the contact and the operator', () => {
  expect(result.stored.sosSmsIds).toHaveLength(2 * result.acknowledged.sosEventIds.length);
});

test('no SMS message remains queued', () => {
  expect(result.unfinished.queuedSmsIds).toEqual([]);
});

test('no server exited unless it was killed', () => {
  expect(result.crashCounts).toEqual([0, 0]);
});

test('the servers logged no error other than a lost connection', () => {
  expect(result.errorMessages.filter((message) => !LOST_CONNECTION_PATTERN.test(message))).toEqual([]);
});
