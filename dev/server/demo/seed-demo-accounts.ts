import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { AppContext } from '@campus-ride/server/context';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { findUserByEmail } from '@campus-ride/server/features/auth/queries';
import { endDriverDuty } from '@campus-ride/server/features/dispatch/driver-duty';
import { registerDriver } from '@campus-ride/server/features/drivers/register-driver';
import { seedDemoHistory } from './seed-demo-history.ts';

export const DEMO_RIDER = { name: 'Ama Owusu', email: 'ama@example.edu.gh', phone: '+233241234567' };
export const DEMO_FRIEND = { name: 'Esi Boateng', email: 'esi@example.edu.gh', phone: '+233201234567' };
export const DEMO_DRIVER = { name: 'Kojo Antwi', email: 'kojo@example.edu.gh', phone: '+233271234567' };

const DEMO_VEHICLE = { vehicleModel: 'Toyota Corolla', vehicleColor: 'Silver', plate: 'GR 2207-25' };

async function saveRider({ database, clock }: AppContext, rider: typeof DEMO_RIDER, campusId: string): Promise<string> {
  const user = await database
    .insertInto('users')
    .values({ ...rider, campusId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ campusId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

async function saveDriver(context: AppContext, campusId: string): Promise<string> {
  const existingDriver = await findUserByEmail(context.database, DEMO_DRIVER.email);
  if (existingDriver) await runInTransaction(context, (transaction) => endDriverDuty(transaction, existingDriver.id));
  return registerDriver(context, { ...DEMO_DRIVER, ...DEMO_VEHICLE, campusId });
}

/** Moves existing demo accounts to `campus`. Only a new rider account is given a history. */
export async function seedDemoAccounts(context: AppContext, campus: Campus): Promise<void> {
  const existingRider = await findUserByEmail(context.database, DEMO_RIDER.email);
  const riderId = await saveRider(context, DEMO_RIDER, campus.id);
  const driverId = await saveDriver(context, campus.id);
  await saveRider(context, DEMO_FRIEND, campus.id);

  if (!existingRider) await seedDemoHistory(context, { campus, riderId, driverId });
}
