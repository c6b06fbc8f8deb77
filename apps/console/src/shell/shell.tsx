import { getIncidentStatusEndpoint } from '@campus-ride/domain/console/incidents';
import { Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Outlet, useLocation } from 'react-router';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../api/use-api-query';
import { EMPTY_INCIDENT_STATUS, IncidentStatusContext } from '../features/incident-status/incident-status-context';
import { UrgentBanner } from '../features/incident-status/urgent-banner';
import { useCampus } from '../session/session-context';
import { ConnectionBanner } from './connection-banner';
import { Navigation } from './navigation';
import classes from './shell.module.css';
import { TopBar } from './top-bar';

// An SOS must sound in a tab that is not in front.
const STATUS_QUERY_OPTIONS = { ...LIVE_QUERY_OPTIONS, refetchIntervalInBackground: true };

export function Shell(): ReactElement {
  const campus = useCampus();
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();
  const statusQuery = useApiQuery(getIncidentStatusEndpoint, {}, STATUS_QUERY_OPTIONS);

  return (
    <IncidentStatusContext value={statusQuery.data ?? EMPTY_INCIDENT_STATUS}>
      <div className={classes.shell}>
        <a href="#page" className={classes.skipLink}>
          Skip to the page
        </a>
        <div className={classes.sidebar}>
          <Navigation />
        </div>
        <Drawer.Root opened={isMenuOpen} onClose={menu.close} size={280}>
          <Drawer.Overlay />
          <Drawer.Content aria-label="Menu" radius={0}>
            <Navigation onNavigate={menu.close} />
          </Drawer.Content>
        </Drawer.Root>
        <div className={classes.content}>
          <header>
            <TopBar onOpenMenu={menu.open} />
            {statusQuery.errorUpdatedAt > statusQuery.dataUpdatedAt && (
              <ConnectionBanner lastContactAtMs={statusQuery.dataUpdatedAt} />
            )}
            <UrgentBanner />
          </header>
          {/* The key resets the scroll position, and keeps one record's or campus's form state from reaching another. */}
          <main key={`${campus.id}${pathname}`} id="page" tabIndex={0} className={classes.page}>
            <Outlet />
          </main>
        </div>
      </div>
    </IncidentStatusContext>
  );
}
