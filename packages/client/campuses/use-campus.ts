import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { createContext, use } from 'react';

export const CampusContext = createContext<Campus | null>(null);

/** The user's campus, with its stops, fares and boundary. */
export function useCampus(): Campus {
  const campus = use(CampusContext);
  if (!campus) throw new Error('useCampus must be called inside CampusProvider');
  return campus;
}
