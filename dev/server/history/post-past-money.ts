import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '@campus-ride/server/database/run-in-transaction';
import { getProfile } from '@campus-ride/server/features/auth/queries';
import { getDriverBalance } from '@campus-ride/server/features/earnings/driver-balance';
import { settleCharge } from '@campus-ride/server/features/ledger/settle-charge';
import { createPayment } from '@campus-ride/server/features/payments/create-payment';
import { creditPayment } from '@campus-ride/server/features/payments/credit-payment';
import { recordManualPayout } from '@campus-ride/server/features/payouts/pay-driver';
import { getWalletBalance } from '@campus-ride/server/features/wallet-records/queries';
import type { PastBooking, PastRide } from './generate-past-rides.ts';
import type { CampusTerms } from './insert-past-rides.ts';

const MIN_TOP_UP_PESEWAS = 5000;
const PAYOUT_INTERVAL_MS = 7 * DAY_MS;

async function topUpWallet(transaction: TransactionContext, userId: string, amountPesewas: number): Promise<void> {
  const { database, now } = transaction;
  const payment = await createPayment(transaction, userId, {
    id: randomUUID(),
    purpose: 'topUp',
    amountPesewas,
    returnTarget: 'web',
  });
  const { phone } = await getProfile(database, userId);
  const attempt = await database
    .insertInto('paymentAttempts')
    .values({
      paymentId: payment.id,
      attemptNumber: 1,
      network: 'mtn',
      phone,
      status: 'processing',
      paidPesewas: amountPesewas,
      createdAt: now,
      polledAt: now,
    })
    .returning(['reference', 'network'])
    .executeTakeFirstOrThrow();
  await creditPayment(transaction, payment.id, { ...attempt, userId, amountPesewas });
}

async function payFare(
  transaction: TransactionContext,
  ride: PastRide,
  booking: PastBooking,
  terms: CampusTerms,
): Promise<void> {
  const { id: bookingId, riderId: userId, paymentMethod } = booking;
  const { farePesewas } = booking.fare;
  if (paymentMethod === 'wallet' && (await getWalletBalance(transaction.database, userId)) < farePesewas) {
    await topUpWallet({ ...transaction, now: ride.searchStartedAt }, userId, Math.max(MIN_TOP_UP_PESEWAS, farePesewas));
  }

  const charge = {
    bookingId,
    userId,
    remainderMethod: paymentMethod,
    amountDuePesewas: farePesewas,
    passCoverPesewas: 0,
  };
  await settleCharge(
    { ...transaction, now: ride.endedAt },
    { ...charge, driverId: ride.driverId, campusId: terms.campusId, terms, destinationName: ride.trip.dropOff.name },
  );
}

/** The payouts are manual, because the fake gateway would not know a transfer from before it started. */
async function payDrivers(transaction: TransactionContext, driverIds: Set<string>): Promise<void> {
  for (const driverId of driverIds) {
    if ((await getDriverBalance(transaction.database, driverId)) <= 0) continue;
    await recordManualPayout(transaction, {
      id: randomUUID(),
      driverId,
      method: 'manualPayment',
      note: 'Weekly payout',
    });
  }
}

async function savePayoutNumber({ database, now }: TransactionContext, driverId: string): Promise<void> {
  const { phone } = await getProfile(database, driverId);
  await database
    .insertInto('payoutNumbers')
    .values({ driverId, phone, network: 'at', usableAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Posts top-ups, fares and weekly payouts through the ledger's own operations. The last week remains to be paid out. */
export async function postPastMoney(
  transaction: TransactionContext,
  completedRides: PastRide[],
  terms: CampusTerms,
): Promise<void> {
  const { now } = transaction;
  const driverIds = new Set(completedRides.map(({ driverId }) => driverId));
  const ridesByWeekAge = Map.groupBy(completedRides, ({ endedAt }) =>
    Math.floor((now.getTime() - endedAt.getTime()) / PAYOUT_INTERVAL_MS),
  );

  for (const driverId of driverIds) await savePayoutNumber(transaction, driverId);
  for (const [weekAge, rides] of ridesByWeekAge) {
    for (const ride of rides) {
      for (const booking of ride.bookings) await payFare(transaction, ride, booking, terms);
    }
    if (weekAge > 0)
      await payDrivers({ ...transaction, now: addMilliseconds(now, -weekAge * PAYOUT_INTERVAL_MS) }, driverIds);
  }
}
