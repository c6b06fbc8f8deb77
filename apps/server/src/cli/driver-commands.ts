import { formatDocumentWarning, listDocumentWarnings } from '@campus-ride/domain/drivers/documents';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { calculateAverageRating } from '@campus-ride/domain/drivers/rating';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import type { DriverRow } from '../database/tables/drivers.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { reinstateDriver, startDriverSuspension } from '../features/driver-management/driver-suspension.ts';
import { setDriverPhoto } from '../features/driver-management/set-driver-photo.ts';
import { encodeDriverPhoto } from '../features/drivers/driver-photos.ts';
import { isActiveDriver, listDrivers } from '../features/drivers/queries.ts';
import { readInputFile } from '../input-files/input-file.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { addDriverAddCommand } from './driver-add-command.ts';
import { addDriverImportCommand } from './driver-import-command.ts';
import { formatTable } from './format-table.ts';
import { getAccount } from './get-account.ts';
import { parseAccountArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

function formatDriverStatus(driver: DriverRow): string {
  if (driver.suspendedAt) return 'suspended';
  return driver.onDutySince ? 'on duty' : 'off duty';
}

async function printDrivers({ database, clock }: CoreContext, campusSlug: string | undefined): Promise<void> {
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
    formatDriverStatus(driver),
    listDocumentWarnings(driver, clock.now()).map(formatDocumentWarning).join(', '),
  ]);
  console.log(
    formatTable(['Name', 'Email', 'Phone', 'Campus', 'Vehicle', 'Plate', 'Rating', 'Status', 'Documents'], rows),
  );
}

async function runSuspendCommand(context: CoreContext, emailOrPhone: string, options: ReasonOptions): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  if (!(await isActiveDriver(context.database, id))) {
    throw new Error(`${label} is not an active driver; "driver list" shows every driver`);
  }

  await runInTransaction(context, (transaction) => startDriverSuspension(transaction, id, buildCliRequest(options)));
  console.log(`Suspended ${label}. "driver reinstate" lifts the suspension.`);
}

async function runReinstateCommand(context: CoreContext, emailOrPhone: string, options: ReasonOptions): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  await runInTransaction(context, (transaction) => reinstateDriver(transaction, id, buildCliRequest(options)));
  console.log(`${label} is not suspended as a driver any more.`);
}

async function runPhotoCommand(
  context: CoreContext,
  emailOrPhone: string,
  filePath: string,
  options: ReasonOptions,
): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  const content = filePath === 'none' ? null : await encodeDriverPhoto(await readInputFile(filePath));
  await runInTransaction(context, (transaction) =>
    setDriverPhoto(transaction, { id, content }, buildCliRequest(options)),
  );
  console.log(content ? `Saved a photo of ${content.length} bytes for ${label}.` : `Removed the photo of ${label}.`);
}

function addAccountCommand(group: Command, name: string): Command {
  return group
    .command(name)
    .argument('<account>', 'sign-in email or mobile number', parseAccountArgument)
    .addOption(createAuditReasonOption());
}

export function addDriverCommands(group: Command, runWithContext: RunWithContext): void {
  addDriverAddCommand(group, runWithContext);
  addDriverImportCommand(group, runWithContext);

  group
    .command('list')
    .description('list drivers')
    .option('--campus <slug>', 'only this campus')
    .action((options: { campus?: string }) => runWithContext((context) => printDrivers(context, options.campus)));

  addAccountCommand(group, 'photo')
    .description('set the photo that riders see')
    .argument('<file>', 'a JPEG, PNG or WebP image, or "none" to remove the photo')
    .action((account: string, filePath: string, options: ReasonOptions) =>
      runWithContext((context) => runPhotoCommand(context, account, filePath, options)),
    );

  addAccountCommand(group, 'suspend')
    .description('sign a driver out, stop their offers and match their waiting riders again')
    .action((account: string, options: ReasonOptions) =>
      runWithContext((context) => runSuspendCommand(context, account, options)),
    );

  addAccountCommand(group, 'reinstate')
    .description("lift a driver's suspension")
    .action((account: string, options: ReasonOptions) =>
      runWithContext((context) => runReinstateCommand(context, account, options)),
    );
}
