import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';

/** GeoJSON: polygons, each an outer ring followed by its holes, each ring a list of [lng, lat]. */
const boundarySchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
});
export type Boundary = z.infer<typeof boundarySchema>;

const bandFaresSchema = z.object({
  sharedSoloPesewas: z.int(),
  sharedPartyPesewas: z.int(),
  ownCarPesewas: z.int(),
  discountedPesewas: z.int(),
});
export type BandFares = z.infer<typeof bandFaresSchema>;

export const fareTableSchema = z.object({ short: bandFaresSchema, long: bandFaresSchema });
export type FareTable = z.infer<typeof fareTableSchema>;

export const fareBandSchema = fareTableSchema.keyof();
export type FareBand = z.infer<typeof fareBandSchema>;

export const stopCategorySchema = z.enum(['residence', 'academic', 'service', 'other']);
export type StopCategory = z.infer<typeof stopCategorySchema>;

const stopSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  /** Other names that people use for the stop. */
  aliases: z.array(z.string()).default([]),
  category: stopCategorySchema.catch('other'),
  /** The nearest named road, or null if none is close. */
  roadName: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const campusSummarySchema = z.object({ id: idSchema, name: z.string(), stopCount: z.int() });
export type CampusSummary = z.infer<typeof campusSummarySchema>;

export const campusSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Raised by each import, road closure, and edit of the fares or stops. */
  version: z.int(),
  isLive: z.boolean(),
  boundary: boundarySchema,
  fareTable: fareTableSchema,
  shortMaxMeters: z.int(),
  maxDetourSeconds: z.int(),
  advanceDiscountMinutes: z.int(),
  operatorSmsNumber: z.string(),
  offCampus: z.object({ seatPricePesewas: z.int(), minSeatCount: z.int() }),
  /** Active stops, ordered by name. */
  stops: z.array(stopSchema),
});
export type Campus = z.infer<typeof campusSchema>;

const mapRoadSchema = z.object({
  kind: z.enum(['major', 'minor', 'service']).catch('minor'),
  name: z.string().nullable(),
  polyline: z.string(),
});
export type MapRoad = z.infer<typeof mapRoadSchema>;

/** Each park, body of water and building is the encoded polyline of a closed ring. */
export const campusMapSchema = z.object({
  version: z.int(),
  roads: z.array(mapRoadSchema),
  parks: z.array(z.string()),
  water: z.array(z.string()),
  buildings: z.array(z.string()),
});
export type CampusMapData = z.infer<typeof campusMapSchema>;
