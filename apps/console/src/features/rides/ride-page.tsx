import { getBookingDetailsEndpoint, type BookingDetails } from '@campus-ride/domain/console/bookings';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { Button } from '@mantine/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../../api/use-api-query';
import type { PolledQuery } from '../../api/use-is-stale';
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
import { IncidentList } from '../incident-status/incident-list';
import { BookingActionDialog } from './booking-action-dialog';
import { BOOKING_ACTION_LABELS, listBookingActions, type SelectedAction } from './booking-actions';
import { describeBookingStatus, formatTrip } from './describe-booking';
import { MoneySection } from './money-section';
import { SmsSection } from './sms-section';
import { TripMap } from './trip-map';

function RideSections(details: BookingDetails): ReactElement {
  const { booking, routePolyline, carTrack, people, timeline, smsStatuses, incidents } = details;
  const quotedRoute = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const aside = (
    <>
      <MoneySection {...details} />
      <Section title="Timeline">
        <Timeline items={timeline} />
      </Section>
    </>
  );

  return (
    <RecordColumns aside={aside}>
      <TripMap campusId={booking.campusId} booking={booking} carTrack={carTrack} extraPoints={quotedRoute}>
        <MapLine path={quotedRoute} color="borderStrong" width={2} />
      </TripMap>
      {incidents.length > 0 && (
        <Section title="Incidents">
          <IncidentList incidents={incidents} />
        </Section>
      )}
      <Section title="People">
        <PeopleList people={people} />
      </Section>
      <SmsSection smsStatuses={smsStatuses} />
    </RecordColumns>
  );
}

function RideContent({ details, query }: { details: BookingDetails; query: PolledQuery }): ReactElement {
  const { booking, isShared } = details;
  const [selection, setSelection] = useState<SelectedAction | null>(null);
  const facts = [
    formatTimestamp(booking.pickupAt),
    `Ride ${booking.supportReference}`,
    formatRideOptions({ ...booking, isShared }),
  ];
  const buttons = listBookingActions(booking).map((action) => (
    <Button key={action} variant="default" onClick={() => setSelection({ action, booking })}>
      {BOOKING_ACTION_LABELS[action]}
    </Button>
  ));

  return (
    <Page
      title={formatTrip(booking)}
      badge={<StatusBadge {...describeBookingStatus(booking)} />}
      subtitle={facts.join(' · ')}
      actions={buttons.length > 0 && buttons}
    >
      <StaleNotice query={query} />
      <RideSections {...details} />
      {selection && <BookingActionDialog {...selection} onClose={() => setSelection(null)} />}
    </Page>
  );
}

export function RidePage(): ReactElement {
  const { id = '' } = useParams();
  const detailsQuery = useApiQuery(getBookingDetailsEndpoint, { params: { id } }, LIVE_QUERY_OPTIONS);

  return (
    <QueryState query={detailsQuery} isFullPage>
      {(details) => <RideContent details={details} query={detailsQuery} />}
    </QueryState>
  );
}
