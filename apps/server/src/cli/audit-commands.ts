import { formatAuditDetails } from '@campus-ride/domain/console/format-audit-details';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { listAuditEntries } from '../features/audit-log/list-audit-entries.ts';
import { formatTable } from './format-table.ts';
import { getCampusScope } from './get-campus-scope.ts';
import { parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

const PAGE_SIZE = 100;

interface ListOptions {
  campus?: string;
  before?: string;
}

async function printAuditLog({ database, clock }: CoreContext, { campus, before }: ListOptions): Promise<void> {
  const scope = await getCampusScope(database, campus);
  const page = await listAuditEntries(database, { ...scope, kind: 'all', cursor: before, limit: PAGE_SIZE });
  const rows = page.items.map((entry) => [
    formatDayAndTime(entry.createdAt, clock.now()),
    entry.actorName,
    entry.actionLabel,
    entry.subject?.label ?? null,
    formatAuditDetails(entry.details),
    entry.reason,
  ]);
  console.log(formatTable(['Time', 'Who', 'Action', 'Subject', 'Details', 'Reason'], rows));
  if (page.nextCursor) console.log(`For older entries, add --before ${page.nextCursor}`);
}

export function addAuditCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description(`list the newest ${PAGE_SIZE} entries`)
    .option('--campus <slug>', 'only this campus')
    .option('--before <id>', 'continue an earlier list', parseIdArgument)
    .action((options: ListOptions) => runWithContext((context) => printAuditLog(context, options)));
}
