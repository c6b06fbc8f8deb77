import type { TimedPositionView } from '@campus-ride/domain/console/records';
import { calculateBearingDegrees } from '@campus-ride/domain/geometry/coordinates';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import type { ReactElement } from 'react';
import { MapLine } from './map-line';
import { CarMarker } from './markers';

/** Draws `track` with the car at its last position. */
export function CarTrack({ track }: { track: TimedPositionView[] }): ReactElement | null {
  const position = track.at(-1);
  if (!position) return null;

  const previousPosition = track.findLast(({ lat, lng }) => lat !== position.lat || lng !== position.lng);
  const headingDegrees = previousPosition ? calculateBearingDegrees(previousPosition, position) : 0;
  return (
    <>
      <MapLine path={track} />
      <CarMarker
        position={position}
        headingDegrees={headingDegrees}
        title={`The car at ${formatTime(position.recordedAt)}`}
      />
    </>
  );
}
