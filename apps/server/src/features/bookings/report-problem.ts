import { ApiError } from '@campus-ride/domain/api/api-error';
import type { ProblemReport } from '@campus-ride/domain/bookings/schemas';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { lockUser } from '../auth/queries.ts';
import { getPayerBooking, type BookingAccess } from '../booking-records/queries.ts';

const PROBLEM_REPORT_RATE_LIMIT: RateLimit = { name: 'problem-reports', maxCount: 10, windowMs: DAY_MS };

export function reportProblem(context: CoreContext, access: BookingAccess, report: ProblemReport): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await claimRequestId(transaction, report.id);
    await lockUser(transaction, access.userId);
    await getPayerBooking(database, access);

    const storedReport = await database
      .selectFrom('problemReports')
      .selectAll()
      .where('id', '=', report.id)
      .executeTakeFirst();
    if (storedReport?.userId === access.userId && storedReport.bookingId === access.bookingId) return;

    await enforceRateLimit(database, PROBLEM_REPORT_RATE_LIMIT, access.userId, now);
    await database
      .insertInto('problemReports')
      .values({ ...report, ...access, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `problem report id ${report.id} is in use`));
  });
}
