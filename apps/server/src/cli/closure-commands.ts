import { closureMessageSchema } from '@campus-ride/domain/service-calendar/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getServiceCalendar } from '../features/calendar-records/get-service-calendar.ts';
import { closeService } from '../features/campus-management/calendar-operations.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { previewClosure, type NewClosure } from '../features/service-calendar/closures.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { parseIdArgument, parseTextArgument } from './parse-arguments.ts';
import {
  END_ARGUMENT_DESCRIPTION,
  parseEndArgument,
  parseStartArgument,
  START_ARGUMENT_DESCRIPTION,
} from './parse-time-arguments.ts';
import { formatPickupTable } from './pickup-table.ts';
import { runRemovalCommand } from './run-removal-command.ts';
import type { RunWithContext } from './run-with-context.ts';

interface AddOptions extends ReasonOptions {
  from: Date;
  to: Date;
  message: string;
  confirm?: true;
}

async function runAddCommand(context: CoreContext, slug: string, options: AddOptions): Promise<void> {
  const now = context.clock.now();
  const campus = await getCampusBySlug(context.database, slug);
  const { from: startsAt, to: endsAt, message } = options;
  const closure: NewClosure = { campusId: campus.id, startsAt, endsAt, message };

  const bookings = await runInTransaction(context, (transaction) =>
    options.confirm
      ? closeService(transaction, closure, buildCliRequest(options))
      : previewClosure(transaction, closure),
  );

  if (bookings.length > 0) console.log(formatPickupTable(bookings, now));
  const period = `${campus.name} from ${formatDayAndTime(startsAt, now)} to ${formatDayAndTime(endsAt, now)}`;
  const bookingCount = formatCount(bookings.length, 'booking');
  console.log(
    options.confirm
      ? `Closed ${period}, and cancelled ${bookingCount}.`
      : `Closing ${period} would cancel ${bookingCount}. Nothing has changed: repeat the command with --confirm.`,
  );
}

async function printClosures({ database, clock }: CoreContext, slug: string): Promise<void> {
  const now = clock.now();
  const campus = await getCampusBySlug(database, slug);
  const { closures } = await getServiceCalendar(database, campus.id, now);
  const rows = closures.map(({ id, startsAt, endsAt, message }) => [
    id,
    formatDayAndTime(startsAt, now),
    formatDayAndTime(endsAt, now),
    message,
  ]);
  console.log(formatTable(['Closure', 'From', 'To', 'Message'], rows));
}

export function addClosureCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('add')
    .description('list the bookings that a closure would cancel; with --confirm, close and cancel them')
    .argument('<slug>', 'campus slug')
    .requiredOption('--from <time>', START_ARGUMENT_DESCRIPTION, parseStartArgument)
    .requiredOption('--to <time>', END_ARGUMENT_DESCRIPTION, parseEndArgument)
    .requiredOption('--message <text>', 'shown to riders', (text) => parseTextArgument(closureMessageSchema, text))
    .option('--confirm', 'add the closure, cancel its bookings and notify their riders')
    .addOption(createAuditReasonOption())
    .action((slug: string, options: AddOptions) => runWithContext((context) => runAddCommand(context, slug, options)));

  group
    .command('list')
    .description('list the closures that have not ended')
    .argument('<slug>', 'campus slug')
    .action((slug: string) => runWithContext((context) => printClosures(context, slug)));

  group
    .command('remove')
    .description('reopen a closed period; routines book it again, and other cancelled bookings stay cancelled')
    .argument('<id>', 'as "closure list" shows it', parseIdArgument)
    .addOption(createAuditReasonOption())
    .action(async (closureId: string, options: ReasonOptions) => {
      await runWithContext((context) =>
        runRemovalCommand(context, { table: 'serviceClosures', id: closureId }, options),
      );
      console.log(`Removed closure ${closureId}.`);
    });
}
