import { z } from 'zod';
import { createTextSchema } from '../text/text-schema.ts';

export const MAX_REASON_LENGTH = 300;

/** The limit of one goodwill credit. */
export const MAX_GOODWILL_PESEWAS = 10_000;

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

export const refundBearerSchema = z.enum(['operator', 'driver']);
export type RefundBearer = z.infer<typeof refundBearerSchema>;
