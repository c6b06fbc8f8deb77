import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import type { StoredStop } from '../../database/tables/campuses.ts';
import type { ImportedStop } from '../campuses/directory/read-campus-directory.ts';
import { isSamePosition, matchStops } from '../campuses/match-stops.ts';

export interface StopChange {
  name: string;
  action: 'add' | 'update' | 'move' | 'remove';
  differences: string[];
  /** Staff added, changed or removed the stop after the last import. */
  isEdited: boolean;
}

function formatAliases(aliases: string[]): string {
  return aliases.join('; ') || 'none';
}

/** For example `['moved 1400 m', 'category other → academic']`. An undefined field keeps its stored value. */
export function listStopDifferences(
  storedStop: StoredStop | undefined,
  stop: Omit<ImportedStop, 'nameKey' | 'roadName'>,
): string[] {
  if (!storedStop?.isActive) return ['added'];

  const { name, category = storedStop.category } = stop;
  const storedAliases = formatAliases(storedStop.aliases);
  const aliases = formatAliases(stop.aliases ?? storedStop.aliases);
  return [
    name !== storedStop.name && `renamed from ${storedStop.name}`,
    !isSamePosition(storedStop, stop) && `moved ${Math.round(calculateDistanceMeters(storedStop, stop))} m`,
    category !== storedStop.category && `category ${storedStop.category} → ${category}`,
    aliases !== storedAliases && `aliases ${storedAliases} → ${aliases}`,
  ].filter((difference) => difference !== false);
}

function selectStopAction(storedStop: StoredStop | undefined, stop: ImportedStop): StopChange['action'] {
  if (!storedStop?.isActive) return 'add';
  return isSamePosition(storedStop, stop) ? 'update' : 'move';
}

export function listStopChanges(storedStops: StoredStop[], stops: ImportedStop[]): StopChange[] {
  const storedStopByNameKey = matchStops(storedStops, stops);
  const matchedStops = new Set(storedStopByNameKey.values());

  const savedStops = stops.map((stop): StopChange => {
    const storedStop = storedStopByNameKey.get(stop.nameKey);
    const differences = listStopDifferences(storedStop, stop);
    return {
      name: stop.name,
      action: selectStopAction(storedStop, stop),
      differences,
      isEdited: storedStop?.isEdited ?? false,
    };
  });
  const removedStops = storedStops
    .filter((stop) => stop.isActive && !matchedStops.has(stop))
    .map(({ name, isEdited }): StopChange => ({ name, action: 'remove', differences: ['removed'], isEdited }));
  return [...savedStops, ...removedStops].filter(({ differences }) => differences.length > 0);
}
