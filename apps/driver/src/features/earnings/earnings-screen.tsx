import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { PagedList } from '@campus-ride/client/query/paged-list';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { EarningsPeriod } from '@campus-ride/domain/earnings/schemas';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { SegmentedControl } from '@campus-ride/ui/components/inputs/segmented-control';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { size, spacing } from '@campus-ride/ui/theme/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BalanceBanner } from '../payouts/balance-banner';
import { EarningsSummary } from './earnings-summary';
import { useEarningsQuery, useEarningsTripsQuery } from './queries';
import { TripRow } from './trip-row';
import { TripSheet } from './trip-sheet';
import { WeekStepper } from './week-stepper';

const RECENT_WEEK_LABELS = ['This week', 'Last week'];

function listPeriodOptions(weeksAgo: number): { value: EarningsPeriod; label: string }[] {
  return [
    { value: 'today', label: 'Today' },
    { value: 'week', label: RECENT_WEEK_LABELS[weeksAgo] ?? `${weeksAgo} weeks ago` },
  ];
}

export function EarningsScreen(): ReactElement {
  const [period, setPeriod] = useState<EarningsPeriod>('today');
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [openTripId, setOpenTripId] = useState<string | null>(null);
  const queryClient = useQueryClient();
  const now = useServerTime(MINUTE_MS);
  const earningsQuery = useEarningsQuery(weeksAgo);
  const tripsQuery = useEarningsTripsQuery(period, weeksAgo);
  const earnings = earningsQuery.data;
  const openTrip = tripsQuery.data?.find(({ id }) => id === openTripId);

  function changePeriod(nextPeriod: EarningsPeriod): void {
    setPeriod(nextPeriod);
    setWeeksAgo(0);
  }

  const periodControl = (
    <SegmentedControl options={listPeriodOptions(weeksAgo)} value={period} onChange={changePeriod} />
  );
  const weekStepper = period === 'week' && (
    <WeekStepper weeksAgo={weeksAgo} hasEarlierWeek={earnings?.hasEarlierTrips ?? false} onChange={setWeeksAgo} />
  );

  if (!earnings) {
    return (
      <Screen title="Earnings">
        <BalanceBanner />
        {periodControl}
        {weekStepper}
        <QueryFallback query={earningsQuery} skeleton={<EarningsSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen title="Earnings" isScrollable={false}>
      <PagedList
        query={tripsQuery}
        onRefresh={() => refreshQueries(queryClient, ['earnings'])}
        renderItem={(trip) => <TripRow trip={trip} now={now} onPress={() => setOpenTripId(trip.id)} />}
        header={
          <View style={styles.header}>
            <ConnectionBanner />
            <BalanceBanner />
            {periodControl}
            <EarningsSummary earnings={earnings} period={period} trailing={weekStepper} />
          </View>
        }
        skeleton={<ListSkeleton accessibilityLabel="Loading trips" rowCount={3} />}
        emptyState={<NoTripsState period={period} weeksAgo={weeksAgo} />}
      />
      {openTrip && <TripSheet trip={openTrip} now={now} onClose={() => setOpenTripId(null)} />}
    </Screen>
  );
}

function NoTripsState({ period, weeksAgo }: { period: EarningsPeriod; weeksAgo: number }): ReactElement {
  if (weeksAgo > 0) {
    return (
      <EmptyState illustration="earnings" title="No trips that week" message="Use the arrows to see another week." />
    );
  }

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
      <Skeleton height={size.driverButton} width="55%" />
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
});
