import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction, type TransactionContext } from '../database/run-in-transaction.ts';
import { findUserByEmail } from '../features/auth/queries.ts';
import { resetPhone } from '../features/profile/reset-phone.ts';
import { reinstateUser, suspendUser } from '../features/profile/suspend-user.ts';
import { parseEmailArgument, parsePhoneArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

type UserOperation = (transaction: TransactionContext, userId: string) => Promise<void>;

async function updateUser(context: CoreContext, email: string, operation: UserOperation): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user) throw new Error(`no account has the email ${email}`);
  await runInTransaction(context, (transaction) => operation(transaction, user.id));
}

export function addUserCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('suspend')
    .argument('<email>', 'sign-in email', parseEmailArgument)
    .description('sign an account out everywhere, cancel its rides before pickup and refuse its sign-in')
    .action(async (email: string) => {
      await runWithContext((context) => updateUser(context, email, suspendUser));
      console.log(`Suspended ${email}. "user reinstate" lifts the suspension.`);
    });

  group
    .command('reinstate')
    .argument('<email>', 'sign-in email', parseEmailArgument)
    .description('let a suspended account sign in again')
    .action(async (email: string) => {
      await runWithContext((context) => updateUser(context, email, reinstateUser));
      console.log(`Reinstated ${email}.`);
    });

  group
    .command('reset-phone')
    .argument('<email>', 'sign-in email', parseEmailArgument)
    .argument('<phone>', 'the new mobile number', parsePhoneArgument)
    .description('replace the number of a user who lost their SIM')
    .action(async (email: string, phone: string) => {
      const operation: UserOperation = (transaction, userId) => resetPhone(transaction, userId, phone);
      await runWithContext((context) => updateUser(context, email, operation));
      console.log(`${email} is signed out everywhere, and now signs in with ${formatPhoneNumber(phone)}.`);
    });
}
