import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { StoredStop } from '../../database/tables/campuses.ts';

// A spreadsheet saves only the digits that it displays.
const POSITION_TOLERANCE_METERS = 1;

interface StopIdentity extends Coordinates {
  nameKey: string;
}

export function createNameKey(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}\p{P}\s]/gu, '');
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return calculateDistanceMeters(first, second) <= POSITION_TOLERANCE_METERS;
}

/**
 * Returns the stored stop of each imported `nameKey` that has one. A new name at the coordinates of a name that was
 * removed is a rename. The stop keeps its id, so routines survive.
 */
export function matchStops(storedStops: StoredStop[], stops: StopIdentity[]): Map<string, StoredStop> {
  const importedNameKeys = new Set(stops.map(({ nameKey }) => nameKey));
  const keptStops = storedStops.filter(({ nameKey }) => importedNameKeys.has(nameKey));
  const storedStopByNameKey = new Map(keptStops.map((stop) => [stop.nameKey, stop]));

  for (const storedStop of storedStops.filter((stop) => stop.isActive && !importedNameKeys.has(stop.nameKey))) {
    const renamedStop = stops.find(
      (stop) => !storedStopByNameKey.has(stop.nameKey) && isSamePosition(stop, storedStop),
    );
    if (renamedStop) storedStopByNameKey.set(renamedStop.nameKey, storedStop);
  }
  return storedStopByNameKey;
}
