import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '@campus-ride/server/context';
import { runInTransaction, type TransactionContext } from '@campus-ride/server/database/run-in-transaction';
import { addAnnouncement } from '@campus-ride/server/features/announcements/announcements';
import { recordAuditEntry, type AuditActor } from '@campus-ride/server/features/audit-log/record-audit-entry';
import { runLedgerAudit } from '@campus-ride/server/features/money-management/ledger-audits';
import { deleteAccount } from '@campus-ride/server/features/profile/delete-account';
import { quoteLocations, type QuotedTrip } from '@campus-ride/server/features/quotes/quote-trip';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { RandomSource } from '../../choose-random-item.ts';
import { generateTrip } from '../book-trip.ts';
import { createSignInDetails, generateName } from '../fictional-people.ts';
import { ensureSimulatedDrivers } from '../simulated-drivers/simulated-fleet.ts';
import { generatePastRides, HISTORY_DAY_COUNT } from './generate-past-rides.ts';
import { insertPastRides } from './insert-past-rides.ts';
import { postPastMoney } from './post-past-money.ts';
import { seedPastIncidents } from './seed-past-incidents.ts';

const RANDOM_SEED = 1;
const RIDER_COUNT = 60;
const DELETED_RIDER_COUNT = 2;
const TRIP_COUNT = 40;
const ANNOUNCEMENT = 'Exams start next week. Book your morning rides ahead to be sure of a seat.';
const ANNOUNCEMENT_DURATION_MS = 3 * DAY_MS;

function listRiderIdentities(campusId: string): { name: string; email: string; phone: string }[] {
  return range(RIDER_COUNT).map((index) => ({
    name: generateName(index),
    ...createSignInDetails('past-rider', campusId, index),
  }));
}

async function hasHistory({ database }: AppContext, campusId: string): Promise<boolean> {
  const emails = listRiderIdentities(campusId).map(({ email }) => email);
  return (
    (await database.selectFrom('users').select('id').where('email', 'in', emails).executeTakeFirst()) !== undefined
  );
}

async function insertRiders({ database, now }: TransactionContext, campusId: string): Promise<string[]> {
  const lastSignUpAt = addMilliseconds(now, -(HISTORY_DAY_COUNT + 2) * DAY_MS);
  const rows = listRiderIdentities(campusId).map((identity, index) => ({
    ...identity,
    campusId,
    createdAt: addMilliseconds(lastSignUpAt, -index * 5 * HOUR_MS),
  }));
  const riders = await database.insertInto('users').values(rows).returning('id').execute();
  return riders.map(({ id }) => id);
}

/** Two stops can share a point on the road, and no trip joins those. */
async function quoteRandomTrips(
  transaction: TransactionContext,
  campus: Campus,
  random: RandomSource,
): Promise<QuotedTrip[]> {
  const router = await transaction.routerProvider.getRouter(campus, null);
  const trips = range(TRIP_COUNT)
    .map(() => generateTrip(campus, random))
    .filter(({ pickup, dropOff }) => (router.route(pickup, dropOff)?.durationSeconds ?? 0) >= 1);
  return Array.fromAsync(trips, ({ pickup, dropOff }) =>
    quoteLocations(transaction, campus, { pickup, pickupLabel: null, dropOff, dropOffLabel: null }, null),
  );
}

/** Returns the ids of the riders. */
async function seedPastMonth(
  transaction: TransactionContext,
  campus: Campus,
  driverIds: string[],
  admin: AuditActor,
): Promise<string[]> {
  const { database, now } = transaction;
  const random = randomLcg(RANDOM_SEED);
  const riderIds = await insertRiders(transaction, campus.id);
  const trips = await quoteRandomTrips(transaction, campus, random);
  const rides = generatePastRides({ trips, riderIds, driverIds, random }, now);
  const completedRides = rides.filter(({ status }) => status === 'completed');
  const { commissionBasisPoints } = await database
    .selectFrom('campuses')
    .select('commissionBasisPoints')
    .where('id', '=', campus.id)
    .executeTakeFirstOrThrow();
  const terms = { campusId: campus.id, commissionBasisPoints, passSeatEarningsPesewas: null };

  await insertPastRides(database, rides, terms);
  await postPastMoney(transaction, completedRides, terms);
  await seedPastIncidents(transaction, campus.id, completedRides, admin);
  return riderIds;
}

async function seedAnnouncement(transaction: TransactionContext, campusId: string, admin: AuditActor): Promise<void> {
  const endsAt = addMilliseconds(transaction.now, ANNOUNCEMENT_DURATION_MS);
  await addAnnouncement(transaction, { campusId, audience: 'riders', message: ANNOUNCEMENT, endsAt, isPushed: false });
  await recordAuditEntry(transaction, admin, { action: 'announcement.add', campusId });
}

/** Deletes the accounts with the highest balances, which become refunds due. */
async function seedRefundsDue(context: AppContext, riderIds: string[]): Promise<void> {
  const wallets = await context.database
    .selectFrom('wallets')
    .selectAll()
    .where('userId', 'in', riderIds)
    .orderBy('balancePesewas', 'desc')
    .limit(DELETED_RIDER_COUNT)
    .execute();
  for (const { userId, balancePesewas } of wallets) {
    await deleteAccount(context, userId, { expectedBalancePesewas: balancePesewas });
  }
}

/** Gives `campus` a fictional month, driven by its simulated drivers, unless it has one or has no trip to offer. */
export async function seedCampusHistory(context: AppContext, campus: Campus, admin: AuditActor): Promise<void> {
  if (campus.stops.length < 2 || (await hasHistory(context, campus.id))) return;

  const driverIds = await ensureSimulatedDrivers(context, campus.id);
  const riderIds = await runInTransaction(context, async (transaction) => {
    await seedAnnouncement(transaction, campus.id, admin);
    // The pushes, SMS and escalations of past events must not be sent now.
    return seedPastMonth({ ...transaction, enqueueJob: () => Promise.resolve() }, campus, driverIds, admin);
  });
  await seedRefundsDue(context, riderIds);
  await runLedgerAudit(context);
}
