import { listCampusBookingsEndpoint } from '@campus-ride/domain/console/bookings';
import { SegmentedControl, TextInput } from '@mantine/core';
import { Route } from 'lucide-react';
import type { ReactElement } from 'react';
import { requestApi } from '../../api/request-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { EmptyState } from '../../components/empty-state';
import { LoadMoreButton } from '../../components/load-more-button';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';
import { BookingTable } from './booking-table';

const { shape } = listCampusBookingsEndpoint.schema.querystring;
const stateSchema = shape.state.catch('ended');
const dateSchema = shape.date.catch(undefined);

const STATE_OPTIONS = [
  { value: 'ended', label: 'Past' },
  { value: 'open', label: 'Open' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'noDriver', label: 'No driver' },
];

const EMPTY_STATE = (
  <EmptyState icon={Route} title="No rides match" message="Choose another day or kind, or search for a person." />
);

export function RidesPage(): ReactElement {
  const params = { campusId: useCampus().id };
  const [state, setState] = useUrlFilter('state', stateSchema);
  const [date, setDate] = useUrlFilter('date', dateSchema);
  const bookingsQuery = usePagedQuery([listCampusBookingsEndpoint.url, params, state, date], (cursor) =>
    requestApi(listCampusBookingsEndpoint, { params, querystring: { state, date, cursor } }),
  );

  const filters = (
    <>
      <TextInput
        type="date"
        aria-label="Day"
        variant="filled"
        defaultValue={date}
        onChange={(event) => setDate(event.currentTarget.value)}
      />
      <SegmentedControl aria-label="Kind of ride" data={STATE_OPTIONS} value={state} onChange={setState} />
    </>
  );

  return (
    <Page title="Rides" actions={filters}>
      <Section>
        <QueryState query={bookingsQuery}>
          {(bookings) => <BookingTable bookings={bookings} emptyState={EMPTY_STATE} />}
        </QueryState>
        <LoadMoreButton query={bookingsQuery} />
      </Section>
    </Page>
  );
}
