import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { storeTestPayoutNumber, payTestDriver } from '@campus-ride/test-support/payouts';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Database } from '../../apps/server/src/database/schema.ts';
import { type Simulation, catchExpectedError } from './simulation.ts';

const PAYOUT_INTERVAL_MS = SECOND_MS;
const LOCK_TIMEOUT_ERROR_CODE = '55P03';

async function payBalance(simulation: Simulation, driver: { id: string }) {
  await storeTestPayoutNumber(simulation, driver, '+233244018265');
  try {
    // Commission on a cash fare can have used up the balance since it was read.
    const payout = await catchExpectedError(payTestDriver(simulation, driver), ['AMOUNT_OUT_OF_RANGE']);
    return payout ? [payout.id] : [];
  } catch (error) {
    // A frozen server can hold the lock of the driver's balance.
    if (error instanceof DatabaseError && error.code === LOCK_TIMEOUT_ERROR_CODE) return [];
    throw error;
  }
}

/** Holds each positive balance for a transfer, as the CLI does, until `rides` resolves. Returns the sorted payout ids. */
export async function runPayouts(simulation: Simulation, rides: Promise<unknown>) {
  const payoutIds: string[] = [];
  const owedDrivers = simulation.context.database
    .selectFrom('driverBalances')
    .select('driverId as id')
    .where('balancePesewas', '>', 0);

  while (await Promise.race([rides.then(() => false), setTimeout(PAYOUT_INTERVAL_MS, true)])) {
    for (const driver of await owedDrivers.execute()) payoutIds.push(...(await payBalance(simulation, driver)));
  }
  return payoutIds.sort();
}

export async function readStoredPayouts(database: Database) {
  const payouts = await database.selectFrom('payouts').select(['id', 'status']).orderBy('id').execute();
  const debits = await database
    .selectFrom('ledgerTransactions')
    .innerJoin('ledgerEntries', 'transactionId', 'id')
    .select(['causeId', sql<number>`-sum(amount_pesewas)::integer`.as('amountPesewas')])
    .where('account', '=', 'driverPayouts')
    .groupBy('causeId')
    .having(sql<boolean>`sum(amount_pesewas) <> 0`)
    .execute();

  return {
    storedIds: payouts.map(({ id }) => id),
    statuses: new Set(payouts.map(({ status }) => status)),
    debitedPesewasByReference: new Map(debits.map((debit) => [debit.causeId, debit.amountPesewas])),
  };
}
