import { PagedList } from '@campus-ride/client/query/paged-list';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Card } from '@campus-ride/ui/components/card';
import { ListSkeleton } from '@campus-ride/ui/components/list-skeleton';
import { Skeleton, SkeletonGroup } from '@campus-ride/ui/components/skeleton';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PastBookingRow } from './past-booking-row';
import { useBookingsQuery } from './queries';
import { UpcomingBookingCard } from './upcoming-booking-card';

const LIST_COMPONENTS = {
  upcoming: { Item: UpcomingBookingCard, LoadingState: UpcomingSkeleton },
  past: { Item: PastBookingRow, LoadingState: PastSkeleton },
};

interface BookingListProps {
  list: keyof typeof LIST_COMPONENTS;
  emptyState: ReactElement;
}

export function BookingList({ list, emptyState }: BookingListProps): ReactElement {
  const query = useBookingsQuery(list);
  const now = useServerTime(MINUTE_MS);
  const { Item, LoadingState } = LIST_COMPONENTS[list];

  return (
    <PagedList
      query={query}
      renderItem={(booking) => <Item booking={booking} now={now} isFirst={booking === query.data?.[0]} />}
      skeleton={<LoadingState />}
      emptyState={emptyState}
    />
  );
}

function UpcomingSkeleton(): ReactElement {
  const card = (
    <Card style={styles.skeletonCard}>
      <Skeleton width="55%" height={22} />
      <Skeleton width="40%" height={14} />
      <Skeleton height={1} />
      <Skeleton width="45%" height={16} />
      <Skeleton width="60%" height={16} />
    </Card>
  );
  return (
    <SkeletonGroup accessibilityLabel="Loading rides">
      {card}
      {card}
    </SkeletonGroup>
  );
}

function PastSkeleton(): ReactElement {
  return <ListSkeleton accessibilityLabel="Loading rides" rowCount={5} />;
}

const styles = StyleSheet.create({
  skeletonCard: { gap: spacing.lg },
});
