import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';

const earningsDaySchema = z.object({
  date: z.iso.date(),
  tripCount: z.int(),
  cashPesewas: z.int(),
  /** Wallet and pass fares, which the operator owes the driver. */
  cashlessPesewas: z.int(),
});
export type EarningsDay = z.infer<typeof earningsDaySchema>;

/** `days` holds the seven days of the current week, Monday first. */
export const earningsSchema = z.object({ today: z.iso.date(), days: z.array(earningsDaySchema) });
export type Earnings = z.infer<typeof earningsSchema>;

export const earningsPeriodSchema = z.enum(['today', 'week']);
export type EarningsPeriod = z.infer<typeof earningsPeriodSchema>;

/** `id` is the booking's id. The three amounts sum to the fare. */
export const earningsTripSchema = z.object({
  id: idSchema,
  destinationName: z.string(),
  completedAt: timestampSchema,
  cashPesewas: z.int(),
  walletPesewas: z.int(),
  passPesewas: z.int(),
});
export type EarningsTrip = z.infer<typeof earningsTripSchema>;
