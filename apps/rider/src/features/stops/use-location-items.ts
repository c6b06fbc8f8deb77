import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { sortByDistance } from '@campus-ride/domain/geometry/sort-by-distance';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { useBookingsQuery } from '../bookings/queries';
import { usePinsQuery } from '../pins/queries';
import { createPinOption, createStopOption, type LocationOption } from './location-options';
import { searchNames } from './search-names';

const MAX_RECENT_COUNT = 3;

export type LocationItem =
  | { type: 'header'; key: string; title: string }
  | { type: 'option'; key: string; option: LocationOption; ranges?: number[] };

interface LocationItemOptions {
  field: WaypointKind;
  query: string;
  position: Coordinates | null;
  arePinsEnabled: boolean;
}

function createSection(title: string, options: LocationOption[]): LocationItem[] {
  const items = options.map((option): LocationItem => ({ type: 'option', key: `${title}:${option.id}`, option }));
  return items.length === 0 ? [] : [{ type: 'header', key: title, title }, ...items];
}

function listSearchResults(options: LocationOption[], query: string, recentOptions: LocationOption[]): LocationItem[] {
  const matches = searchNames(options, query);
  const recentMatches = matches.filter(({ item }) => recentOptions.includes(item));
  const otherMatches = matches.filter(({ item }) => !recentOptions.includes(item));
  return [...recentMatches, ...otherMatches].map(({ item, alias, ranges }) => ({
    type: 'option',
    key: item.id,
    option: alias === undefined ? item : { ...item, description: `Also called ${alias}` },
    ranges,
  }));
}

/** The search results, or without a query the recent locations, the rider's pins and every stop. */
export function useLocationItems({ field, query, position, arePinsEnabled }: LocationItemOptions): LocationItem[] {
  const campus = useCampus();
  const { data: pins = [] } = usePinsQuery();
  const { data: pastBookings = [] } = useBookingsQuery('past');

  const isSortedByDistance = field === 'pickup' && position !== null;
  const stopOptions = (isSortedByDistance ? sortByDistance(campus.stops, position) : campus.stops).map(
    createStopOption,
  );
  const pinOptions = arePinsEnabled ? pins.filter(({ campusId }) => campusId === campus.id).map(createPinOption) : [];
  const options = [...pinOptions, ...stopOptions];

  const pastOptions = pastBookings.flatMap(
    (booking) => options.find(({ location }) => isSameLocation(location, booking[field])) ?? [],
  );
  const recentOptions = [...new Set(pastOptions)].slice(0, MAX_RECENT_COUNT);

  if (query) return listSearchResults(options, query, recentOptions);
  return [
    ...createSection('Recent', recentOptions),
    ...createSection('Your pins', pinOptions),
    ...createSection(isSortedByDistance ? 'Stops near you' : 'All stops', stopOptions),
  ];
}
