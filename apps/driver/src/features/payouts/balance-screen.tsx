import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { PagedList } from '@campus-ride/client/query/paged-list';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { DriverBalance } from '@campus-ride/domain/payouts/schemas';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { BrandCard } from '@campus-ride/ui/components/containers/brand-card';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { SkeletonGroup, Skeleton, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { Screen } from '@campus-ride/ui/layout/screen';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { describeBalance } from './describe-balance';
import { PayoutNumberRow } from './payout-number-row';
import { PayoutRow } from './payout-row';
import { useBalanceQuery, usePayoutsQuery } from './queries';

const BALANCE_CARD_HEIGHT = 150;

export function BalanceScreen(): ReactElement {
  const balanceQuery = useBalanceQuery();
  const payoutsQuery = usePayoutsQuery();
  const now = useServerTime(MINUTE_MS);
  const balance = balanceQuery.data;

  if (!balance) {
    return (
      <Screen navigation="back" title="Balance">
        <QueryFallback query={balanceQuery} skeleton={<BalanceSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen navigation="back" title="Balance" isScrollable={false}>
      <PagedList
        query={payoutsQuery}
        onRefresh={() => Promise.all([balanceQuery.refetch(), payoutsQuery.refetch()])}
        renderItem={(payout) => <PayoutRow payout={payout} now={now} />}
        header={<BalanceHeader balance={balance} now={now} />}
        skeleton={<ListSkeleton accessibilityLabel="Loading payouts" rowCount={3} />}
        emptyState={
          <EmptyState
            illustration="wallet"
            title="No payouts yet"
            message="When the operator pays you, it shows here."
          />
        }
      />
    </Screen>
  );
}

function BalanceHeader({ balance, now }: { balance: DriverBalance; now: Date }): ReactElement {
  const { label, amount, explanation } = describeBalance(balance.balancePesewas);

  return (
    <View style={styles.header}>
      <ConnectionBanner />
      <BrandCard>
        <View style={styles.card}>
          <Text variant="caption" color="onBrandSurfaceSecondary">
            {label}
          </Text>
          <Text variant="display" color="onBrandSurface" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
          <Text variant="caption" color="onBrandSurfaceSecondary">
            {explanation}
          </Text>
        </View>
      </BrandCard>
      {balance.cutoverAt !== null && (
        <Text variant="caption" color="textSecondary">
          Trips before {convertToCampusTime(balance.cutoverAt).format('D MMM YYYY, h:mm a')} aren’t in this balance. The
          operator pays them separately.
        </Text>
      )}
      <PayoutNumberRow payoutNumber={balance.payoutNumber} now={now} />
      <SectionHeader title="Payouts" />
    </View>
  );
}

function BalanceSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading your balance">
      <Skeleton height={BALANCE_CARD_HEIGHT} borderRadius={radius.card} />
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  card: { gap: spacing.xs },
});
