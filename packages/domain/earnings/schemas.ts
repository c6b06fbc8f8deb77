import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';

const MAX_WEEKS_AGO = 520;

const earningsAmountsSchema = z.object({
  /** Cash that the driver has confirmed. */
  cashPesewas: z.int(),
  /** Fares that the operator collected for the driver. */
  walletPesewas: z.int(),
  passPesewas: z.int(),
  /** On the three amounts above. */
  commissionPesewas: z.int(),
  /** Refunds that the driver bears. */
  refundedPesewas: z.int(),
  /** Cash that is neither confirmed nor reported as unpaid. It does not count as earned. */
  unconfirmedCashPesewas: z.int(),
  /** Cash that the driver reported as unpaid, and that the rider still owes. */
  unpaidCashPesewas: z.int(),
});
export type EarningsAmounts = z.infer<typeof earningsAmountsSchema>;

const earningsDaySchema = earningsAmountsSchema.extend({ date: z.iso.date(), tripCount: z.int() });

/** 0 selects the current week. */
export const weekQuerySchema = z.object({
  weeksAgo: z.coerce.number<number>().int().min(0).max(MAX_WEEKS_AGO).default(0),
});

export const earningsSchema = z.object({
  today: z.iso.date(),
  /** The seven days of the week, Monday first. */
  days: z.array(earningsDaySchema),
  hasEarlierTrips: z.boolean(),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const earningsPeriodSchema = z.enum(['today', 'week']);
export type EarningsPeriod = z.infer<typeof earningsPeriodSchema>;

/** `id` is the booking's id. */
export const earningsTripSchema = earningsAmountsSchema.extend({
  id: idSchema,
  supportReference: z.string(),
  destinationName: z.string(),
  completedAt: timestampSchema,
  /** Unpaid cash that the operator will not collect. */
  waivedPesewas: z.int(),
  /** The charges that sum to `unconfirmedCashPesewas`. */
  unconfirmedChargeIds: z.array(idSchema),
  /** The charges that sum to `unpaidCashPesewas`. */
  unpaidChargeIds: z.array(idSchema),
});
export type EarningsTrip = z.infer<typeof earningsTripSchema>;
