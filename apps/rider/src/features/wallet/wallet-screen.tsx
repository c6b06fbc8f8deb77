import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { PagedList } from '@campus-ride/client/query/paged-list';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Screen } from '@campus-ride/ui/layout/screen';
import { ScrollColumn, TwoColumnScreen } from '@campus-ride/ui/layout/two-column-screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivePasses } from '../passes/active-passes';
import { refreshMoneyQueries, useUnfinishedPaymentsQuery } from '../payments/queries';
import { UnfinishedPaymentRow } from '../payments/unfinished-payment-row';
import { useWalletTransactionsQuery } from '../payments/wallet-queries';
import { BalanceCard } from './balance-card';
import { TransactionRow } from './transaction-row';

export function WalletScreen(): ReactElement {
  const { isWide } = useLayout();
  const summary = (
    <>
      <ConnectionBanner detail="Your balance may have changed." />
      <BalanceCard />
      <ActivePasses />
    </>
  );

  if (isWide) {
    return <TwoColumnScreen title="Wallet" left={<ScrollColumn>{summary}</ScrollColumn>} right={<ActivityList />} />;
  }
  return (
    <Screen title="Wallet" isScrollable={false}>
      <ActivityList summary={summary} />
    </Screen>
  );
}

/** `summary` precedes the list and scrolls with it. */
function ActivityList({ summary }: { summary?: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const { hasMobileMoney } = useFeatures();
  const now = useServerTime(MINUTE_MS);
  const transactionsQuery = useWalletTransactionsQuery();
  const unfinishedPayments = useUnfinishedPaymentsQuery().data ?? [];
  const lastTransaction = transactionsQuery.data?.at(-1);

  const header = (
    <>
      <View style={styles.sections}>
        {summary}
        <SectionHeader title="Activity" />
      </View>
      {unfinishedPayments.map((payment) => (
        <UnfinishedPaymentRow key={payment.id} payment={payment} hasDivider />
      ))}
    </>
  );

  return (
    <PagedList
      query={transactionsQuery}
      header={header}
      renderItem={(item) => <TransactionRow transaction={item} now={now} hasDivider={item !== lastTransaction} />}
      skeleton={<ListSkeleton accessibilityLabel="Loading activity" rowCount={3} />}
      emptyState={
        unfinishedPayments.length > 0 ? (
          <View />
        ) : (
          <EmptyState
            illustration="wallet"
            title="No activity yet"
            message={
              hasMobileMoney
                ? 'Top up with mobile money and ride without counting change.'
                : 'For now, you pay your driver in cash at drop-off.'
            }
          />
        )
      }
      onRefresh={() => refreshMoneyQueries(queryClient)}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, marginBottom: spacing.xs },
});
