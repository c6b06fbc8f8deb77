import { z } from 'zod';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { fareBandSchema, fareTableSchema, type FareBand } from '../campuses/schemas.ts';

export const MAX_SEAT_COUNT = 4;

export const seatCountSchema = z.int().min(1).max(MAX_SEAT_COUNT);

export const pesewasSchema = z.int32().nonnegative();

/** The prices that apply to one trip: all that `calculateFare` needs besides the rider's options. */
export const tariffSchema = z.object({
  band: createOpenEnumSchema(fareBandSchema),
  ...fareTableSchema.shape.short.shape,
  shortMaxMeters: z.int(),
  advanceDiscountMinutes: z.int(),
});
export type Tariff = z.infer<typeof tariffSchema>;

/** A tariff as the server selects and stores it, so its band is never `unknown`. */
export type ServerTariff = Tariff & { band: FareBand };

export const paymentMethodSchema = z.enum(['wallet', 'cash', 'pass']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** How the part of a fare that no pass covers is paid. */
export const remainderMethodSchema = z.enum(['wallet', 'cash']);
export type RemainderMethod = z.infer<typeof remainderMethodSchema>;

/** `remainderMethod` is read only when `paymentMethod` is `pass`. */
export const paymentChoiceSchema = z.object({
  paymentMethod: paymentMethodSchema,
  remainderMethod: remainderMethodSchema.default('cash'),
});
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

export const discountKindSchema = z.enum(['advance', 'wallet']);
export type DiscountKind = z.infer<typeof discountKindSchema>;
