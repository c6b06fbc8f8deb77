import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { changeAccount, type AccountChange } from '../features/account-management/change-account.ts';
import { creditAccount } from '../features/money-management/correct-balance.ts';
import { buildCliRequest, createAuditReasonOption, getCliActor, type ReasonOptions } from './cli-request.ts';
import { getAccount, resolveUserId } from './get-account.ts';
import { type CorrectionOptions, createAmountOption, createIdOption } from './money-options.ts';
import { parseAccountArgument, parseEmailArgument, parsePhoneArgument, parseUserArgument } from './parse-arguments.ts';
import { printUser } from './print-user.ts';
import type { RunWithContext } from './run-with-context.ts';

function describeChange(label: string, change: AccountChange): string {
  switch (change.type) {
    case 'suspend':
      return `Suspended ${label}. "user reinstate" lifts the suspension.`;
    case 'reinstate':
      return `Reinstated ${label}.`;
    case 'releasePhone':
      return `The number is free. ${label} keeps their wallet, and is suspended until "user reset-phone" and "user reinstate".`;
    case 'resetPhone':
      return `${label} is signed out everywhere, and now signs in with ${formatPhoneNumber(change.phone)}.`;
    case 'resetEmail':
      return `${label} is signed out everywhere, and now signs in with ${change.email}.`;
  }
}

async function runChangeCommand(
  context: CoreContext,
  emailOrPhone: string,
  change: AccountChange,
  options: ReasonOptions,
): Promise<void> {
  const { id, label, suspendedAt } = await getAccount(context.database, emailOrPhone);
  if (change.type === 'reinstate' && !suspendedAt) {
    throw new Error(`the account of ${label} is not suspended; "driver reinstate" lifts a driver's suspension`);
  }

  await runInTransaction(context, (transaction) => changeAccount(transaction, id, change, buildCliRequest(options)));
  console.log(describeChange(label, change));
}

async function runCreditCommand(
  context: CoreContext,
  emailOrPhone: string,
  options: Required<CorrectionOptions>,
): Promise<void> {
  const { id: userId, label } = await getAccount(context.database, emailOrPhone);
  const { id, amount: amountPesewas, reason } = options;
  const request = { id, userId, amountPesewas, reason, actor: getCliActor() };
  await runInTransaction(context, (transaction) => creditAccount(transaction, request));
  console.log(`Credited ${formatCedis(amountPesewas)} to ${label}.`);
}

function addAccountCommand(group: Command, name: string): Command {
  return group.command(name).argument('<account>', 'sign-in email or mobile number', parseAccountArgument);
}

function addChangeCommands(group: Command, runWithContext: RunWithContext): void {
  const addChangeCommand = (name: string): Command =>
    addAccountCommand(group, name).addOption(createAuditReasonOption());
  const runChange = (account: string, change: AccountChange, options: ReasonOptions): Promise<void> =>
    runWithContext((context) => runChangeCommand(context, account, change, options));

  addChangeCommand('suspend')
    .description('sign an account out everywhere, cancel its rides before pickup and refuse its sign-in')
    .action((account: string, options: ReasonOptions) => runChange(account, { type: 'suspend' }, options));

  addChangeCommand('reinstate')
    .description('let a suspended account sign in again')
    .action((account: string, options: ReasonOptions) => runChange(account, { type: 'reinstate' }, options));

  addChangeCommand('reset-phone')
    .argument('<phone>', 'the new mobile number', parsePhoneArgument)
    .description('replace the number of a user who lost their SIM')
    .action((account: string, phone: string, options: ReasonOptions) =>
      runChange(account, { type: 'resetPhone', phone }, options),
    );

  addChangeCommand('reset-email')
    .argument('<email>', 'the new email address', parseEmailArgument)
    .description('replace an email address that is mistyped or no longer works')
    .action((account: string, email: string, options: ReasonOptions) =>
      runChange(account, { type: 'resetEmail', email }, options),
    );

  addChangeCommand('release-phone')
    .description("free an account's recycled number for its new holder, and suspend that account")
    .action((account: string, options: ReasonOptions) => runChange(account, { type: 'releasePhone' }, options));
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
    .addOption(createAuditReasonOption().makeOptionMandatory())
    .addOption(createIdOption())
    .action((account: string, options: Required<CorrectionOptions>) =>
      runWithContext((context) => runCreditCommand(context, account, options)),
    );

  addChangeCommands(group, runWithContext);
}
