import { z } from 'zod';
import type { Endpoint } from '../api/endpoint.ts';
import { PICKUP_TOLERANCE_SECONDS } from '../bookings/pickup-tolerance.ts';
import { convertToCampusTime } from '../time/campus-time.ts';
import { enteredDateSchema } from '../time/date-schemas.ts';
import { SECONDS_PER_MINUTE } from '../time/durations.ts';
import { campusParamsSchema } from './common.ts';
import { csvResponseSchema } from './money.ts';

export const MAX_REPORT_YEAR_COUNT = 5;
/** A booked ride is on time if the car arrives no later than this after its pickup time. */
export const ON_TIME_MINUTES = PICKUP_TOLERANCE_SECONDS / SECONDS_PER_MINUTE;

/** Both dates are included. */
export const reportPeriodSchema = z
  .object({ from: enteredDateSchema, to: enteredDateSchema })
  .refine(({ from, to }) => from <= to, 'from must not be later than to')
  .refine(
    ({ from, to }) => convertToCampusTime(to).diff(convertToCampusTime(from), 'year') < MAX_REPORT_YEAR_COUNT,
    `a report covers at most ${MAX_REPORT_YEAR_COUNT} years`,
  );
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

export const reportGroupingSchema = z.enum(['day', 'hour', 'stop']);
export type ReportGrouping = z.infer<typeof reportGroupingSchema>;

const rideFiguresSchema = z.object({
  completedCount: z.int(),
  /** Found no driver. */
  unservedCount: z.int(),
  cancelledCount: z.int(),
  /** From booking to the car's arrival, for completed rides that were not booked ahead. */
  medianWaitSeconds: z.int().nullable(),
  p90WaitSeconds: z.int().nullable(),
  /** Completed rides that were booked ahead. */
  scheduledCount: z.int(),
  onTimeCount: z.int(),
  /** Completed rides that had another booking aboard for part of the trip. */
  pooledCount: z.int(),
  /** The fares of completed rides, however they were paid. */
  rideValuePesewas: z.int(),
});
export type RideFigures = z.infer<typeof rideFiguresSchema>;

export const moneyFiguresSchema = z.object({
  /** What riders paid for rides, by wallet or in cash. It excludes what passes covered, and unpaid cash. */
  farePesewas: z.int(),
  /** The part of `farePesewas` that drivers kept, confirmed or not. */
  cashPesewas: z.int(),
  commissionPesewas: z.int(),
  passSalesPesewas: z.int(),
  /** What drivers earned for pass seats, before commission. */
  passCostPesewas: z.int(),
  /** Of fares and passes, whoever bears them. */
  refundPesewas: z.int(),
  goodwillPesewas: z.int(),
  chargebackPesewas: z.int(),
  gatewayFeePesewas: z.int(),
});
export type MoneyFigures = z.infer<typeof moneyFiguresSchema>;

/** A booking counts on the day it ended, and in the hour and at the stop of its requested pickup. */
const reportSchema = z.object({
  totals: rideFiguresSchema.extend(moneyFiguresSchema.shape),
  /** In as many days just before the period. */
  previousCompletedCount: z.int(),
  days: z.array(rideFiguresSchema.extend({ ...moneyFiguresSchema.shape, date: z.iso.date() })),
  hours: z.array(rideFiguresSchema.extend({ hour: z.int() })),
  /** Busiest first. Pickups that are not at a stop share one row, whose `stopId` is null. */
  stops: z.array(rideFiguresSchema.extend({ stopId: z.string().nullable(), name: z.string() })),
  demand: z.array(z.object({ weekday: z.int(), hour: z.int(), requestCount: z.int() })),
});
export type Report = z.infer<typeof reportSchema>;

/** Rounded to one decimal. Null if `total` is 0. */
export function calculatePercent(count: number, total: number): number | null {
  return total === 0 ? null : Math.round((count / total) * 1000) / 10;
}

export function calculateRideShares(
  figures: RideFigures,
): Record<'servedPercent' | 'onTimePercent' | 'pooledPercent', number | null> {
  return {
    servedPercent: calculatePercent(figures.completedCount, figures.completedCount + figures.unservedCount),
    onTimePercent: calculatePercent(figures.onTimeCount, figures.scheduledCount),
    pooledPercent: calculatePercent(figures.pooledCount, figures.completedCount),
  };
}

export const getReportEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/report',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, querystring: reportPeriodSchema, response: { 200: reportSchema } },
} as const satisfies Endpoint;

export const exportReportEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/report/csv',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    querystring: reportPeriodSchema.safeExtend({ by: reportGroupingSchema }),
    response: { 200: csvResponseSchema },
  },
} as const satisfies Endpoint;
