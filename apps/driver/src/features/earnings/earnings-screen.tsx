import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import { PagedList } from '@campus-ride/client/query/paged-list';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { EarningsPeriod } from '@campus-ride/domain/earnings/schemas';
import { SegmentedControl } from '@campus-ride/ui/components/inputs/segmented-control';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { size, spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarningsSummary } from './earnings-summary';
import { useEarningsQuery, useEarningsTripsQuery } from './queries';
import { TripRow } from './trip-row';

const PERIOD_OPTIONS: { value: EarningsPeriod; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
];

export function EarningsScreen(): ReactElement {
  const [period, setPeriod] = useState<EarningsPeriod>('today');
  const earningsQuery = useEarningsQuery();
  const tripsQuery = useEarningsTripsQuery(period);
  const earnings = earningsQuery.data;

  if (!earnings) {
    return (
      <Screen title="Earnings">
        <QueryFallback query={earningsQuery} skeleton={<EarningsSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen title="Earnings" isScrollable={false}>
      <PagedList
        query={tripsQuery}
        onRefresh={() => Promise.all([earningsQuery.refetch(), tripsQuery.refetch()])}
        renderItem={(trip) => <TripRow trip={trip} today={earnings.today} />}
        header={
          <View style={styles.header}>
            <ConnectionBanner />
            <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
            <EarningsSummary earnings={earnings} period={period} />
          </View>
        }
        skeleton={<ListSkeleton accessibilityLabel="Loading trips" rowCount={3} />}
        emptyState={<NoTripsState period={period} />}
      />
    </Screen>
  );
}

function NoTripsState({ period }: { period: EarningsPeriod }): ReactElement {
  return (
    <EmptyState
      illustration="earnings"
      title={period === 'today' ? 'No trips yet today' : 'No trips yet this week'}
      message="Finished trips will show here."
      action={{ label: 'Start driving', onPress: () => router.navigate('/') }}
    />
  );
}

function EarningsSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading earnings">
      <Skeleton height={size.minTouchTarget} />
      <Skeleton height={size.driverButton} width="55%" />
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
});
