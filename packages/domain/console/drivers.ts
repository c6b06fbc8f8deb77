import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { emailSchema } from '../credentials/schemas.ts';
import { driverDocumentsSchema } from '../drivers/documents.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { createTextSchema, nameSchema } from '../text/text-schema.ts';
import { enteredDateSchema } from '../time/date-schemas.ts';
import { campusParamsSchema, reasonBodySchema } from './common.ts';

const MAX_VEHICLE_TEXT_LENGTH = 40;
const MAX_PLATE_LENGTH = 16;
const MAX_FILE_NAME_LENGTH = 255;

export const MAX_SEAT_CAPACITY = 8;
export const DRIVER_RATE_DAY_COUNT = 30;
export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_DRIVERS_FILE_BYTES = 1_000_000;

export const driverDetailsSchema = z.object({
  name: nameSchema,
  vehicleModel: createTextSchema(MAX_VEHICLE_TEXT_LENGTH),
  vehicleColor: createTextSchema(MAX_VEHICLE_TEXT_LENGTH),
  /** The server applies `parsePlate` only to a plate that differs from the stored one. */
  plate: createTextSchema(MAX_PLATE_LENGTH).toUpperCase(),
  /** Omitting this or a date keeps its stored value. */
  seatCapacity: z.int().min(1).max(MAX_SEAT_CAPACITY).optional(),
  licenseExpiresOn: enteredDateSchema.nullish(),
  insuranceExpiresOn: enteredDateSchema.nullish(),
});
export type DriverDetails = z.infer<typeof driverDetailsSchema>;

export const newDriverSchema = driverDetailsSchema.extend({ email: emailSchema, phone: phoneSchema });
export type NewDriver = z.infer<typeof newDriverSchema>;

/** Over the last `DRIVER_RATE_DAY_COUNT` days. */
const driverCountsSchema = z.object({
  tripCount: z.int(),
  /** Excludes offers that the server withdrew. */
  offerCount: z.int(),
  acceptedOfferCount: z.int(),
  /** Null if there is no claim, because the rate is then 0 whatever the count. */
  cashFareCount: z.int().nullable(),
  unpaidCashClaimCount: z.int(),
});
export type DriverCounts = z.infer<typeof driverCountsSchema>;

const driverRecordSchema = z.object({
  id: idSchema,
  campusId: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** A `data:` URL. */
  photoUrl: z.string().nullable(),
  vehicleModel: z.string(),
  vehicleColor: z.string(),
  plate: z.string(),
  seatCapacity: z.int(),
  ...driverDocumentsSchema.shape,
  status: z.enum(['onDuty', 'offDuty', 'suspended', 'deleted']),
  averageRating: z.number().nullable(),
  ratingCount: z.int(),
  ...driverCountsSchema.shape,
  createdAt: timestampSchema,
});
export type DriverRecord = z.infer<typeof driverRecordSchema>;

const driverImportSchema = z.object({
  rows: z.array(
    newDriverSchema.extend({
      rowNumber: z.int(),
      action: z.enum(['add', 'update', 'none']),
      /** The fields that an update changes, for example `plate, seats`. */
      changeSummary: z.string(),
    }),
  ),
  /** Nothing is saved while there is a problem. Problems of one kind share a message. */
  problems: z.array(z.string()),
  /** Names the columns and values that are ignored. */
  warnings: z.array(z.string()),
});
export type DriverImport = z.infer<typeof driverImportSchema>;

const fileBodySchema = z.object({ contentBase64: z.base64() });
const driversFileBodySchema = fileBodySchema.extend({ fileName: createTextSchema(MAX_FILE_NAME_LENGTH) });

/** Ordered by name. */
export const listDriversEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/drivers',
  config: { access: 'dispatcher' },
  schema: { params: campusParamsSchema, response: { 200: z.array(driverRecordSchema) } },
} as const satisfies Endpoint;

export const getDriverRecordEndpoint = {
  method: 'GET',
  url: '/api/console/drivers/:id',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, response: { 200: driverRecordSchema } },
} as const satisfies Endpoint;

/** A repeat with the same details changes nothing. */
export const addDriverEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/drivers',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: newDriverSchema.extend(reasonBodySchema.shape),
    response: { 200: idParamsSchema },
  },
} as const satisfies Endpoint;

export const editDriverEndpoint = {
  method: 'PUT',
  url: '/api/console/drivers/:id',
  config: { access: 'admin' },
  schema: {
    params: idParamsSchema,
    body: driverDetailsSchema.extend(reasonBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const setDriverPhotoEndpoint = {
  method: 'PUT',
  url: '/api/console/drivers/:id/photo',
  config: { access: 'admin' },
  schema: {
    params: idParamsSchema,
    body: fileBodySchema.extend(reasonBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const removeDriverPhotoEndpoint = {
  method: 'POST',
  url: '/api/console/drivers/:id/photo/remove',
  config: { access: 'admin' },
  schema: { params: idParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const suspendDriverEndpoint = {
  method: 'POST',
  url: '/api/console/drivers/:id/suspend',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const reinstateDriverEndpoint = {
  method: 'POST',
  url: '/api/console/drivers/:id/reinstate',
  config: { access: 'admin' },
  schema: { params: idParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const previewDriverImportEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/driver-imports/preview',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, body: driversFileBodySchema, response: { 200: driverImportSchema } },
} as const satisfies Endpoint;

/** Saves every row, or none. */
export const importDriversEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/driver-imports',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: driversFileBodySchema.extend(reasonBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;
