import { randomUUID } from 'node:crypto';
import { staffRoleSchema, type StaffDetails } from '@campus-ride/domain/console/staff';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Option, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { listCampusesById } from '../features/campuses/queries.ts';
import { addStaff, removeStaff } from '../features/staff/manage-staff.ts';
import { findStaffByEmail, listStaff } from '../features/staff/queries.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { parseEmailArgument, parseNameArgument, parsePhoneArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

interface AddOptions extends Omit<StaffDetails, 'campusIds'>, ReasonOptions {
  campus: string[];
}

async function runAddCommand(context: CoreContext, { campus: slugs, reason, ...details }: AddOptions): Promise<void> {
  const campuses = await Promise.all(slugs.map((slug) => getCampusBySlug(context.database, slug)));
  const staff = { id: randomUUID(), ...details, campusIds: campuses.map(({ id }) => id) };
  await runInTransaction(context, (transaction) => addStaff(transaction, staff, buildCliRequest({ reason })));

  console.log(`Added ${staff.name} as ${staff.role} of ${campuses.map(({ name }) => name).join(', ')}.`);
  console.log(`They sign in at /console with codes sent to ${staff.email} and ${formatPhoneNumber(staff.phone)}.`);
}

async function runRemoveCommand(context: CoreContext, email: string, options: ReasonOptions): Promise<void> {
  const staff = await findStaffByEmail(context.database, email);
  if (!staff) throw new Error(`no staff member signs in with ${email}`);

  await runInTransaction(context, (transaction) => removeStaff(transaction, staff.id, buildCliRequest(options)));
  console.log(`Removed ${staff.name}, who is signed out of the console.`);
}

async function printStaff({ database }: CoreContext): Promise<void> {
  const rows = [];
  for (const { name, role, email, phone, campusIds } of await listStaff(database, {})) {
    const campuses = await listCampusesById(database, campusIds);
    rows.push([name, role, email, formatPhoneNumber(phone), campuses.map(({ slug }) => slug).join(', ')]);
  }
  console.log(formatTable(['Name', 'Role', 'Email', 'Phone', 'Campuses'], rows));
}

export function addStaffCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('add')
    .description('give a person access to the console')
    .requiredOption('--name <name>', 'full name', parseNameArgument)
    .requiredOption('--email <email>', 'receives the first sign-in code', parseEmailArgument)
    .requiredOption('--phone <phone>', 'receives the second sign-in code', parsePhoneArgument)
    .requiredOption('--campus <slugs...>', 'the campuses that they may operate')
    .addOption(new Option('--role <role>').choices(staffRoleSchema.options).makeOptionMandatory())
    .addOption(createAuditReasonOption())
    .action((options: AddOptions) => runWithContext((context) => runAddCommand(context, options)));

  group
    .command('remove')
    .description("end a person's access to the console")
    .argument('<email>', 'as "staff list" shows it', parseEmailArgument)
    .addOption(createAuditReasonOption())
    .action((email: string, options: ReasonOptions) =>
      runWithContext((context) => runRemoveCommand(context, email, options)),
    );

  group
    .command('list')
    .description('list who has access to the console')
    .action(() => runWithContext(printStaff));
}
