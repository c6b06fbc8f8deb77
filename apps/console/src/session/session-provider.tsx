import { getStaffCampusEndpoint } from '@campus-ride/domain/console/campus-map';
import { getStaffSessionEndpoint, type SignedInStaff } from '@campus-ride/domain/console/session';
import { useLocalStorage } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useApiQuery } from '../api/use-api-query';
import { QueryState } from '../components/query-state';
import { SessionContext } from './session-context';

function CampusProvider({ staff, children }: { staff: SignedInStaff; children: ReactNode }): ReactElement {
  const [storedCampusId, selectCampus] = useLocalStorage({
    key: 'console.campusId',
    defaultValue: '',
    getInitialValueInEffect: false,
    // A switch in one tab must not change the campus under a form in another.
    sync: false,
  });
  const campusId = (staff.campuses.find(({ id }) => id === storedCampusId) ?? staff.campuses[0])?.id;
  if (!campusId) throw new Error(`staff member ${staff.id} has no campus`);
  const campusQuery = useApiQuery(getStaffCampusEndpoint, { params: { campusId } });

  return (
    <QueryState query={campusQuery} isFullPage>
      {(campus) => <SessionContext value={{ staff, campus, selectCampus }}>{children}</SessionContext>}
    </QueryState>
  );
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const sessionQuery = useApiQuery(getStaffSessionEndpoint, {});

  return (
    <QueryState query={sessionQuery} isFullPage>
      {(staff) => <CampusProvider staff={staff}>{children}</CampusProvider>}
    </QueryState>
  );
}
