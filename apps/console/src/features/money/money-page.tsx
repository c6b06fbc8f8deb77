import { getMoneyOverviewEndpoint, type MoneyOverview } from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { LIVE_POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { Page } from '../../components/page';
import { PageTabs } from '../../components/page-tabs';
import { QueryState } from '../../components/query-state';
import { StatCard } from '../../components/stat-card';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';
import { DriverBalances } from './driver-balances';
import { sumDriverTotals } from './driver-totals';
import { LedgerAuditCard } from './ledger-audit-card';
import { PaymentList } from './payment-list';
import { PayoutHistory } from './payout-history';
import { RefundsDue } from './refunds-due';

const tabSchema = z.enum(['payouts', 'history', 'payments', 'refunds']).catch('payouts');
const TABS = {
  payouts: { label: 'Driver payouts' },
  history: { label: 'Payout history' },
  payments: { label: 'Payments' },
  refunds: { label: 'Refunds due' },
};

function MoneyFigures({ drivers, wallets }: MoneyOverview): ReactElement {
  const owedDrivers = drivers.filter(({ balancePesewas }) => balancePesewas > 0);

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      <StatCard
        label="Owed to drivers"
        value={formatCedis(sumDriverTotals(owedDrivers, 'balancePesewas'))}
        caption={formatCount(owedDrivers.length, 'driver')}
      />
      <StatCard
        label="Commission this week"
        value={formatCedis(sumDriverTotals(drivers, 'commissionPesewas'))}
        caption={`On ${formatCedis(sumDriverTotals(drivers, 'grossPesewas'))} since Monday`}
      />
      <StatCard
        label="Held in wallets"
        value={formatCedis(wallets.balancePesewas)}
        caption={formatCount(wallets.walletCount, 'rider')}
      />
      <LedgerAuditCard />
    </SimpleGrid>
  );
}

export function MoneyPage(): ReactElement {
  const [tab, setTab] = useUrlFilter('tab', tabSchema);
  const overviewQuery = useApiQuery(
    getMoneyOverviewEndpoint,
    { params: { campusId: useCampus().id } },
    {
      refetchInterval: ({ state }) =>
        state.data?.drivers.some(({ lastPayout }) => lastPayout?.status === 'pending') ? LIVE_POLL_INTERVAL_MS : false,
    },
  );

  return (
    <Page title="Money" actions={<PageTabs tabs={TABS} value={tab} onChange={setTab} />}>
      <QueryState query={overviewQuery}>
        {(overview) => (
          <>
            <MoneyFigures {...overview} />
            {tab === 'payouts' && <DriverBalances drivers={overview.drivers} />}
            {tab === 'history' && <PayoutHistory />}
            {tab === 'payments' && <PaymentList />}
            {tab === 'refunds' && <RefundsDue />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
