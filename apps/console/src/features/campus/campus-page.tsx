import { getCampusConfigEndpoint } from '@campus-ride/domain/console/campus-settings';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useApiQuery } from '../../api/use-api-query';
import { Page } from '../../components/page';
import { PageTabs } from '../../components/page-tabs';
import { QueryState } from '../../components/query-state';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';
import { AnnouncementsTab } from './announcements-tab';
import { FaresTab } from './fares-tab';
import { GeneralTab } from './general-tab';
import { HoursTab } from './hours-tab';
import { RoadClosuresTab } from './road-closures-tab';
import { StopsTab } from './stops-tab';

const tabSchema = z.enum(['fares', 'hours', 'stops', 'road-closures', 'announcements', 'general']).catch('fares');

const TABS = {
  fares: { label: 'Fares', Content: FaresTab },
  hours: { label: 'Hours', Content: HoursTab },
  stops: { label: 'Stops', Content: StopsTab },
  'road-closures': { label: 'Road closures', Content: RoadClosuresTab },
  announcements: { label: 'Announcements', Content: AnnouncementsTab },
  general: { label: 'On call and sign-up', Content: GeneralTab },
};

export function CampusPage(): ReactElement {
  const [tab, setTab] = useUrlFilter('tab', tabSchema);
  // A form reads its initial values once, so it must not start from an earlier visit's data.
  const configQuery = useApiQuery(getCampusConfigEndpoint, { params: { campusId: useCampus().id } }, { gcTime: 0 });
  const { Content } = TABS[tab];

  return (
    <Page title="Campus" actions={<PageTabs tabs={TABS} value={tab} onChange={setTab} />}>
      <QueryState query={configQuery}>{(config) => <Content config={config} />}</QueryState>
    </Page>
  );
}
