import { randomUUID } from 'node:crypto';
import { announcementMessageSchema, audienceSchema, type Audience } from '@campus-ride/domain/announcements/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Option, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { listAnnouncements } from '../features/announcements/announcements.ts';
import { postAnnouncement } from '../features/campus-management/calendar-operations.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { parseIdArgument, parseTextArgument } from './parse-arguments.ts';
import { END_ARGUMENT_DESCRIPTION, parseEndArgument } from './parse-time-arguments.ts';
import { runRemovalCommand } from './run-removal-command.ts';
import type { RunWithContext } from './run-with-context.ts';

interface AddOptions extends ReasonOptions {
  message: string;
  until: Date;
  audience: Audience;
  push: boolean;
}

async function runAddCommand(context: CoreContext, slug: string, options: AddOptions): Promise<void> {
  const { message, audience, until: endsAt, push: isPushed } = options;
  const { id: campusId } = await getCampusBySlug(context.database, slug);
  const announcementId = randomUUID();
  await runInTransaction(context, (transaction) =>
    postAnnouncement(
      transaction,
      { id: announcementId, campusId, audience, message, endsAt, isPushed },
      buildCliRequest(options),
    ),
  );
  console.log(`Announcement ${announcementId} is shown until ${formatDayAndTime(endsAt, context.clock.now())}.`);
}

async function printAnnouncements({ database, clock }: CoreContext, slug: string): Promise<void> {
  const now = clock.now();
  const campus = await getCampusBySlug(database, slug);
  const rows = (await listAnnouncements(database, campus.id, now)).map(({ id, audience, endsAt, message }) => [
    id,
    audience,
    formatDayAndTime(endsAt, now),
    message,
  ]);
  console.log(formatTable(['Announcement', 'Audience', 'Until', 'Message'], rows));
}

export function addAnnouncementCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('add')
    .description("show a message on the apps' home screens")
    .argument('<slug>', 'campus slug')
    .requiredOption('--message <text>', 'the message', (text) => parseTextArgument(announcementMessageSchema, text))
    .requiredOption('--until <time>', END_ARGUMENT_DESCRIPTION, parseEndArgument)
    .addOption(new Option('--audience <audience>', 'who sees it').choices(audienceSchema.options).default('everyone'))
    .option('--push', 'also send it as a push notification', false)
    .addOption(createAuditReasonOption())
    .action((slug: string, options: AddOptions) => runWithContext((context) => runAddCommand(context, slug, options)));

  group
    .command('list')
    .description('list the announcements that have not ended')
    .argument('<slug>', 'campus slug')
    .action((slug: string) => runWithContext((context) => printAnnouncements(context, slug)));

  group
    .command('remove')
    .description('end an announcement now')
    .argument('<id>', 'as "announcement list" shows it', parseIdArgument)
    .addOption(createAuditReasonOption())
    .action(async (announcementId: string, options: ReasonOptions) => {
      await runWithContext((context) =>
        runRemovalCommand(context, { table: 'announcements', id: announcementId }, options),
      );
      console.log(`Removed announcement ${announcementId}.`);
    });
}
