import { listOwnReportsEndpoint } from '@campus-ride/domain/incidents/endpoints';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { replyToIncident } from '@campus-ride/server/features/incidents/staff-actions';
import type { TestApp } from './create-test-app.ts';
import { reportTestProblem } from './incidents.ts';
import type { TestUser } from './users.ts';

/** Newest first. */
export async function fetchOwnReports(user: TestUser) {
  return (await user.api.request(listOwnReportsEndpoint, { querystring: {} })).items;
}

/** Reports a lost item. */
export async function createTestReport(
  rider: TestUser,
  booking: { id: string },
  description = 'I left a blue umbrella.',
) {
  await reportTestProblem(rider, booking, { category: 'lostItem', description });
  const [report] = await fetchOwnReports(rider);
  if (!report) throw new Error('the report is not listed');
  return report;
}

export function replyToTestReport(app: TestApp, { id }: { id: string }, message: string) {
  return runInTransaction(app.context, (transaction) =>
    replyToIncident(transaction, { incidentId: id, staffName: 'Efua', message }),
  );
}
