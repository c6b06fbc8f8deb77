import { newDriverSchema } from '@campus-ride/domain/console/drivers';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Command } from 'commander';
import { z } from 'zod';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { addOrUpdateDriver } from '../features/driver-management/save-driver.ts';
import { isActiveDriver } from '../features/drivers/queries.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import type { RunWithContext } from './run-with-context.ts';

const EXPIRY_DESCRIPTION = 'last valid day as YYYY-MM-DD, or "none"';

const { shape } = newDriverSchema;
const expirySchema = z.preprocess((text) => (text === 'none' ? null : text), shape.licenseExpiresOn).optional();

const addOptionsSchema = newDriverSchema
  .pick({ name: true, email: true, phone: true, plate: true })
  .extend({
    vehicle: shape.vehicleModel,
    color: shape.vehicleColor,
    seats: z.coerce.number().pipe(shape.seatCapacity.unwrap()).optional(),
    licenseExpiry: expirySchema,
    insuranceExpiry: expirySchema,
    campus: z.string(),
  })
  .transform(({ vehicle, color, seats, licenseExpiry, insuranceExpiry, ...otherOptions }) => ({
    ...otherOptions,
    vehicleModel: vehicle,
    vehicleColor: color,
    seatCapacity: seats,
    licenseExpiresOn: licenseExpiry,
    insuranceExpiresOn: insuranceExpiry,
  }));

async function runAddCommand(context: CoreContext, options: ReasonOptions): Promise<void> {
  const { data: details, error } = addOptionsSchema.safeParse(options);
  if (error) {
    const formatFlag = (key: string): string => `--${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    throw new Error(error.issues.map(({ path, message }) => `${formatFlag(path.join('.'))}: ${message}`).join('\n'));
  }

  const { name, email, phone } = details;
  const campus = await getCampusBySlug(context.database, details.campus);
  const { driverId } = await runInTransaction(context, (transaction) =>
    addOrUpdateDriver(transaction, { ...details, campusId: campus.id }, buildCliRequest(options)),
  );
  console.log(`Registered ${name} at ${campus.name}. They sign in with ${email} and ${formatPhoneNumber(phone)}.`);
  if (!(await isActiveDriver(context.database, driverId))) console.log('They stay suspended until "driver reinstate".');
}

export function addDriverAddCommand(group: Command, runWithContext: RunWithContext): void {
  group
    .command('add')
    .description('register a driver, or replace their details; an omitted option keeps its stored value')
    .requiredOption('--name <name>', 'full name')
    .requiredOption('--email <email>', 'sign-in email')
    .requiredOption('--phone <phone>', 'sign-in mobile number')
    .requiredOption('--vehicle <model>', 'for example "Toyota Vitz"')
    .requiredOption('--colour, --color <colour>', 'for example "White"')
    .requiredOption('--plate <plate>', 'for example "AS 4821-24"')
    .requiredOption('--campus <slug>', 'the slug in campus.json')
    .option('--seats <count>', 'passenger seats; a new driver has 4')
    .option('--licence-expiry, --license-expiry <date>', EXPIRY_DESCRIPTION)
    .option('--insurance-expiry <date>', EXPIRY_DESCRIPTION)
    .addOption(createAuditReasonOption())
    .action((options: ReasonOptions) => runWithContext((context) => runAddCommand(context, options)));
}
