import { isDeepStrictEqual } from 'node:util';
import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import { coordinatesSchema } from '@campus-ride/domain/geometry/coordinates';
import { z } from 'zod';
import { InputFileError } from '../../../input-files/input-file.ts';
import { readJsonFile } from '../../../input-files/read-json-file.ts';

// A third number is an altitude.
const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lng, lat]): [number, number] => [lng, lat]);

const ringSchema = z
  .array(positionSchema)
  .min(4, 'a ring needs at least 4 positions')
  .refine((ring) => isDeepStrictEqual(ring[0], ring.at(-1)), 'a ring must end at its first position');

const ringsSchema = z.array(ringSchema).min(1);

const geometrySchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
    // A map editor saves its markers and lines in the same file.
    z.object({ type: z.enum(['Point', 'MultiPoint', 'LineString', 'MultiLineString']) }),
  ],
  'must be Polygon or MultiPolygon',
);

const featureSchema = z.object({ type: z.literal('Feature'), geometry: geometrySchema.nullable() });

const geoJsonSchema = z.discriminatedUnion(
  'type',
  [
    geometrySchema,
    featureSchema,
    z.object({ type: z.literal('GeometryCollection'), geometries: z.array(geometrySchema) }),
    z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema).min(1) }),
  ],
  'must be Polygon, MultiPolygon, GeometryCollection, Feature or FeatureCollection',
);

function listPolygons(geoJson: z.infer<typeof geoJsonSchema>): Boundary['coordinates'] {
  switch (geoJson.type) {
    case 'FeatureCollection':
      return geoJson.features.flatMap(listPolygons);
    case 'Feature':
      return geoJson.geometry ? listPolygons(geoJson.geometry) : [];
    case 'GeometryCollection':
      return geoJson.geometries.flatMap(listPolygons);
    case 'MultiPolygon':
      return geoJson.coordinates;
    case 'Polygon':
      return [geoJson.coordinates];
    default:
      return [];
  }
}

function describePolygonsProblem(polygons: Boundary['coordinates']): string | null {
  if (polygons.length === 0) return 'the file has no Polygon or MultiPolygon';

  const invalidPosition = polygons.flat(2).find(([lng, lat]) => !coordinatesSchema.safeParse({ lat, lng }).success);
  if (!invalidPosition) return null;
  return `position [${invalidPosition.join(', ')}] is not in degrees; export the boundary in WGS 84 (EPSG:4326)`;
}

export async function readBoundaryFile(filePath: string): Promise<Boundary> {
  const polygons = listPolygons(await readJsonFile(filePath, geoJsonSchema));
  const message = describePolygonsProblem(polygons);
  if (message) throw new InputFileError([{ filePath, message }]);
  return { type: 'MultiPolygon', coordinates: polygons };
}
