import type { MapRoad } from '@campus-ride/domain/campuses/schemas';
import type { OsmTags } from './osm-data.ts';

type RoadKind = MapRoad['kind'];

const MAJOR_HIGHWAY_PATTERN = /^(motorway|trunk|primary|secondary|tertiary)(_link)?$/;
const CLOSED_ACCESS_VALUES = new Set(['no', 'agricultural', 'forestry', 'emergency', 'military', 'psv', 'bus']);
const PASSABLE_BARRIERS = new Set([
  'no',
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'height_restrictor',
  'entrance',
  'cattle_grid',
  'toll_booth',
  'border_control',
]);
const PASSABLE_KERBS = new Set(['flush', 'lowered']);
/** A general `access` tag on these describes who may walk through. */
const PEDESTRIAN_BARRIERS = new Set(['bollard', 'turnstile', 'full-height_turnstile']);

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

/** Returns the value of the most specific key that is `keyPrefix` followed by a transport mode of cars. */
export function findCarTag(tags: OsmTags, keyPrefix = ''): string | undefined {
  return CAR_TRANSPORT_MODES.map((mode) => tags[keyPrefix + mode]).find(Boolean);
}

/** No access tag overrides these. */
function isImpassable({ locked, construction, smoothness, service }: OsmTags): boolean {
  return locked === 'yes' || construction === 'yes' || smoothness === 'impassable' || service === 'emergency_access';
}

/** Campus cars hold permits, so `private`, `permit`, `destination`, `customers` and `delivery` are open. */
export function isClosedToCars(tags: OsmTags): boolean {
  if (isImpassable(tags)) return true;
  const accessValues = (findCarTag(tags) ?? tags.access)?.split(';');
  return accessValues?.every((value) => CLOSED_ACCESS_VALUES.has(value.trim())) ?? false;
}

export function isBlockingBarrier(tags: OsmTags): boolean {
  const { barrier, access, kerb = '' } = tags;
  if (!barrier) return false;
  if (isClosedToCars(tags)) return true;
  if (findCarTag(tags)) return false;
  if (access) return PEDESTRIAN_BARRIERS.has(barrier);
  return barrier === 'kerb' ? !PASSABLE_KERBS.has(kerb) : !PASSABLE_BARRIERS.has(barrier);
}

/** Relative to the order of the way's nodes. A reversible road has no direction that is always legal. */
export function getTravelDirection(tags: OsmTags): 'both' | 'forward' | 'backward' | 'none' {
  const { junction, highway } = tags;
  const oneway = findCarTag(tags, 'oneway:') ?? tags.oneway;
  if (oneway === 'yes' || oneway === 'true' || oneway === '1') return 'forward';
  if (oneway === '-1' || oneway === 'reverse') return 'backward';
  if (oneway === 'reversible') return 'none';
  if (oneway) return 'both';

  const isImpliedOneWay = junction === 'roundabout' || junction === 'circular' || highway === 'motorway';
  return isImpliedOneWay ? 'forward' : 'both';
}
