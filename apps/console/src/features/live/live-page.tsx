import { getLiveStateEndpoint, type LiveState } from '@campus-ride/domain/console/live';
import { VisuallyHidden } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../../api/use-api-query';
import { useIsStale, type PolledQuery } from '../../api/use-is-stale';
import { usePageTitle } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { useCampus } from '../../session/session-context';
import { useIncidentStatus } from '../incident-status/incident-status-context';
import { BookingActionDialog } from '../rides/booking-action-dialog';
import type { SelectedAction } from '../rides/booking-actions';
import { AttentionSection } from './attention-section';
import { LiveLists } from './live-lists';
import { LiveMap } from './live-map';
import { LiveStatistics } from './live-statistics';
import classes from './live.module.css';

function LiveContent({ state, query }: { state: LiveState; query: PolledQuery }): ReactElement {
  const isStale = useIsStale(query);
  const campus = useCampus();
  const incidents = useIncidentStatus().urgentIncidents.filter(({ campusId }) => campusId === campus.id);
  // Held here rather than in a row, which a poll can remove while its dialog is open.
  const [selection, setSelection] = useState<SelectedAction | null>(null);

  return (
    <div className={classes.layout}>
      <VisuallyHidden component="h1">Live</VisuallyHidden>
      <div className={classes.panel}>
        <div className={classes.attention}>
          <AttentionSection state={state} incidents={incidents} query={query} onSelectAction={setSelection} />
        </div>
        <div className={classes.lists}>
          <LiveLists state={state} incidents={incidents} onSelectAction={setSelection} />
        </div>
      </div>
      <div className={classes.overview} data-stale={isStale || undefined}>
        <LiveStatistics {...state} />
        <LiveMap state={state} incidents={incidents} />
      </div>
      {selection && <BookingActionDialog {...selection} onClose={() => setSelection(null)} />}
    </div>
  );
}

export function LivePage(): ReactElement {
  usePageTitle('Live');
  const liveQuery = useApiQuery(getLiveStateEndpoint, { params: { campusId: useCampus().id } }, LIVE_QUERY_OPTIONS);

  return (
    <QueryState query={liveQuery} isFullPage>
      {(state) => <LiveContent state={state} query={liveQuery} />}
    </QueryState>
  );
}
