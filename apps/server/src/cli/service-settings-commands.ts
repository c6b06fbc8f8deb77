import { serviceHoursRulesSchema } from '@campus-ride/domain/service-calendar/parse-service-hours';
import { pickupCapacitySchema, type ServicePeriod } from '@campus-ride/domain/service-calendar/schemas';
import { WEEKDAY_NAMES } from '@campus-ride/domain/time/calendar-dates';
import { InvalidArgumentError, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getServiceCalendar } from '../features/calendar-records/get-service-calendar.ts';
import { getPickupCapacity } from '../features/calendar-records/pickup-capacity.ts';
import { editCampusConfig } from '../features/campus-management/edit-campus-config.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { printKeptBookings } from './pickup-table.ts';
import type { RunWithContext } from './run-with-context.ts';

type CapacityArgument = number | 'default';

function parseServiceHours(rules: string[]): ServicePeriod[] {
  if (rules.join().trim().toLowerCase() === 'always') return [];

  const { data: serviceHours, error } = serviceHoursRulesSchema.safeParse(rules);
  if (error) throw new Error(error.issues.map((issue) => `rules: ${issue.message}`).join('\n'));
  return serviceHours;
}

function parseCapacityArgument(text: string): CapacityArgument {
  if (text.trim().toLowerCase() === 'default') return 'default';

  const { data: capacity } = pickupCapacitySchema.safeParse(Number(text));
  if (capacity) return capacity;
  throw new InvalidArgumentError(`Expected "default" or a whole number from 1 to ${pickupCapacitySchema.maxValue}.`);
}

function formatPeriod({ opensAt, closesAt }: ServicePeriod): string {
  return `${opensAt} to ${closesAt}${closesAt > opensAt ? '' : ' the next day'}`;
}

function formatServiceHours(serviceHours: ServicePeriod[]): string {
  if (serviceHours.length === 0) return 'Always open.';

  const rows = WEEKDAY_NAMES.map((name, index) => {
    const periods = serviceHours.filter(({ weekday }) => weekday === index + 1);
    return [name, periods.map(formatPeriod).join(', ') || 'Closed'];
  });
  return formatTable(['Day', 'Hours'], rows);
}

async function runHoursCommand(
  context: CoreContext,
  slug: string,
  rules: string[],
  options: ReasonOptions,
): Promise<void> {
  const now = context.clock.now();
  const { id: campusId } = await getCampusBySlug(context.database, slug);
  const keptBookings =
    rules.length === 0
      ? []
      : await runInTransaction(context, (transaction) =>
          editCampusConfig(transaction, { campusId, serviceHours: parseServiceHours(rules) }, buildCliRequest(options)),
        );

  console.log(formatServiceHours((await getServiceCalendar(context.database, campusId, now)).serviceHours));
  printKeptBookings(keptBookings, now);
}

async function runCapacityCommand(
  context: CoreContext,
  slug: string,
  capacity: CapacityArgument | undefined,
  options: ReasonOptions,
): Promise<void> {
  const { database } = context;
  const { id: campusId } = await getCampusBySlug(database, slug);
  if (capacity) {
    const edit = { campusId, pickupCapacity: capacity === 'default' ? null : capacity };
    await runInTransaction(context, (transaction) => editCampusConfig(transaction, edit, buildCliRequest(options)));
  }

  const { pickupCount, isDefault } = await getPickupCapacity(database, campusId);
  console.log(`Scheduled pickups for each quarter hour: ${pickupCount}${isDefault ? ' (the default)' : ''}.`);
}

export function addServiceSettingsCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('hours')
    .description('print the weekly service hours, or replace them')
    .argument('<slug>', 'campus slug')
    .argument('[rules...]', 'each in quotes, such as "Mon-Fri 06:00-22:00" "Sat 08:00-02:00"; or "always"')
    .addOption(createAuditReasonOption())
    .action((slug: string, rules: string[], options: ReasonOptions) =>
      runWithContext((context) => runHoursCommand(context, slug, rules, options)),
    );

  group
    .command('capacity')
    .description('print or set the number of scheduled pickups for each quarter hour')
    .argument('<slug>', 'campus slug')
    .argument('[count]', 'a number, or "default": two for each driver and at least 10', parseCapacityArgument)
    .addOption(createAuditReasonOption())
    .action((slug: string, capacity: CapacityArgument | undefined, options: ReasonOptions) =>
      runWithContext((context) => runCapacityCommand(context, slug, capacity, options)),
    );
}
