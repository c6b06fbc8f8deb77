import { formatDayAndTime, convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { recordAuditEntry } from '../features/audit-log/record-audit-entry.ts';
import { listSosLog } from '../features/sos/sos-event-views.ts';
import { getCliActor } from './cli-request.ts';
import { formatContact } from './format-contact.ts';
import { formatTable } from './format-table.ts';
import { parseDateArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

const DEFAULT_DAY_COUNT = 30;

const HEADERS = [
  'Time',
  'Campus',
  'Role',
  'From',
  'Last position',
  'Plate',
  'Booking',
  'Booked by',
  'Contact',
  'SMS',
  'Marked safe',
];

async function printSosLog(context: CoreContext, since: Date | undefined): Promise<void> {
  const now = context.clock.now();
  await runInTransaction(context, (transaction) =>
    recordAuditEntry(transaction, getCliActor(), { action: 'sosLog.view', campusId: null }),
  );
  const entries = await listSosLog(
    context,
    since ?? convertToCampusTime(now).subtract(DEFAULT_DAY_COUNT, 'day').toDate(),
  );
  const rows = entries.map((entry) => [
    formatDayAndTime(entry.triggeredAt, now),
    entry.campusSlug,
    entry.actorType,
    formatContact(entry.actorName, entry.actorPhone),
    entry.position && `${entry.position.lat.toFixed(5)},${entry.position.lng.toFixed(5)}`,
    entry.details.car?.plate ?? null,
    entry.bookingId,
    formatContact(entry.bookerName, entry.bookerPhone),
    entry.contactPhone && formatContact(entry.contactName, entry.contactPhone),
    [entry.wasComposerOpened && 'opened in Messages', entry.contactSms?.status].filter(Boolean).join(', '),
    entry.markedSafeAt && formatDayAndTime(entry.markedSafeAt, now),
  ]);
  console.log(formatTable(HEADERS, rows));
}

export function addSosCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description('list SOS events, newest first')
    .option('--since <date>', `first day, as YYYY-MM-DD (default: ${DEFAULT_DAY_COUNT} days ago)`, parseDateArgument)
    .action(({ since }: { since?: Date }) => runWithContext((context) => printSosLog(context, since)));
}
