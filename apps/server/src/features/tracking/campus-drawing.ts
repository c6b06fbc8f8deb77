import type { CampusMapData, MapRoad } from '@campus-ride/domain/campuses/schemas';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { formatPathData } from './map-geometry.ts';

function listRoadPolylines(roads: MapRoad[], kind: MapRoad['kind']): string[] {
  return roads.filter((road) => road.kind === kind).map((road) => road.polyline);
}

/** An SVG with one unstyled path per layer. A page references each with `<use>` and colours it for its theme. */
export function renderCampusDrawing({ roads, parks, water }: CampusMapData): string {
  const polylinesByLayerId = {
    parks,
    water,
    service: listRoadPolylines(roads, 'service'),
    minor: listRoadPolylines(roads, 'minor'),
    major: listRoadPolylines(roads, 'major'),
  };
  const paths = Object.entries(polylinesByLayerId).map(([layerId, polylines]) => {
    const pathData = polylines.map((polyline) => formatPathData(decodePolyline(polyline))).join('');
    return `<path id="${layerId}" vector-effect="non-scaling-stroke" d="${pathData}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg">${paths.join('')}</svg>`;
}
