import type { BandFares } from '@campus-ride/domain/campuses/schemas';
import { phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { serviceHoursRulesSchema } from '@campus-ride/domain/service-calendar/parse-service-hours';
import { pickupCapacitySchema } from '@campus-ride/domain/service-calendar/schemas';
import { createTextSchema } from '@campus-ride/domain/text/text-schema';
import { z } from 'zod';
import { readJsonFile } from '../../../input-files/read-json-file.ts';
import { onCallListSchema } from '../on-call-contacts.ts';

const MAX_CAMPUS_NAME_LENGTH = 100;
// A lower price was probably written in cedis.
const MIN_PRICE_PESEWAS = 100;
const MAX_PRICE_PESEWAS = 1_000_000;

const slugSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,59}$/, 'must be 1-60 lower-case letters, digits or hyphens');
const priceSchema = z
  .int('must be a whole number of pesewas')
  .min(MIN_PRICE_PESEWAS, `must be at least ${MIN_PRICE_PESEWAS} pesewas; write 8 cedis as 800`)
  .max(MAX_PRICE_PESEWAS);

const bandFaresSchema = z
  .object({ sharedSolo: priceSchema, sharedParty2to3: priceSchema, ownCar: priceSchema, discounted: priceSchema })
  .refine((fares) => fares.discounted <= fares.sharedSolo, {
    path: ['discounted'],
    error: 'must not exceed sharedSolo',
  })
  .transform((fares): BandFares => ({
    sharedSoloPesewas: fares.sharedSolo,
    sharedPartyPesewas: fares.sharedParty2to3,
    ownCarPesewas: fares.ownCar,
    discountedPesewas: fares.discounted,
  }));

const commissionPercentSchema = z
  .number()
  .min(0)
  .max(100)
  .multipleOf(0.01)
  .refine((percent) => percent === 0 || percent >= 1, 'must be 0 or at least 1; write 15% as 15');

/** Null restores a band's default, which is its `sharedSolo`. */
const passSeatEarningsSchema = z.strictObject({ short: priceSchema.nullish(), long: priceSchema.nullish() });

const passProductSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('bundle'),
    slug: slugSchema,
    rideCount: z.int().min(1).max(1000),
    pricePesewas: priceSchema,
  }),
  z.object({ kind: z.literal('pass'), slug: slugSchema, dayCount: z.int().min(1).max(366), pricePesewas: priceSchema }),
]);

const settingsSchema = z
  .object({
    slug: slugSchema,
    name: createTextSchema(MAX_CAMPUS_NAME_LENGTH),
    live: z.boolean(),
    serviceHours: serviceHoursRulesSchema.optional(),
    pickupCapacity: pickupCapacitySchema.nullable().optional(),
    shortMaxKm: z.number().min(0.001).max(100),
    maxDetourMin: z.number().min(0).max(120),
    advanceDiscountHours: z.number().min(0).max(336),
    operatorSmsNumber: phoneSchema,
    onCall: onCallListSchema.optional(),
    offCampus: z.object({ seatPricePesewas: priceSchema, minSeatCount: z.int().min(1).max(100) }),
    faresPesewas: z.object({ short: bandFaresSchema, long: bandFaresSchema }),
    commissionPercent: commissionPercentSchema.optional(),
    passSeatEarningsPesewas: passSeatEarningsSchema.optional(),
    passProducts: z
      .array(passProductSchema)
      .refine((products) => new Set(products.map(({ slug }) => slug)).size === products.length, 'has a duplicate slug'),
  })
  .transform(({ live, shortMaxKm, maxDetourMin, advanceDiscountHours, faresPesewas, ...otherSettings }) => ({
    ...otherSettings,
    isLive: live,
    shortMaxMeters: Math.round(shortMaxKm * 1000),
    maxDetourSeconds: Math.round(maxDetourMin * 60),
    advanceDiscountMinutes: Math.round(advanceDiscountHours * 60),
    fareTable: faresPesewas,
  }));

export type CampusSettings = z.infer<typeof settingsSchema>;

export function readSettingsFile(filePath: string): Promise<CampusSettings> {
  return readJsonFile(filePath, settingsSchema);
}
