import { listRidersEndpoint } from '@campus-ride/domain/console/riders';
import { SegmentedControl } from '@mantine/core';
import { Users } from 'lucide-react';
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
import { AccountTable } from './account-table';

const stateSchema = listRidersEndpoint.schema.querystring.shape.state.catch('all');

const STATE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'suspended', label: 'Suspended' },
];

const EMPTY_STATES = {
  all: (
    <EmptyState
      icon={Users}
      title="No riders yet"
      message="People appear here once they choose this campus in the app."
    />
  ),
  suspended: (
    <EmptyState icon={Users} title="Nobody is suspended" message="An admin can suspend an account from its page." />
  ),
};

export function RidersPage(): ReactElement {
  const params = { campusId: useCampus().id };
  const [state, setState] = useUrlFilter('state', stateSchema);
  const ridersQuery = usePagedQuery([listRidersEndpoint.url, params, state], (cursor) =>
    requestApi(listRidersEndpoint, { params, querystring: { state, cursor } }),
  );

  return (
    <Page
      title="Riders"
      subtitle="Newest first. To find someone, use the search above."
      actions={<SegmentedControl aria-label="Status" data={STATE_OPTIONS} value={state} onChange={setState} />}
    >
      <Section>
        <QueryState query={ridersQuery}>
          {(accounts) => (
            <AccountTable
              accounts={accounts}
              getRowPath={({ id }) => `/riders/${id}`}
              emptyState={EMPTY_STATES[state]}
            />
          )}
        </QueryState>
        <LoadMoreButton query={ridersQuery} />
      </Section>
    </Page>
  );
}
