import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { DriverRegistration } from './plan-registration.ts';
import { saveRegistration } from './save-driver.ts';

/** For seeding, where no operator acts, so it writes no audit entry. Returns the driver's id. */
export async function registerDriver(context: CoreContext, registration: DriverRegistration): Promise<string> {
  const { driverId } = await runInTransaction(context, (transaction) =>
    saveRegistration(transaction, registration, {}),
  );
  return driverId;
}
