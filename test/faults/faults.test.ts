import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { MIN_RIDE_COUNT } from './fault-injector.ts';
import { runFaultScenario, type ScenarioResult } from './run-fault-scenario.ts';

const { FAULT_RIDE_COUNT: rideCount, FAULT_SEED: seed } = z
  .object({
    FAULT_RIDE_COUNT: z.coerce.number().int().min(MIN_RIDE_COUNT).max(20_000).default(150),
    FAULT_SEED: z.coerce.number().int().positive().default(1),
  })
  .parse(process.env);

const EXPECTED_ERROR_PATTERNS = [
  // A terminated database connection.
  /terminating connection|Connection terminated|connection ended|socket has been ended|not queryable|ECONNRESET|EPIPE/,
  // An SMS or payment outage.
  /fetch failed|verification of charge \S+ failed/,
  // An overloaded machine can exceed the timeout of a database connection, a LISTEN heartbeat or an SMS request.
  /\btimeout\b|\btimed out\b/,
];

let result: ScenarioResult;

// The scenario has no total time limit. It fails when it stops making progress.
beforeAll(async () => {
  result = await runFaultScenario({ rideCount, seed });
  console.table({
    bookingCount: result.acknowledged.bookingIds.length,
    completedRideCount: result.stored.completedBookingIds.length,
    completedScheduledRideCount: result.stored.completedScheduledBookingIds.length,
    routineCount: result.acknowledged.routineIds.length,
    groupBookingCount: result.stored.groupBookingIds.length,
    guestBookingCount: result.stored.guestBookingIds.length,
    paymentCount: result.acknowledged.paymentIds.length,
    gatewayChargeCount: result.chargedPesewasByReference.size,
    payoutCount: result.payouts.storedIds.length,
    gatewayTransferCount: result.transferredPesewasByReference.size,
    sosEventCount: result.acknowledged.sosEventIds.length,
    frozenSosEventCount: result.freezes.reduce((sum, { sosCount }) => sum + sosCount, 0),
    failedSmsCount: result.stored.failedSmsIds.length,
    requestCount: result.requestCount,
    ...result.faultCounts,
  });
}, Infinity);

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

test('the cancelled bookings are those that riders cancelled', () => {
  expect(result.stored.cancelledBookingIds).toEqual(result.acknowledged.cancelledBookingIds);
});

test('every ride that its rider did not cancel was completed', () => {
  expect(result.stored.completedBookingIds).toHaveLength(rideCount - result.acknowledged.cancelledBookingIds.length);
});

test('no booking became noDriver before its 90-second search ended', () => {
  expect(result.stored.prematurelyExpiredBookingIds).toEqual([]);
});

test('the run completed scheduled rides', () => {
  expect(result.stored.completedScheduledBookingIds).not.toEqual([]);
});

test('the run completed routine rides', () => {
  expect(result.stored.completedRoutineBookingIds).not.toEqual([]);
});

test('every acknowledged routine booked its ride once', () => {
  expect(result.stored.bookedRoutineIds).toEqual(result.acknowledged.routineIds);
});

test('the charged members are those who accepted an invite', () => {
  expect(result.stored.chargedMemberIds).toEqual(result.acknowledged.memberIds);
});

test("every group's fare is split over its seats", () => {
  expect(result.stored.inconsistentGroupIds).toEqual([]);
});

test('no guest has more than one SMS for each match, ending, ride check or payment change', () => {
  expect(result.stored.excessGuestSmsBookingIds).toEqual([]);
});

test('every guest whose booking ended without a ride was notified', () => {
  expect(result.unfinished.unnotifiedGuestBookingIds).toEqual([]);
});

test('every acknowledged payment was attempted once', () => {
  expect(result.stored.attemptedPaymentIds).toEqual(result.acknowledged.paymentIds);
});

test('the ledger credited exactly what the gateway charged', () => {
  expect(result.stored.creditedPesewasByReference).toEqual(result.chargedPesewasByReference);
});

test('every acknowledged payout exists once', () => {
  expect(result.payouts.storedIds).toEqual(result.payouts.acknowledgedIds);
});

test('every payout ended as paid or failed, with some of each', () => {
  expect(result.payouts.statuses).toEqual(new Set(['paid', 'failed']));
});

test("drivers' balances were debited exactly what the gateway transferred", () => {
  expect(result.payouts.debitedPesewasByReference).toEqual(result.transferredPesewasByReference);
});

test('the ledger audit is clean', () => {
  expect(result.stored.auditViolations).toEqual([]);
});

test('every acknowledged SOS exists once', () => {
  expect(result.stored.sosEventIds).toEqual(result.acknowledged.sosEventIds);
});

test('every SOS has a link and one SMS of details for the contact', () => {
  expect(result.stored.sosSmsIds).toHaveLength(2 * result.stored.contactLinkSmsIds.length);
});

test('a process was frozen while it held the campus lock', () => {
  expect(result.freezes).toContainEqual(expect.objectContaining({ hadCampusLock: true }));
});

test('every frozen process lost the campus lock before it resumed', () => {
  expect(result.freezes.filter(({ keptCampusLock }) => keptCampusLock)).toEqual([]);
});

test('every SOS during a freeze was accepted before the process resumed', () => {
  expect(result.freezes.flatMap(({ unacceptedSosIds }) => unacceptedSosIds)).toEqual([]);
});

test('an SMS to the on-call list followed every SOS', () => {
  expect(result.unfinished.unescalatedSosEventIds).toEqual([]);
});

test('the SMS gateway received the staff link of every SOS', () => {
  const sentText = result.sentSmsTexts.join('\n');

  expect(result.stored.sosStaffTokens.filter((token) => !sentText.includes(`/t/staff/${token}`))).toEqual([]);
});

test('no SMS message remains queued', () => {
  expect(result.unfinished.queuedSmsIds).toEqual([]);
});

test('no server exited unless it was killed', () => {
  expect(result.crashes).toEqual([]);
});

test('no transaction remains open', () => {
  expect(result.unfinished.idleTransactionProcessIds).toEqual([]);
});

test('the servers logged no error other than a lost connection or a timeout', () => {
  const unexpectedMessages = result.errorMessages.filter(
    (message) => !EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(message)),
  );

  expect(unexpectedMessages).toEqual([]);
});
