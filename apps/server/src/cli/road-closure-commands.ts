import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { closureMessageSchema } from '@campus-ride/domain/service-calendar/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { closeRoad } from '../features/campus-management/calendar-operations.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import type { NewRoadClosure } from '../features/road-closures/plan-road-closure.ts';
import { previewRoadClosure } from '../features/road-closures/preview-road-closure.ts';
import { listRoadClosures } from '../features/road-closures/road-closures.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { parseCoordinatesArgument, parseIdArgument, parseTextArgument } from './parse-arguments.ts';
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
  between: Coordinates;
  and: Coordinates;
  from: Date;
  to: Date;
  message: string;
  confirm?: true;
}

async function printPreview(context: CoreContext, closure: NewRoadClosure): Promise<void> {
  const preview = await runInTransaction(context, (transaction) => previewRoadClosure(transaction, closure));
  const { lengthMeters, roadNames, changedBandTripCount, cutOffStops, bookings } = preview;

  console.log(`Stretch: ${lengthMeters} m of ${roadNames.join(', ') || 'unnamed road'}`);
  console.log(`Trips between stops that change fare band: ${changedBandTripCount}`);
  console.log(`Stops cut off: ${cutOffStops.map((stop) => stop.name).join(', ') || 'none'}`);
  console.log(`Bookings to cancel: ${bookings.length}`);
  if (bookings.length > 0) console.log(formatPickupTable(bookings, context.clock.now()));
  console.log('Nothing has changed: repeat the command with --confirm.');
}

async function runAddCommand(context: CoreContext, slug: string, options: AddOptions): Promise<void> {
  const campus = await getCampusBySlug(context.database, slug);
  const { from: startsAt, to: endsAt, message } = options;
  const closure: NewRoadClosure = {
    campusId: campus.id,
    ends: [options.between, options.and],
    startsAt,
    endsAt,
    message,
  };
  if (!options.confirm) return printPreview(context, closure);

  const { id, cancelledBookings } = await runInTransaction(context, (transaction) =>
    closeRoad(transaction, closure, buildCliRequest(options)),
  );
  if (cancelledBookings.length > 0) console.log(formatPickupTable(cancelledBookings, context.clock.now()));
  console.log(`Added road closure ${id}, and cancelled ${formatCount(cancelledBookings.length, 'booking')}.`);
}

function formatCoordinates(point: Coordinates | undefined): string {
  return point ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : '';
}

async function printRoadClosures({ database, clock }: CoreContext, slug: string): Promise<void> {
  const now = clock.now();
  const campus = await getCampusBySlug(database, slug);
  const rows = (await listRoadClosures(database, campus.id, now)).map(({ id, path, startsAt, endsAt, message }) => [
    id,
    formatCoordinates(path[0]),
    formatCoordinates(path.at(-1)),
    formatDayAndTime(startsAt, now),
    formatDayAndTime(endsAt, now),
    message,
  ]);
  console.log(formatTable(['Road closure', 'Between', 'And', 'From', 'To', 'Message'], rows));
}

export function addRoadClosureCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('add')
    .description('show the effect of closing a stretch of road; with --confirm, close it')
    .argument('<slug>', 'campus slug')
    .requiredOption('--between <point>', 'one end of the stretch, as "latitude, longitude"', parseCoordinatesArgument)
    .requiredOption('--and <point>', 'the other end', parseCoordinatesArgument)
    .requiredOption('--from <time>', START_ARGUMENT_DESCRIPTION, parseStartArgument)
    .requiredOption('--to <time>', END_ARGUMENT_DESCRIPTION, parseEndArgument)
    .requiredOption('--message <text>', 'sent to riders whose bookings are cancelled', (text) =>
      parseTextArgument(closureMessageSchema, text),
    )
    .option('--confirm', 'close the stretch, cancel the bookings that it cuts off and notify their riders')
    .addOption(createAuditReasonOption())
    .action((slug: string, options: AddOptions) => runWithContext((context) => runAddCommand(context, slug, options)));

  group
    .command('list')
    .description('list the road closures that have not ended')
    .argument('<slug>', 'campus slug')
    .action((slug: string) => runWithContext((context) => printRoadClosures(context, slug)));

  group
    .command('end')
    .description('reopen a road now; routines book their dates again, and other cancelled bookings stay cancelled')
    .argument('<id>', 'as "road-closure list" shows it', parseIdArgument)
    .addOption(createAuditReasonOption())
    .action(async (closureId: string, options: ReasonOptions) => {
      await runWithContext((context) => runRemovalCommand(context, { table: 'roadClosures', id: closureId }, options));
      console.log(`Ended road closure ${closureId}.`);
    });
}
