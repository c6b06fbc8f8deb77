import type { UrgentIncident } from '@campus-ride/domain/console/incidents';
import { listAttentionItems, type AttentionItem } from '@campus-ride/domain/console/list-attention-items';
import type { LiveState } from '@campus-ride/domain/console/live';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Button, Title } from '@mantine/core';
import { Check, Clock, Hourglass, MessageSquareX, Pause, Search, Siren, WifiOff, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useIsStale, type PolledQuery } from '../../api/use-is-stale';
import { formatDuration } from '../../components/format-duration';
import { ListRow, RowList } from '../../components/list-row';
import { StaleNotice } from '../../components/stale-notice';
import { ToneIcon } from '../../components/tone-icon';
import { describeIncidentStatus } from '../incident-status/describe-incident-status';
import {
  BOOKING_ACTION_LABELS,
  listBookingActions,
  type BookingAction,
  type SelectedAction,
} from '../rides/booking-actions';
import { formatTrip } from '../rides/describe-booking';

export interface LivePanelProps {
  state: LiveState;
  /** The campus's unresolved urgent incidents. */
  incidents: UrgentIncident[];
  onSelectAction: (selection: SelectedAction) => void;
}

interface ProblemPresentation {
  icon: LucideIcon;
  formatTitle: (duration: string) => string;
  action?: BookingAction;
}

const PRESENTATION_BY_KIND: Record<AttentionItem['kind'], ProblemPresentation> = {
  carOffline: { icon: WifiOff, formatTitle: (duration) => `Car last seen ${duration} ago`, action: 'rematch' },
  noDriver: { icon: Search, formatTitle: (duration) => `No driver yet, ${duration}`, action: 'offer' },
  driverStalled: { icon: Pause, formatTitle: () => 'Car isn’t getting closer', action: 'rematch' },
  latePickup: { icon: Clock, formatTitle: (duration) => `Rider has waited ${duration}`, action: 'rematch' },
  guestSmsFailed: { icon: MessageSquareX, formatTitle: () => 'Our text didn’t reach the guest', action: 'start' },
  riderAbsent: { icon: Hourglass, formatTitle: (duration) => `Driver has waited ${duration}`, action: 'start' },
};

function AttentionRow({
  item,
  onSelectAction,
}: Pick<LivePanelProps, 'onSelectAction'> & { item: AttentionItem }): ReactElement {
  const { kind, durationSeconds, booking } = item;
  const { icon, formatTitle, action } = PRESENTATION_BY_KIND[kind];
  const button = action && listBookingActions(booking).includes(action) && (
    <Button variant="default" onClick={() => onSelectAction({ action, booking })}>
      {BOOKING_ACTION_LABELS[action]}
    </Button>
  );

  return (
    <ListRow
      leading={<ToneIcon icon={icon} tone="warning" />}
      title={formatTitle(formatDuration(durationSeconds))}
      subtitle={`${getFirstName(booking.passengerName)} · ${formatTrip(booking)}`}
      path={`/rides/${booking.id}`}
      trailing={button}
    />
  );
}

export function AttentionSection({
  state,
  incidents,
  query,
  onSelectAction,
}: LivePanelProps & { query: PolledQuery }): ReactElement {
  const isStale = useIsStale(query);
  const items = listAttentionItems(state);

  return (
    <>
      <Title order={2}>Needs attention</Title>
      <StaleNotice query={query} />
      <RowList label="Needs attention">
        {incidents.map((incident) => (
          <ListRow
            key={incident.id}
            leading={<ToneIcon icon={Siren} tone="danger" />}
            title={incident.title}
            subtitle={describeIncidentStatus(incident).label}
            path={`/incidents/${incident.id}`}
          />
        ))}
        {items.map((item) => (
          <AttentionRow key={item.booking.id} item={item} onSelectAction={onSelectAction} />
        ))}
        {!isStale && incidents.length + items.length === 0 && (
          <ListRow
            leading={<ToneIcon icon={Check} tone="primary" />}
            title="All clear"
            subtitle="Slow searches and stuck cars show here."
          />
        )}
      </RowList>
    </>
  );
}
