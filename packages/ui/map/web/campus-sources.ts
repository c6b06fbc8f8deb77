import type { CampusMapData, MapRoad, Stop } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { Feature, Geometry, LineString } from 'geojson';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import { createBoundaryMask } from '../boundary-mask';
import type { CampusMapProps } from '../campus-map-props';

export function convertToLineString(path: readonly Coordinates[]): LineString {
  return { type: 'LineString', coordinates: path.map(({ lat, lng }) => [lng, lat]) };
}

function createFeature(geometry: Geometry, properties: Feature['properties'] = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function createAreaFeature(ring: string): Feature {
  return createFeature({ type: 'Polygon', coordinates: [convertToLineString(decodePolyline(ring)).coordinates] });
}

function createRoadFeature({ kind, name, polyline }: MapRoad): Feature {
  return createFeature(convertToLineString(decodePolyline(polyline)), { kind, name });
}

function createStopFeature({ name, category, lat, lng }: Stop): Feature {
  return createFeature({ type: 'Point', coordinates: [lng, lat] }, { name, category });
}

function createSource(features: Feature[]): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function createCampusSources(
  { boundary, stops }: CampusMapProps['campus'],
  mapData: CampusMapData,
): Record<string, GeoJSONSourceSpecification> {
  return {
    parks: createSource(mapData.parks.map(createAreaFeature)),
    water: createSource(mapData.water.map(createAreaFeature)),
    buildings: createSource(mapData.buildings.map(createAreaFeature)),
    roads: createSource(mapData.roads.map(createRoadFeature)),
    stops: createSource(stops.map(createStopFeature)),
    boundary: createSource([createFeature(boundary)]),
    mask: createSource([createFeature(createBoundaryMask(boundary))]),
  };
}
