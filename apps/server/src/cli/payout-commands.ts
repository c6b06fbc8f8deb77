import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import type { PayoutRow } from '../database/tables/payouts.ts';
import { findCutoverTime, getDriverBalance } from '../features/earnings/driver-balance.ts';
import { settleDriverBalance } from '../features/money-management/money-operations.ts';
import { listDriverBalances } from '../features/payouts/list-driver-balances.ts';
import { listPayouts } from '../features/payouts/queries.ts';
import { sumWalletBalances } from '../features/reports/money-report.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable, formatTimestamp } from './format-table.ts';
import { resolveUserId } from './get-account.ts';
import { getCampusScope } from './get-campus-scope.ts';
import { type MoneyOptions, createAmountOption, createIdOption } from './money-options.ts';
import { parseReasonArgument, parseUserArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

const LISTED_PAYOUT_COUNT = 50;

interface ManualPayoutOptions extends MoneyOptions {
  note?: string;
}

async function printBalances({ database, clock }: CoreContext, campusSlug: string | undefined): Promise<void> {
  const now = clock.now();
  const scope = await getCampusScope(database, campusSlug);
  const drivers = await listDriverBalances(database, { ...scope, since: addMilliseconds(now, -WEEK_MS) });
  const rows = drivers.map((driver) => [
    driver.driverId,
    driver.name ?? 'account deleted',
    driver.tripCount,
    formatCedis(driver.balancePesewas),
    driver.phone && driver.network && `${MOBILE_MONEY_NAMES[driver.network]} ${formatPhoneNumber(driver.phone)}`,
    driver.usableAt && driver.usableAt > now ? formatTimestamp(driver.usableAt) : null,
    driver.lastPayout && `${formatCedis(driver.lastPayout.amountPesewas)} ${driver.lastPayout.status}`,
  ]);
  console.log(
    formatTable(['Driver id', 'Name', 'Trips in 7 days', 'Balance', 'Pays to', 'Waits until', 'Last payout'], rows),
  );

  const wallets = await sumWalletBalances(database, scope);
  console.log(`Riders hold ${formatCedis(wallets.balancePesewas)} in ${formatCount(wallets.walletCount, 'wallet')}.`);
  const cutoverAt = await findCutoverTime(database);
  if (cutoverAt) console.log(`Fares from before ${formatTimestamp(cutoverAt)} are owed by "driver export-statement".`);
}

async function printPayouts({ database }: CoreContext, campusSlug: string | undefined): Promise<void> {
  const scope = await getCampusScope(database, campusSlug);
  const { items } = await listPayouts(database, { ...scope, limit: LISTED_PAYOUT_COUNT });
  const rows = items.map((payout) => [
    payout.id,
    formatTimestamp(payout.createdAt),
    payout.refundDueId ? `refund ${payout.refundDueId}` : (payout.recipientName ?? payout.userId),
    formatCedis(payout.amountPesewas),
    payout.method,
    payout.status,
    payout.note,
  ]);
  console.log(formatTable(['Payout', 'Started', 'For', 'Amount', 'Method', 'Status', 'Note'], rows));
}

export function printTransfer({ id, amountPesewas, status }: PayoutRow): void {
  console.log(
    `Payout ${id} of ${formatCedis(amountPesewas)} is ${status}. The server sends it, and "payout list" shows the outcome.`,
  );
}

async function runSendCommand(
  context: CoreContext,
  driver: string,
  { id, amount, reason }: MoneyOptions & ReasonOptions,
): Promise<void> {
  const driverId = await resolveUserId(context.database, driver);
  printTransfer(
    await runInTransaction(context, (transaction) =>
      settleDriverBalance(
        transaction,
        { id, driverId, method: 'transfer', amountPesewas: amount },
        buildCliRequest({ reason }),
      ),
    ),
  );
}

async function runManualCommand(
  context: CoreContext,
  method: 'manualPayment' | 'manualReceipt',
  driver: string,
  { id, amount, note }: ManualPayoutOptions,
): Promise<void> {
  const driverId = await resolveUserId(context.database, driver);
  const payout = await runInTransaction(context, (transaction) =>
    settleDriverBalance(
      transaction,
      { id, driverId, method, amountPesewas: amount },
      buildCliRequest({ reason: note }),
    ),
  );
  const balancePesewas = await getDriverBalance(context.database, driverId);
  console.log(`Recorded ${formatCedis(payout.amountPesewas)}. The driver's balance is ${formatCedis(balancePesewas)}.`);
}

function addDriverCommand(group: Command, name: string): Command {
  return group
    .command(name)
    .argument('<driver>', 'sign-in email, mobile number or driver id', parseUserArgument)
    .addOption(createAmountOption('defaults to the whole balance'))
    .addOption(createIdOption());
}

export function addPayoutCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('balances')
    .description('list what each driver is owed; a negative balance is owed to the operator')
    .option('--campus <slug>', 'only this campus')
    .action((options: { campus?: string }) => runWithContext((context) => printBalances(context, options.campus)));

  group
    .command('list')
    .description(`list the latest ${LISTED_PAYOUT_COUNT} payouts`)
    .option('--campus <slug>', 'only this campus')
    .action((options: { campus?: string }) => runWithContext((context) => printPayouts(context, options.campus)));

  addDriverCommand(group, 'send')
    .description("transfer a balance to the driver's mobile money")
    .addOption(createAuditReasonOption())
    .action((driver: string, options: MoneyOptions & ReasonOptions) =>
      runWithContext((context) => runSendCommand(context, driver, options)),
    );

  addDriverCommand(group, 'record-paid')
    .description('record money that was paid to a driver by hand')
    .option('--note <text>', 'for example a receipt number', parseReasonArgument)
    .action((driver: string, options: ManualPayoutOptions) =>
      runWithContext((context) => runManualCommand(context, 'manualPayment', driver, options)),
    );

  addDriverCommand(group, 'record-received')
    .description('record money that a driver with a negative balance paid to the operator')
    .option('--note <text>', 'for example a receipt number', parseReasonArgument)
    .action((driver: string, options: ManualPayoutOptions) =>
      runWithContext((context) => runManualCommand(context, 'manualReceipt', driver, options)),
    );
}
