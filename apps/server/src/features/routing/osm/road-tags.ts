import type { MapRoad } from '@campus-ride/domain/campuses/schemas';
import type { OsmTags } from './osm-data.ts';

type RoadKind = MapRoad['kind'];

const MAJOR_HIGHWAY_PATTERN = /^(motorway|trunk|primary|secondary|tertiary)(_link)?$/;
const CLOSED_ACCESS_VALUES = new Set(['no', 'agricultural', 'forestry', 'emergency', 'military', 'psv', 'bus']);
const PASSABLE_BARRIERS = new Set([
  'no',
  'gate',
  'lift_gate',
  'entrance',
  'cattle_grid',
  'toll_booth',
  'border_control',
]);

/** OpenStreetMap's transport modes that include a car, most specific first. */
export const CAR_TRANSPORT_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];

export const SPEED_KMH_BY_ROAD_KIND: Record<RoadKind, number> = { major: 30, minor: 25, service: 15 };

/** Returns null for a way that is not a road for cars. */
export function findRoadKind({ highway = '', area }: OsmTags): RoadKind | null {
  if (area === 'yes') return null;
  if (MAJOR_HIGHWAY_PATTERN.test(highway)) return 'major';
  if (highway === 'residential' || highway === 'unclassified') return 'minor';
  if (highway === 'service' || highway === 'living_street') return 'service';
  return null;
}

function findCarAccess(tags: OsmTags): string | undefined {
  return CAR_TRANSPORT_MODES.map((mode) => tags[mode]).find(Boolean) ?? tags.access;
}

/** Campus cars hold permits, so `private`, `permit`, `destination`, `customers` and `delivery` are open. */
export function isClosedToCars(tags: OsmTags): boolean {
  const accessValues = findCarAccess(tags)?.split(';');
  return accessValues?.every((value) => CLOSED_ACCESS_VALUES.has(value.trim())) ?? false;
}

export function isBlockingBarrier(tags: OsmTags): boolean {
  if (!tags.barrier) return false;
  return findCarAccess(tags) ? isClosedToCars(tags) : !PASSABLE_BARRIERS.has(tags.barrier);
}

/** Relative to the order of the way's nodes. A reversible road has no direction that is always legal. */
export function getTravelDirection({ oneway, junction, highway }: OsmTags): 'both' | 'forward' | 'backward' | 'none' {
  if (oneway === 'yes' || oneway === 'true' || oneway === '1') return 'forward';
  if (oneway === '-1' || oneway === 'reverse') return 'backward';
  if (oneway === 'reversible') return 'none';
  if (oneway) return 'both';

  const isImpliedOneWay = junction === 'roundabout' || junction === 'circular' || highway === 'motorway';
  return isImpliedOneWay ? 'forward' : 'both';
}
