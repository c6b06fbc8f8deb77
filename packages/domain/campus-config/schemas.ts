import { z } from 'zod';
import { stopCategorySchema } from '../campuses/schemas.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { pickupCapacitySchema, serviceCalendarSchema } from '../service-calendar/schemas.ts';
import { createTextSchema, nameSchema } from '../text/text-schema.ts';

const MAX_NAME_LENGTH = 100;
const MAX_PASS_PRODUCT_COUNT = 100;
const MAX_EMAIL_DOMAIN_COUNT = 20;
const MAX_EMAIL_DOMAIN_LENGTH = 253;

// A lower price was probably written in cedis.
export const MIN_PRICE_PESEWAS = 100;
export const MAX_PRICE_PESEWAS = 1_000_000;
export const MAX_ON_CALL_COUNT = 10;
export const MAX_ALIAS_COUNT = 10;

const slugSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,59}$/, 'must be 1-60 lower-case letters, digits or hyphens');

export const priceSchema = z
  .int('must be a whole number of pesewas')
  .min(MIN_PRICE_PESEWAS, `must be at least ${MIN_PRICE_PESEWAS} pesewas; write 8 cedis as 800`)
  .max(MAX_PRICE_PESEWAS);

const bandFaresSchema = z
  .object({ sharedSolo: priceSchema, sharedParty2to3: priceSchema, ownCar: priceSchema, discounted: priceSchema })
  .refine((fares) => fares.discounted <= fares.sharedSolo, {
    path: ['discounted'],
    error: 'must not exceed sharedSolo',
  });
export type ConfigFares = z.infer<typeof bandFaresSchema>;

const commissionPercentSchema = z
  .number()
  .min(0)
  .max(100)
  .multipleOf(0.01)
  .refine((percent) => percent === 0 || percent >= 1, 'must be 0 or at least 1; write 15% as 15');

export const passRideCountSchema = z.int().min(1).max(1000);
export const passDayCountSchema = z.int().min(1).max(366);

const passProductSchema = z.discriminatedUnion('kind', [
  z.object({ slug: slugSchema, kind: z.literal('bundle'), rideCount: passRideCountSchema, pricePesewas: priceSchema }),
  z.object({ slug: slugSchema, kind: z.literal('pass'), dayCount: passDayCountSchema, pricePesewas: priceSchema }),
]);
export type ConfigPassProduct = z.infer<typeof passProductSchema>;

export const onCallListSchema = z
  .array(z.object({ name: nameSchema, phone: phoneSchema }))
  .max(MAX_ON_CALL_COUNT)
  .refine((contacts) => new Set(contacts.map(({ phone }) => phone)).size === contacts.length, 'has a duplicate phone');
export type OnCallContact = z.infer<typeof onCallListSchema>[number];

const emailDomainSchema = z
  .string()
  .max(MAX_EMAIL_DOMAIN_LENGTH, { abort: true })
  .overwrite((text) =>
    text
      .trim()
      .toLowerCase()
      .replace(/^\*?[@.]/, ''),
  )
  .regex(z.regexes.domain, 'must be a domain such as st.ug.edu.gh');

/** A campus's settings, under their keys in campus.json. */
export const campusConfigSchema = z.object({
  slug: slugSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  live: z.boolean(),
  serviceHours: serviceCalendarSchema.shape.serviceHours,
  pickupCapacity: pickupCapacitySchema.nullable(),
  shortMaxKm: z.number().min(0.001).max(100),
  maxDetourMin: z.number().min(0).max(120),
  advanceDiscountHours: z.number().min(0).max(336),
  operatorSmsNumber: phoneSchema,
  onCall: onCallListSchema,
  /** Each also allows its subdomains. An empty list allows any address. */
  allowedEmailDomains: z.array(emailDomainSchema).max(MAX_EMAIL_DOMAIN_COUNT),
  offCampus: z.object({ seatPricePesewas: priceSchema, minSeatCount: z.int().min(1).max(100) }),
  faresPesewas: z.object({ short: bandFaresSchema, long: bandFaresSchema }),
  commissionPercent: commissionPercentSchema,
  /** Null restores a band's default, which is its `sharedSolo`. */
  passSeatEarningsPesewas: z.strictObject({ short: priceSchema.nullish(), long: priceSchema.nullish() }),
  passProducts: z
    .array(passProductSchema)
    .max(MAX_PASS_PRODUCT_COUNT)
    .refine((products) => new Set(products.map(({ slug }) => slug)).size === products.length, 'has a duplicate slug'),
});
export type CampusConfig = z.infer<typeof campusConfigSchema>;

/** An omitted setting keeps its stored value. */
export const configEditSchema = campusConfigSchema.omit({ slug: true }).partial();
export type ConfigEdit = z.infer<typeof configEditSchema>;

const ALIAS_SEPARATOR_PATTERN = /[,;|\n]/;

/** Splits `UGBS; Business School` at commas, semicolons, bars and line breaks. */
export function splitAliases(text: string): string[] {
  return [...new Set(text.split(ALIAS_SEPARATOR_PATTERN).map((alias) => alias.trim()))].filter(Boolean);
}

const aliasSchema = createTextSchema(MAX_NAME_LENGTH).refine(
  (alias) => !ALIAS_SEPARATOR_PATTERN.test(alias),
  'must not contain a comma, semicolon or bar',
);

export const stopDetailsSchema = coordinatesSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH),
  category: stopCategorySchema,
  aliases: z.array(aliasSchema).max(MAX_ALIAS_COUNT),
});
export type StopDetails = z.infer<typeof stopDetailsSchema>;
