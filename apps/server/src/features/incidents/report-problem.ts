import { ApiError } from '@campus-ride/domain/api/api-error';
import { REPORT_CATEGORY_LABELS } from '@campus-ride/domain/incidents/report-category-labels';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { ProblemReportRow } from '../../database/tables/incidents.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { lockUser } from '../auth/queries.ts';
import { createBookingNotFoundError, getPayerBooking, type BookingAccess } from '../booking-records/queries.ts';
import { getDriver } from '../drivers/queries.ts';
import { addIncidentDriver } from '../incident-records/incident-people.ts';
import { openIncident } from '../incident-records/open-incident.ts';

const PROBLEM_REPORT_RATE_LIMIT: RateLimit = { name: 'problem-reports', maxCount: 10, windowMs: DAY_MS };

type NewProblemReport = Omit<ProblemReportRow, 'createdAt'>;

/** Throws NOT_FOUND unless `userId` has been the booking's driver. One who cancelled it can still report its rider. */
function getDriverBooking(database: Database, { bookingId, userId }: BookingAccess): Promise<BookingRow> {
  return database
    .selectFrom('bookings')
    .innerJoin('bookingEvents', 'bookingEvents.bookingId', 'bookings.id')
    .selectAll('bookings')
    .where('bookings.id', '=', bookingId)
    .where('bookingEvents.driverId', '=', userId)
    .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
}

async function openReportIncident(
  transaction: TransactionContext,
  { id, bookingId, userId, reporterRole, category, description }: NewProblemReport,
  campusId: string,
): Promise<void> {
  const { database } = transaction;
  const incidentId = await openIncident(transaction, {
    kind: category === 'safety' ? 'safetyReport' : 'problemReport',
    sourceId: id,
    campusId,
    bookingId,
    reporterId: userId,
    summary: `${REPORT_CATEGORY_LABELS[category]}: ${description}`,
  });
  if (reporterRole === 'driver') {
    await addIncidentDriver(database, incidentId, userId, await getDriver(database, userId));
  }
}

export function reportProblem(context: CoreContext, report: NewProblemReport): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await claimRequestId(transaction, report.id);
    await lockUser(transaction, report.userId);
    const getReporterBooking = report.reporterRole === 'driver' ? getDriverBooking : getPayerBooking;
    const { campusId } = await getReporterBooking(database, report);

    const storedReport = await database
      .selectFrom('problemReports')
      .selectAll()
      .where('id', '=', report.id)
      .executeTakeFirst();
    if (storedReport?.userId === report.userId && storedReport.bookingId === report.bookingId) return;

    await enforceRateLimit(database, PROBLEM_REPORT_RATE_LIMIT, report.userId, now);
    await database
      .insertInto('problemReports')
      .values({ ...report, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `problem report id ${report.id} is in use`));
    await openReportIncident(transaction, report, campusId);
  });
}
