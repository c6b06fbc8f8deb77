import type { IncidentSummary } from '@campus-ride/domain/console/records';
import type { Status } from '../../components/status-badge';

export function describeIncidentStatus({ status, isUrgent, handlerName }: IncidentSummary): Required<Status> {
  switch (status) {
    case 'open':
      return isUrgent ? { label: 'Not acknowledged', tone: 'danger' } : { label: 'New', tone: 'warning' };
    case 'acknowledged':
      return { label: handlerName ? `Open · ${handlerName} has it` : 'Open', tone: isUrgent ? 'danger' : 'neutral' };
    case 'resolved':
      return { label: 'Resolved', tone: 'primary' };
  }
}
