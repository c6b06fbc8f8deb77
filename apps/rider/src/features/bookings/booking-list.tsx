import { PagedList } from '@campus-ride/client/query/paged-list';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import type { ReactElement } from 'react';
import { BookingCardSkeleton } from './booking-card';
import { PastBookingRow } from './past-booking-row';
import { useBookingsQuery } from './queries';
import { UpcomingBookingCard } from './upcoming-booking-card';

const ITEM_COMPONENTS = { upcoming: UpcomingBookingCard, past: PastBookingRow };

interface BookingListProps {
  list: keyof typeof ITEM_COMPONENTS;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function BookingList({ list, emptyState, header }: BookingListProps): ReactElement {
  const query = useBookingsQuery(list);
  const now = useServerTime(MINUTE_MS);
  const Item = ITEM_COMPONENTS[list];

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(booking) => <Item booking={booking} now={now} isFirst={booking === query.data?.[0]} />}
      skeleton={
        <SkeletonGroup accessibilityLabel="Loading rides">
          {!query.data && <BookingCardSkeleton hasMap />}
          {list === 'past' ? <SkeletonRows rowCount={4} /> : <BookingCardSkeleton hasMap={false} />}
        </SkeletonGroup>
      }
      emptyState={emptyState}
    />
  );
}
