import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { endCalendarRecord, type CalendarTable } from '../features/campus-management/calendar-operations.ts';
import { buildCliRequest, type ReasonOptions } from './cli-request.ts';

const RECORD_NAMES: Record<CalendarTable, string> = {
  serviceClosures: 'closure',
  roadClosures: 'road closure',
  announcements: 'announcement',
};

export async function runRemovalCommand(
  context: CoreContext,
  record: { table: CalendarTable; id: string },
  options: ReasonOptions,
): Promise<void> {
  const isFound = await runInTransaction(context, (transaction) =>
    endCalendarRecord(transaction, record, buildCliRequest(options)),
  );
  if (!isFound) throw new ApiError('NOT_FOUND', `${RECORD_NAMES[record.table]} ${record.id} does not exist`);
}
