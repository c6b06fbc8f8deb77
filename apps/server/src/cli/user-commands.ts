import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { resetEmail } from '../features/operator/reset-email.ts';
import { resetPhone } from '../features/operator/reset-phone.ts';
import { reinstateUser, suspendUser } from '../features/operator/suspend-user.ts';
import { creditGoodwill } from '../features/refunds/credit-goodwill.ts';
import { getAccount, resolveUserId } from './get-account.ts';
import { type CorrectionOptions, createAmountOption, createReasonOption, createIdOption } from './money-options.ts';
import { parseAccountArgument, parseEmailArgument, parsePhoneArgument, parseUserArgument } from './parse-arguments.ts';
import { printUser } from './print-user.ts';
import type { RunWithContext } from './run-with-context.ts';

async function suspendAccount(context: CoreContext, emailOrPhone: string): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  await runInTransaction(context, (transaction) => suspendUser(transaction, id));
  console.log(`Suspended ${label}. "user reinstate" lifts the suspension.`);
}

async function reinstateAccount(context: CoreContext, emailOrPhone: string): Promise<void> {
  const { id, label, suspendedAt } = await getAccount(context.database, emailOrPhone);
  if (!suspendedAt) {
    throw new Error(`the account of ${label} is not suspended; "driver add" lifts a driver's suspension`);
  }

  await runInTransaction(context, (transaction) => reinstateUser(transaction, id));
  console.log(`Reinstated ${label}.`);
}

async function resetAccountPhone(context: CoreContext, emailOrPhone: string, newPhone: string): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  await runInTransaction(context, (transaction) => resetPhone(transaction, id, newPhone));
  console.log(`${label} is signed out everywhere, and now signs in with ${formatPhoneNumber(newPhone)}.`);
}

async function resetAccountEmail(context: CoreContext, emailOrPhone: string, newEmail: string): Promise<void> {
  const { id, label } = await getAccount(context.database, emailOrPhone);
  await runInTransaction(context, (transaction) => resetEmail(transaction, id, newEmail));
  console.log(`${label} is signed out everywhere, and now signs in with ${newEmail}.`);
}

async function creditAccount(
  context: CoreContext,
  emailOrPhone: string,
  options: Required<CorrectionOptions>,
): Promise<void> {
  const { id: userId, label } = await getAccount(context.database, emailOrPhone);
  const { id, amount: amountPesewas, reason } = options;
  await runInTransaction(context, (transaction) => creditGoodwill(transaction, { id, userId, amountPesewas, reason }));
  console.log(`Credited ${formatCedis(amountPesewas)} to ${label}.`);
}

function addAccountCommand(group: Command, name: string): Command {
  return group.command(name).argument('<account>', 'sign-in email or mobile number', parseAccountArgument);
}

export function addUserCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('show')
    .description("print an account's wallet, recent rides and payments, passes and debts")
    .argument('<account>', 'sign-in email, mobile number or user id', parseUserArgument)
    .action((account: string) =>
      runWithContext(async (context) => printUser(context, await resolveUserId(context.database, account))),
    );

  addAccountCommand(group, 'credit')
    .description('give goodwill credit, which pays for rides and is never paid out')
    .addOption(createAmountOption('at most 100').makeOptionMandatory())
    .addOption(createReasonOption().makeOptionMandatory())
    .addOption(createIdOption())
    .action((account: string, options: Required<CorrectionOptions>) =>
      runWithContext((context) => creditAccount(context, account, options)),
    );

  addAccountCommand(group, 'suspend')
    .description('sign an account out everywhere, cancel its rides before pickup and refuse its sign-in')
    .action((account: string) => runWithContext((context) => suspendAccount(context, account)));

  addAccountCommand(group, 'reinstate')
    .description('let a suspended account sign in again')
    .action((account: string) => runWithContext((context) => reinstateAccount(context, account)));

  addAccountCommand(group, 'reset-phone')
    .argument('<phone>', 'the new mobile number', parsePhoneArgument)
    .description('replace the number of a user who lost their SIM')
    .action((account: string, phone: string) =>
      runWithContext((context) => resetAccountPhone(context, account, phone)),
    );

  addAccountCommand(group, 'reset-email')
    .argument('<email>', 'the new email address', parseEmailArgument)
    .description('replace an email address that is mistyped or no longer works')
    .action((account: string, email: string) =>
      runWithContext((context) => resetAccountEmail(context, account, email)),
    );
}
