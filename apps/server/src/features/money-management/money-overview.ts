import type { DriverTotals, MoneyOverview } from '@campus-ride/domain/console/money';
import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import type { Database } from '../../database/schema.ts';
import { formatCsv } from '../../output-files/format-csv.ts';
import { getWeekStart } from '../earnings/queries.ts';
import { listDriverBalances } from '../payouts/list-driver-balances.ts';
import { sumWalletBalances } from '../reports/money-report.ts';

export async function getMoneyOverview(database: Database, campusId: string, now: Date): Promise<MoneyOverview> {
  const scope = { campusIds: [campusId] };
  const drivers = await listDriverBalances(database, { ...scope, since: getWeekStart(now, 0).toDate() });

  return {
    drivers: drivers.map((driver) => ({ ...driver, usableAt: driver.usableAt?.toISOString() ?? null })),
    wallets: await sumWalletBalances(database, scope),
  };
}

export function formatBalancesCsv(drivers: DriverTotals[]): string {
  const headers = [
    'name',
    'network',
    'phone',
    'week_rides',
    'week_fares_ghs',
    'week_cash_kept_ghs',
    'week_commission_ghs',
    'balance_ghs',
  ];
  const records = drivers.map((driver) => [
    driver.name,
    driver.network && MOBILE_MONEY_NAMES[driver.network],
    driver.phone && formatPhoneNumber(driver.phone),
    driver.tripCount,
    ...[driver.grossPesewas, driver.cashPesewas, driver.commissionPesewas, driver.balancePesewas].map(
      (amountPesewas) => amountPesewas / PESEWAS_PER_CEDI,
    ),
  ]);
  return formatCsv(headers, records);
}
