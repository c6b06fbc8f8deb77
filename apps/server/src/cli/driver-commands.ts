import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { calculateAverageRating } from '@campus-ride/domain/drivers/rating';
import { formatPhoneNumber, phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { createTextSchema, nameSchema } from '@campus-ride/domain/text/text-schema';
import type { Command } from 'commander';
import { z } from 'zod';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import type { DriverRow } from '../database/tables/drivers.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { isActiveDriver, listDrivers } from '../features/drivers/queries.ts';
import { registerDriver } from '../features/operator/register-driver.ts';
import { suspendDriver } from '../features/operator/suspend-driver.ts';
import { formatTable } from './format-table.ts';
import { getAccount } from './get-account.ts';
import { parseAccountArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

const MAX_VEHICLE_TEXT_LENGTH = 40;
const MAX_PLATE_LENGTH = 16;

const addOptionsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema,
  vehicle: createTextSchema(MAX_VEHICLE_TEXT_LENGTH),
  color: createTextSchema(MAX_VEHICLE_TEXT_LENGTH),
  plate: createTextSchema(MAX_PLATE_LENGTH).toUpperCase(),
  campus: z.string(),
});

async function addDriver(context: CoreContext, options: unknown): Promise<void> {
  const result = addOptionsSchema.safeParse(options);
  if (!result.success) {
    throw new Error(result.error.issues.map((issue) => `--${issue.path.join('.')}: ${issue.message}`).join('\n'));
  }

  const { name, email, phone, vehicle, color, plate } = result.data;
  const campus = await getCampusBySlug(context.database, result.data.campus);
  await registerDriver(context, {
    name,
    email,
    phone,
    plate,
    campusId: campus.id,
    vehicleModel: vehicle,
    vehicleColor: color,
  });
  console.log(`Registered ${name} at ${campus.name}. They sign in with ${email} and ${formatPhoneNumber(phone)}.`);
}

function formatStatus(driver: DriverRow): string {
  if (driver.suspendedAt) return 'suspended';
  return driver.onDutySince ? 'on duty' : 'off duty';
}

async function printDrivers({ database }: CoreContext, campusSlug: string | undefined): Promise<void> {
  const campus = campusSlug === undefined ? undefined : await getCampusBySlug(database, campusSlug);
  const drivers = await listDrivers(database, campus?.id);
  const rows = drivers.map((driver) => [
    driver.name,
    driver.email,
    driver.phone && formatPhoneNumber(driver.phone),
    driver.campusSlug,
    formatVehicle({ color: driver.vehicleColor, model: driver.vehicleModel }),
    driver.plate,
    calculateAverageRating(driver),
    formatStatus(driver),
  ]);
  console.log(formatTable(['Name', 'Email', 'Phone', 'Campus', 'Vehicle', 'Plate', 'Rating', 'Status'], rows));
}

async function suspendDriverAccount(context: CoreContext, emailOrPhone: string): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  if (!(await isActiveDriver(context.database, id))) {
    throw new Error(`${label} is not an active driver; "driver list" shows every driver`);
  }

  await runInTransaction(context, (transaction) => suspendDriver(transaction, id));
  console.log(`Suspended ${label}. "driver add" with the same details lifts the suspension.`);
}

export function addDriverCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('add')
    .description('register a driver, or replace the details of one who is off duty')
    .requiredOption('--name <name>', 'full name')
    .requiredOption('--email <email>', 'sign-in email')
    .requiredOption('--phone <phone>', 'sign-in mobile number')
    .requiredOption('--vehicle <model>', 'for example "Toyota Vitz"')
    .requiredOption('--colour, --color <colour>', 'for example "White"')
    .requiredOption('--plate <plate>', 'for example "AS 4821-24"')
    .requiredOption('--campus <slug>', 'the slug in campus.json')
    .action((options: unknown) => runWithContext((context) => addDriver(context, options)));

  group
    .command('list')
    .description('list drivers')
    .option('--campus <slug>', 'only this campus')
    .action((options: { campus?: string }) => runWithContext((context) => printDrivers(context, options.campus)));

  group
    .command('suspend')
    .argument('<account>', 'sign-in email or mobile number', parseAccountArgument)
    .description('sign a driver out, stop their offers and match their waiting riders again')
    .action((account: string) => runWithContext((context) => suspendDriverAccount(context, account)));
}
