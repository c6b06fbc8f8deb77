import { listIncidentQueueEndpoint } from '@campus-ride/domain/console/incidents';
import { SegmentedControl } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { requestApi } from '../../api/request-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { EmptyState } from '../../components/empty-state';
import { LoadMoreButton } from '../../components/load-more-button';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { StaleNotice } from '../../components/stale-notice';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';
import { IncidentList } from '../incident-status/incident-list';

const stateSchema = listIncidentQueueEndpoint.schema.querystring.shape.state.catch('unresolved');

const STATE_OPTIONS = [
  { value: 'unresolved', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
];

const WORDING_BY_STATE = {
  unresolved: {
    heading: 'Urgent first, then newest',
    title: 'Nothing is open',
    message: 'An SOS, a report or a dispute appears here as it arrives.',
  },
  resolved: {
    heading: 'Newest first',
    title: 'Nothing resolved yet',
    message: 'An incident moves here once someone resolves it.',
  },
};

export function IncidentsPage(): ReactElement {
  const params = { campusId: useCampus().id };
  const [state, setState] = useUrlFilter('state', stateSchema);
  const incidentsQuery = usePagedQuery(
    [listIncidentQueueEndpoint.url, params, state],
    (cursor) => requestApi(listIncidentQueueEndpoint, { params, querystring: { state, cursor } }),
    () => state === 'unresolved',
  );
  const { heading, ...emptyWording } = WORDING_BY_STATE[state];

  return (
    <Page
      title="Incidents"
      actions={<SegmentedControl aria-label="Status" data={STATE_OPTIONS} value={state} onChange={setState} />}
    >
      {state === 'unresolved' && incidentsQuery.data && <StaleNotice query={incidentsQuery} />}
      <QueryState query={incidentsQuery}>
        {(incidents) =>
          incidents.length === 0 ? (
            <EmptyState icon={ShieldCheck} {...emptyWording} />
          ) : (
            <Section title={heading}>
              <IncidentList incidents={incidents} />
            </Section>
          )
        }
      </QueryState>
      <LoadMoreButton query={incidentsQuery} />
    </Page>
  );
}
