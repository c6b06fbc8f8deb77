import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { getCampusCalendarEndpoint } from '@campus-ride/domain/console/campus-calendar';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Button, Group, Skeleton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { ActionDialog } from '../../components/action-dialog';
import { ErrorAlert } from '../../components/error-alert';
import { FactList } from '../../components/fact-list';
import { formatNumber } from '../../components/format-numbers';
import { QueryState } from '../../components/query-state';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { MapLine } from '../../map/map-line';
import { WaypointMarker } from '../../map/markers';
import { useCampus } from '../../session/session-context';
import { AffectedBookings } from './affected-bookings';
import { CalendarList } from './calendar-list';
import { ClosureFields } from './closure-form';
import { PointPickerMap } from './point-picker-map';
import { useRoadClosureDraft, type RoadClosureDraft } from './use-road-closure-draft';

/** By the number of picked points. */
const INSTRUCTIONS = [
  'Pick one end of the stretch on the map',
  'Now pick the other end',
  'Routes and fares go around it while it’s closed',
];

function ClosureEffects({ previewQuery }: Pick<RoadClosureDraft, 'previewQuery'>): ReactElement {
  if (hasErrorCode(previewQuery.error, 'INVALID_REQUEST')) {
    return <ErrorAlert message="That stretch can’t be closed. Pick two points on a road, a little apart." />;
  }

  return (
    <QueryState query={previewQuery} loadingState={<Skeleton h={100} />}>
      {({ lengthMeters, roadNames, changedBandTripCount, cutOffStops, bookings }) => (
        <div role="status">
          <FactList
            facts={[
              {
                label: 'Stretch',
                value: `${formatNumber(lengthMeters)} m of ${roadNames.join(', ') || 'unnamed road'}`,
              },
              { label: 'Trips that change fare', value: changedBandTripCount },
              { label: 'Stops cut off', value: cutOffStops.map(({ name }) => name).join(', ') || 'None' },
              { label: 'Booked rides to cancel', value: bookings.length },
            ]}
          />
          <AffectedBookings bookings={bookings} />
        </div>
      )}
    </QueryState>
  );
}

function RoadClosureForm({ draft }: { draft: RoadClosureDraft }): ReactElement {
  const { form, points, previewQuery, saveClosure, resetDraft } = draft;
  const [isConfirming, dialog] = useDisclosure();

  function openConfirmation(): void {
    // Rides may have been booked since the preview, which routes every pair of stops and so is too costly to poll.
    void previewQuery.refetch();
    dialog.open();
  }

  return (
    <form noValidate onSubmit={form.onSubmit(openConfirmation)}>
      <Section title="Close a road" description={INSTRUCTIONS[points.length]}>
        <ClosureFields form={form} />
        {previewQuery.isEnabled && <ClosureEffects previewQuery={previewQuery} />}
        <Group justify="end" gap="xs">
          {points.length > 0 && (
            <Button variant="default" onClick={resetDraft}>
              Start again
            </Button>
          )}
          <Button
            type="submit"
            color="danger"
            disabled={points.length < 2 || (previewQuery.isEnabled && !previewQuery.data)}
          >
            Close road
          </Button>
        </Group>
      </Section>
      {isConfirming && (
        <ActionDialog
          title="Close this road?"
          description={`This cancels ${formatCount(previewQuery.data?.bookings.length ?? 0, 'booked ride')}. Other booked rides keep their fares.`}
          confirmLabel="Close road"
          successMessage="Added the road closure."
          isDestructive
          onConfirm={saveClosure}
          onClose={dialog.close}
        />
      )}
    </form>
  );
}

export function RoadClosuresTab(): ReactElement {
  const { data: calendar } = useApiQuery(getCampusCalendarEndpoint, { params: { campusId: useCampus().id } });
  const draft = useRoadClosureDraft();
  const preview = draft.previewQuery.data;

  return (
    <RecordColumns
      aside={
        <>
          <RoadClosureForm draft={draft} />
          <Section title="Closed now or later">
            <CalendarList kind="roadClosures" />
          </Section>
        </>
      }
    >
      <PointPickerMap label="Map of the road closures" onPick={draft.pickPoint}>
        {calendar?.roadClosures.map(({ id, path }) => (
          <MapLine key={id} path={path} color="danger" />
        ))}
        {preview && <MapLine path={preview.path} color="accent" />}
        {draft.points.map((point, index) => (
          <WaypointMarker key={index} position={point} title="End of the stretch" kind="unmatchedPickup" />
        ))}
      </PointPickerMap>
    </RecordColumns>
  );
}
