import type { IncidentStatus } from '@campus-ride/domain/console/incidents';
import { createContext, use } from 'react';

export const EMPTY_INCIDENT_STATUS: IncidentStatus = { urgentIncidents: [], unresolvedCountByCampusId: {} };

/** The shell polls the status once for all of its readers. */
export const IncidentStatusContext = createContext(EMPTY_INCIDENT_STATUS);

export function useIncidentStatus(): IncidentStatus {
  return use(IncidentStatusContext);
}
