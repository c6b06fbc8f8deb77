import type { IncidentSummary } from '@campus-ride/domain/console/records';
import { Text } from '@mantine/core';
import { MessageSquareWarning, Siren } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatTimestamp } from '../../components/format-timestamp';
import { ListRow, RowList } from '../../components/list-row';
import { StatusBadge } from '../../components/status-badge';
import { ToneIcon } from '../../components/tone-icon';
import { useIsPhone } from '../../components/use-is-phone';
import { describeIncidentStatus } from './describe-incident-status';

function IncidentRow({ incident }: { incident: IncidentSummary }): ReactElement {
  const isPhone = useIsPhone();
  const status = describeIncidentStatus(incident);
  const statusAndTime = (
    <>
      <StatusBadge {...status} />
      <Text span c="dimmed" ml="xs">
        {formatTimestamp(incident.createdAt)}
      </Text>
    </>
  );
  const subtitle = (
    <>
      <Text span lineClamp={2}>
        {incident.summary}
      </Text>
      {isPhone && statusAndTime}
    </>
  );

  return (
    <ListRow
      leading={<ToneIcon icon={incident.isUrgent ? Siren : MessageSquareWarning} tone={status.tone} />}
      title={incident.title}
      subtitle={subtitle}
      path={`/incidents/${incident.id}`}
      trailing={!isPhone && statusAndTime}
    />
  );
}

export function IncidentList({ incidents }: { incidents: IncidentSummary[] }): ReactElement {
  return (
    <RowList label="Incidents">
      {incidents.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
    </RowList>
  );
}
