import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { NotNull } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { deleteAccount } from '../profile/delete-account.ts';

export const ACCOUNTLESS_RETENTION_MS = 90 * DAY_MS;

/** An accountless user cannot delete their own data, so it is erased once their last ride is past retention. */
export async function eraseInactiveAccountlessUsers(context: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -ACCOUNTLESS_RETENTION_MS);
  const users = await context.database
    .selectFrom('users')
    .select(['id', 'accountlessPhone'])
    .where('accountlessPhone', 'is not', null)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('bookingCharges')
            .whereRef('userId', '=', 'users.id')
            .where((charge) => charge('closedAt', 'is', null).or('closedAt', '>', cutoff)),
        ),
      ),
    )
    .$narrowType<{ accountlessPhone: NotNull }>()
    .execute();

  for (const { id, accountlessPhone } of users) {
    await deleteAccount(context, id, { expectedBalancePesewas: 0, payoutPhone: accountlessPhone });
  }
}

export const staffBookingWorkers: JobWorker[] = [
  defineScheduledWorker('erase-inactive-accountless-users', HOURLY_CRON, eraseInactiveAccountlessUsers),
];
