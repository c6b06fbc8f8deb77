import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import { MAX_ROAD_DISTANCE_METERS } from '@campus-ride/domain/campuses/trip-location';
import type { FileProblem } from '../../../input-files/input-file.ts';
import type { Router } from '../../routing/router.ts';
import type { StopRow } from './read-stops-file.ts';

// The third decimal place of a degree is about 110 m.
const MAX_ROUNDED_DECIMAL_COUNT = 3;

/** A part is null if its file is invalid. The checks that need it are then skipped. */
interface CampusGeometry {
  boundary: Boundary | null;
  router: Router | null;
}

function describePositionProblem(stop: StopRow, { boundary, router }: CampusGeometry): string | null {
  const subject = `stop "${stop.name}" (lat ${stop.lat}, lng ${stop.lng})`;
  if (boundary && !isOnCampus(boundary, stop)) {
    if (isOnCampus(boundary, { lat: stop.lng, lng: stop.lat })) return `${subject} has latitude and longitude swapped`;
    const hasWrongSign = isOnCampus(boundary, { lat: stop.lat, lng: -stop.lng });
    return `${subject} is outside the campus boundary${hasWrongSign ? `; lng ${-stop.lng} would be inside` : ''}`;
  }

  const roadDistanceMeters = router?.snapToRoad(stop).snapDistanceMeters ?? 0;
  if (roadDistanceMeters > MAX_ROAD_DISTANCE_METERS) {
    return `${subject} is too far from a road: ${Math.ceil(roadDistanceMeters)} m, and the limit is ${MAX_ROAD_DISTANCE_METERS} m`;
  }
  return null;
}

function describeDuplicateName(stop: StopRow, stops: StopRow[]): string | null {
  const firstStop = stops.find(({ nameKey }) => nameKey === stop.nameKey) ?? stop;
  return firstStop === stop ? null : `duplicate stop name "${stop.name}", first used in row ${firstStop.rowNumber}`;
}

/** A spreadsheet saves only the digits that it displays. Two names for one precise position are allowed. */
function describeRoundedPosition(stop: StopRow, stops: StopRow[]): string | null {
  const isRounded = [stop.lat, stop.lng].every(
    (degrees) => Number(degrees.toFixed(MAX_ROUNDED_DECIMAL_COUNT)) === degrees,
  );
  const firstStop = stops.find(({ lat, lng }) => lat === stop.lat && lng === stop.lng) ?? stop;
  if (!isRounded || firstStop === stop) return null;
  return `stop "${stop.name}" is rounded to the same position as row ${firstStop.rowNumber}; save 6 decimal places`;
}

export function listStopProblems(filePath: string, stops: StopRow[], geometry: CampusGeometry): FileProblem[] {
  return stops.flatMap((stop) =>
    [
      describeDuplicateName(stop, stops),
      describeRoundedPosition(stop, stops) ?? describePositionProblem(stop, geometry),
    ]
      .filter((message) => message !== null)
      .map((message) => ({ filePath, rowNumber: stop.rowNumber, message })),
  );
}
