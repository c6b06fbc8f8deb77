import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { StaffMember } from '@campus-ride/domain/console/staff';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { AppContext } from '@campus-ride/server/context';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { findUserByEmail, findUserByPhone, getProfile } from '@campus-ride/server/features/auth/queries';
import { endDriverDuty } from '@campus-ride/server/features/driver-actions/driver-duty';
import { registerDriver } from '@campus-ride/server/features/driver-management/register-driver';
import { isActiveDriver } from '@campus-ride/server/features/drivers/queries';
import { seedDemoAdmin } from './seed-demo-admin.ts';
import { seedDemoHistory } from './seed-demo-history.ts';

const DEMO_RIDER = { name: 'Ama Owusu', email: 'ama@example.edu.gh', phone: '+233241234567' };
const DEMO_INVITEE = { name: 'Esi Boateng', email: 'esi@example.edu.gh', phone: '+233201234567' };
const DEMO_DRIVER = { name: 'Kojo Antwi', email: 'kojo@example.edu.gh', phone: '+233271234567' };

const DEMO_VEHICLE = { vehicleModel: 'Toyota Corolla', vehicleColor: 'Silver', plate: 'GR 2207-25' };

type DemoIdentity = typeof DEMO_RIDER;

export interface DemoAccounts extends Record<'rider' | 'invitee' | 'driver', Profile> {
  admin: StaffMember;
}

/** A developer may have changed the account's phone, or deleted the account and used its phone for another. */
async function findAccountId({ database }: AppContext, { email, phone }: DemoIdentity): Promise<string | undefined> {
  const user = (await findUserByEmail(database, email)) ?? (await findUserByPhone(database, phone));
  return user?.id;
}

async function saveAccount(context: AppContext, identity: DemoIdentity, campusId: string): Promise<Profile> {
  const user = await context.database
    .insertInto('users')
    .values({ ...identity, id: await findAccountId(context, identity), campusId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ campusId, suspendedAt: null }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return getProfile(context.database, user.id);
}

async function saveDriver(context: AppContext, campusId: string): Promise<Profile> {
  const account = await saveAccount(context, DEMO_DRIVER, campusId);
  const { id, email, phone } = account;
  if (await isActiveDriver(context.database, id)) {
    await runInTransaction(context, (transaction) => endDriverDuty(transaction, id));
  }
  await registerDriver(context, { ...DEMO_VEHICLE, name: DEMO_DRIVER.name, email, phone, campusId });
  return account;
}

/**
 * Moves existing demo accounts to `campus`. Only a new rider account is given a history. Call this before the job
 * workers start: the history's deadlines are in the past, so a worker would time its rides out.
 */
export async function seedDemoAccounts(context: AppContext, campus: Campus): Promise<DemoAccounts> {
  if (!campus.isLive) throw new Error(`${campus.name} accepts no bookings. Set "live" to true in its campus.json.`);

  const isNewRider = (await findAccountId(context, DEMO_RIDER)) === undefined;
  const rider = await saveAccount(context, DEMO_RIDER, campus.id);
  const invitee = await saveAccount(context, DEMO_INVITEE, campus.id);
  const driver = await saveDriver(context, campus.id);

  if (isNewRider) await seedDemoHistory(context, { campus, riderId: rider.id, driverId: driver.id });
  return { rider, invitee, driver, admin: await seedDemoAdmin(context, campus.id) };
}
