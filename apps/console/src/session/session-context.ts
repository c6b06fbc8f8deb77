import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { SignedInStaff } from '@campus-ride/domain/console/session';
import { createContext, use } from 'react';

interface Session {
  staff: SignedInStaff;
  campus: Campus;
  selectCampus: (campusId: string) => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider');
  return session;
}

export function useStaff(): SignedInStaff {
  return useSession().staff;
}

export function useIsAdmin(): boolean {
  return useStaff().role === 'admin';
}

/** The campus that the switcher has selected. */
export function useCampus(): Campus {
  return useSession().campus;
}
