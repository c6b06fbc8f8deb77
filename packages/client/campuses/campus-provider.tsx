import type { ReactElement, ReactNode } from 'react';
import { StartupScreen } from '../session/startup-screen';
import { useCampusQuery } from './queries';
import { CampusContext } from './use-campus';

/** Renders `children` once the campus has loaded. */
export function CampusProvider({ campusId, children }: { campusId: string; children: ReactNode }): ReactElement {
  const campusQuery = useCampusQuery(campusId);

  if (!campusQuery.data) return <StartupScreen query={campusQuery} />;
  return <CampusContext value={campusQuery.data}>{children}</CampusContext>;
}
