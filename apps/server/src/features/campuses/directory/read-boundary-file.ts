import { isDeepStrictEqual } from 'node:util';
import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import { coordinatesSchema } from '@campus-ride/domain/geometry/coordinates';
import { z } from 'zod';
import { readJsonFile } from '../../../input-files/read-json-file.ts';

// A third number is an altitude.
const positionSchema = z
  .tuple([coordinatesSchema.shape.lng, coordinatesSchema.shape.lat], z.number())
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
  ],
  'must be Polygon or MultiPolygon',
);

const featureSchema = z.object({ type: z.literal('Feature'), geometry: geometrySchema });

const geoJsonSchema = z.discriminatedUnion(
  'type',
  [
    geometrySchema,
    featureSchema,
    z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema).min(1) }),
  ],
  'must be Polygon, MultiPolygon, Feature or FeatureCollection',
);

function listPolygons(geoJson: z.infer<typeof geoJsonSchema>): Boundary['coordinates'] {
  switch (geoJson.type) {
    case 'FeatureCollection':
      return geoJson.features.flatMap(listPolygons);
    case 'Feature':
      return listPolygons(geoJson.geometry);
    case 'MultiPolygon':
      return geoJson.coordinates;
    case 'Polygon':
      return [geoJson.coordinates];
  }
}

export async function readBoundaryFile(filePath: string): Promise<Boundary> {
  return { type: 'MultiPolygon', coordinates: listPolygons(await readJsonFile(filePath, geoJsonSchema)) };
}
