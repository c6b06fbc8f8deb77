import type { Boundary, CampusMapData, MapRoad } from '@campus-ride/domain/campuses/schemas';
import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { listNodeSequences, type OsmData, type OsmNode, type OsmTags } from '../../routing/osm/osm-data.ts';
import { findRoadKind } from '../../routing/osm/road-tags.ts';

/** About 1 km. An export can cover a whole city, and the apps download this map. */
const MAP_MARGIN_DEGREES = 0.01;

type TagFilter = Record<string, string[]>;

const PARK_TAGS: TagFilter = {
  leisure: ['park', 'garden', 'pitch', 'stadium', 'track', 'playground', 'golf_course', 'nature_reserve'],
  landuse: ['grass', 'forest', 'meadow', 'orchard', 'farmland', 'recreation_ground', 'village_green'],
  natural: ['wood', 'scrub', 'grassland'],
};

const WATER_TAGS: TagFilter = {
  natural: ['water', 'wetland'],
  landuse: ['reservoir', 'basin'],
  leisure: ['swimming_pool'],
  waterway: ['riverbank'],
};

export type MapLayers = Omit<CampusMapData, 'version'>;

interface Shape {
  tags: OsmTags;
  nodes: OsmNode[];
}

function matchesTags(tags: OsmTags, filter: TagFilter): boolean {
  return Object.entries(filter).some(([key, values]) => values.includes(tags[key] ?? ''));
}

/** Ways with their own tags, and the outer ways of multipolygons with the tags of their relation. */
function listShapes(osmData: OsmData): Shape[] {
  const outerWays = osmData.relations
    .filter((relation) => relation.tags.type === 'multipolygon')
    .flatMap(({ members, tags }) =>
      members
        .filter((member) => member.type === 'way' && member.role === 'outer')
        .flatMap((member) => osmData.ways.get(member.ref) ?? [])
        .map((way) => ({ ...way, tags })),
    );
  return [...osmData.ways.values(), ...outerWays].flatMap((way) =>
    listNodeSequences(osmData, way).map((nodes) => ({ tags: way.tags, nodes })),
  );
}

function selectShapesNearBoundary(shapes: Shape[], boundary: Boundary): Shape[] {
  const positions = boundary.coordinates.flat(2);
  const longitudes = positions.map(([lng]) => lng);
  const latitudes = positions.map(([, lat]) => lat);
  const west = Math.min(...longitudes) - MAP_MARGIN_DEGREES;
  const east = Math.max(...longitudes) + MAP_MARGIN_DEGREES;
  const south = Math.min(...latitudes) - MAP_MARGIN_DEGREES;
  const north = Math.max(...latitudes) + MAP_MARGIN_DEGREES;
  return shapes.filter(({ nodes }) =>
    nodes.some(({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north),
  );
}

function encodeShape({ nodes }: Shape): string {
  return encodePolyline(nodes.map(({ lat, lon }) => ({ lat, lng: lon })));
}

export function extractCampusMap(osmData: OsmData, boundary: Boundary): MapLayers {
  const shapes = selectShapesNearBoundary(listShapes(osmData), boundary);
  const rings = shapes.filter(({ nodes }) => nodes.length >= 4 && nodes[0] === nodes.at(-1));
  return {
    roads: shapes.flatMap((shape): MapRoad[] => {
      const kind = findRoadKind(shape.tags);
      return kind ? [{ kind, name: shape.tags.name ?? null, polyline: encodeShape(shape) }] : [];
    }),
    parks: rings.filter(({ tags }) => matchesTags(tags, PARK_TAGS)).map(encodeShape),
    water: rings.filter(({ tags }) => matchesTags(tags, WATER_TAGS)).map(encodeShape),
    buildings: rings.filter(({ tags }) => tags.building !== undefined && tags.building !== 'no').map(encodeShape),
  };
}
