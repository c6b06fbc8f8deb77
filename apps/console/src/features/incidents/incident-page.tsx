import { getIncidentRecordEndpoint, type IncidentRecord } from '@campus-ride/domain/console/incidents';
import { buildMapUrl } from '@campus-ride/domain/sos/describe-position';
import { Anchor, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { useServerTime } from '../../api/server-clock';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../../api/use-api-query';
import type { PolledQuery } from '../../api/use-is-stale';
import { formatAge } from '../../components/format-duration';
import { formatTimestamp } from '../../components/format-timestamp';
import { Page } from '../../components/page';
import { PeopleList } from '../../components/people-list';
import { QueryState } from '../../components/query-state';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { StaleNotice } from '../../components/stale-notice';
import { StatusBadge } from '../../components/status-badge';
import { Timeline } from '../../components/timeline';
import { MapLine } from '../../map/map-line';
import { IncidentMarker } from '../../map/markers';
import { describeIncidentStatus } from '../incident-status/describe-incident-status';
import { describeBookingStatus, formatTrip } from '../rides/describe-booking';
import { TripMap } from '../rides/trip-map';
import { IncidentActions } from './incident-actions';
import { MessageForm } from './message-form';

function IncidentSubtitle({ incident, lastPosition }: IncidentRecord): string {
  const now = useServerTime();
  const isActive = incident.isUrgent && incident.status !== 'resolved';
  const positionText = lastPosition
    ? `position ${formatAge(lastPosition.recordedAt, now)} old`
    : 'no position received';
  return [formatTimestamp(incident.createdAt), `incident ${incident.number}`, ...(isActive ? [positionText] : [])].join(
    ' · ',
  );
}

function IncidentFacts({ incident, booking, lastPosition }: IncidentRecord): ReactElement {
  return (
    <Stack gap={4}>
      <Text size="lg">{incident.summary}</Text>
      {lastPosition && (
        <Text c="dimmed">
          Last position:{' '}
          <Anchor href={buildMapUrl(lastPosition)} target="_blank" rel="noreferrer" underline="always">
            {lastPosition.description ?? 'Open in Google Maps'}
          </Anchor>
        </Text>
      )}
      {booking && (
        <Text c="dimmed">
          <Anchor component={Link} to={`/rides/${booking.id}`} underline="always">
            Ride {booking.supportReference}
          </Anchor>
          {` · ${formatTrip(booking)} · ${describeBookingStatus(booking).label}`}
        </Text>
      )}
    </Stack>
  );
}

function IncidentMap({
  incident,
  booking,
  carTrack,
  reporterTrack,
  lastPosition,
}: IncidentRecord): ReactElement | null {
  if (!booking && !lastPosition) return null;

  return (
    <TripMap campusId={incident.campusId} booking={booking} carTrack={carTrack} extraPoints={reporterTrack}>
      <MapLine path={reporterTrack} color="danger" />
      {lastPosition && incident.isUrgent && <IncidentMarker position={lastPosition} title="Last position" />}
    </TripMap>
  );
}

function IncidentContent({ record, query }: { record: IncidentRecord; query: PolledQuery }): ReactElement {
  const { incident, people, timeline, reporterName } = record;
  const badges = (
    <>
      <StatusBadge {...describeIncidentStatus(incident)} />
      {incident.isMarkedSafe && <StatusBadge label="Says they’re safe" tone="primary" />}
    </>
  );
  const aside = (
    <Section title="Timeline">
      <Timeline items={timeline} />
      <MessageForm incidentId={incident.id} reporterName={reporterName} />
    </Section>
  );

  return (
    <Page
      title={incident.title}
      badge={badges}
      subtitle={<IncidentSubtitle {...record} />}
      actions={<IncidentActions {...record} />}
    >
      <StaleNotice query={query} />
      <RecordColumns aside={aside}>
        <IncidentFacts {...record} />
        <IncidentMap {...record} />
        <Section title="People">
          <PeopleList people={people} />
        </Section>
      </RecordColumns>
    </Page>
  );
}

export function IncidentPage(): ReactElement {
  const { id = '' } = useParams();
  const recordQuery = useApiQuery(getIncidentRecordEndpoint, { params: { id } }, LIVE_QUERY_OPTIONS);

  return (
    <QueryState query={recordQuery} isFullPage>
      {(record) => <IncidentContent record={record} query={recordQuery} />}
    </QueryState>
  );
}
