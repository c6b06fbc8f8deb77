import type { UrgentIncident } from '@campus-ride/domain/console/incidents';
import { Button, Text } from '@mantine/core';
import { Siren, VolumeOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useServerTime } from '../../api/server-clock';
import { formatAge } from '../../components/format-duration';
import { ShellBanner } from '../../components/shell-banner';
import { useStaff } from '../../session/session-context';
import { useIncidentStatus } from './incident-status-context';
import { useAcknowledgement } from './use-acknowledgement';
import { useAlarm } from './use-alarm';

function AlarmBanner({ incident, otherCount }: { incident: UrgentIncident; otherCount: number }): ReactElement {
  const { campuses } = useStaff();
  const navigate = useNavigate();
  const now = useServerTime();
  const { isBlocked } = useAlarm();
  const { acknowledgeIncident, isPending } = useAcknowledgement();
  const facts = [
    campuses.length > 1 && campuses.find(({ id }) => id === incident.campusId)?.name,
    incident.lastPosition?.description,
    `${formatAge(incident.createdAt, now)} ago`,
    incident.isMarkedSafe && 'now says they’re safe',
    'nobody has acknowledged',
    otherCount > 0 && `${otherCount} more waiting`,
  ];

  function acknowledgeAndOpen(): void {
    acknowledgeIncident(incident.id);
    void navigate(`/incidents/${incident.id}`);
  }

  const actions = (
    <>
      {/* Any click unblocks the sound, so this button needs no handler. */}
      {isBlocked && (
        <Button variant="subtle" color="danger" px="xs" leftSection={<VolumeOff size={16} />}>
          Unmute
        </Button>
      )}
      <Button color="danger" flex={{ base: 1, sm: 'none' }} loading={isPending} onClick={acknowledgeAndOpen}>
        Acknowledge and open
      </Button>
    </>
  );

  return (
    <ShellBanner icon={Siren} tone="danger" actions={actions}>
      <Text span inherit role="alert" fw={600}>
        {incident.title}
      </Text>
      {` · ${facts.filter(Boolean).join(' · ')}`}
    </ShellBanner>
  );
}

/** Shows the oldest unacknowledged urgent incident of any of the staff member's campuses. */
export function UrgentBanner(): ReactElement | null {
  const [incident, ...otherIncidents] = useIncidentStatus().urgentIncidents.filter(({ status }) => status === 'open');
  return incident ? <AlarmBanner incident={incident} otherCount={otherIncidents.length} /> : null;
}
