import {
  MAX_SEARCH_RESULT_COUNT,
  searchQuerySchema,
  searchRecordsEndpoint,
  type SearchResults,
} from '@campus-ride/domain/console/search';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { useApiQuery } from '../../api/use-api-query';
import { EmptyState } from '../../components/empty-state';
import { formatTimestamp } from '../../components/format-timestamp';
import { ListRow, RowList } from '../../components/list-row';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { AccountTable } from '../riders/account-table';
import { BookingTable } from '../rides/booking-table';

const EMPTY_STATE = (
  <EmptyState
    icon={SearchX}
    title="Nothing matches on your campuses"
    message="Try the start of a name, a whole phone number or email, a plate, or a reference like K7M-4QX."
  />
);

function ResultSections({ accounts, bookings, payments }: SearchResults): ReactElement {
  if (accounts.length + bookings.length + payments.length === 0) return EMPTY_STATE;
  const isTruncated = accounts.length === MAX_SEARCH_RESULT_COUNT;

  return (
    <>
      {accounts.length > 0 && (
        <Section
          title="People"
          description={
            isTruncated && `The first ${MAX_SEARCH_RESULT_COUNT}. Add another part of the name to see others.`
          }
        >
          <AccountTable
            accounts={accounts}
            getRowPath={({ id, plate }) => (plate ? `/drivers/${id}` : `/riders/${id}`)}
          />
        </Section>
      )}
      {payments.length > 0 && (
        <Section title="Payments">
          <RowList label="Payments">
            {payments.map(({ supportReference, userId, payerName, amountPesewas, createdAt }) => (
              <ListRow
                key={supportReference}
                title={`${supportReference} from ${payerName ?? 'a deleted account'}`}
                subtitle={formatTimestamp(createdAt)}
                path={`/riders/${userId}`}
                trailing={formatCedis(amountPesewas)}
              />
            ))}
          </RowList>
        </Section>
      )}
      {bookings.length > 0 && (
        <Section title="Latest rides">
          <BookingTable bookings={bookings} />
        </Section>
      )}
    </>
  );
}

export function SearchPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const query = searchQuerySchema.safeParse(searchParams.get('query')).data;
  const resultsQuery = useApiQuery(searchRecordsEndpoint, query ? { querystring: { query } } : null);

  return (
    <Page title="Search" subtitle={query && `Results for “${query}”`}>
      {query ? (
        <QueryState query={resultsQuery}>{(results) => <ResultSections {...results} />}</QueryState>
      ) : (
        EMPTY_STATE
      )}
    </Page>
  );
}
