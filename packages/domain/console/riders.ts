import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { emailSchema } from '../credentials/schemas.ts';
import { pesewasSchema } from '../fares/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { campusParamsSchema, idempotentBodySchema, reasonBodySchema } from './common.ts';
import { paymentOutcomeSchema } from './money.ts';
import { bookingSummarySchema, correctionSchema } from './records.ts';

export const accountSummarySchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  /** Null once the account is deleted. */
  email: z.string().nullable(),
  /** Also null once the number has been released. */
  phone: z.string().nullable(),
  /** Null unless the account is a driver's. */
  plate: z.string().nullable(),
  isSuspended: z.boolean(),
  createdAt: timestampSchema,
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

const riderListQuerySchema = pageQuerySchema.extend({ state: z.enum(['all', 'suspended']).default('all') });
export type RiderListQuery = z.infer<typeof riderListQuerySchema>;

/** Newest first. */
export const listRidersEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/riders',
  config: { access: 'dispatcher' },
  schema: {
    params: campusParamsSchema,
    querystring: riderListQuerySchema,
    response: { 200: createPageSchema(accountSummarySchema) },
  },
} as const satisfies Endpoint;

const moneyItemSchema = z.object({ id: idSchema, amountPesewas: z.int(), createdAt: timestampSchema });

const riderDetailsSchema = z.object({
  account: accountSummarySchema,
  balancePesewas: z.int(),
  goodwillPesewas: z.int(),
  /** The newest entries. Their descriptions are left out, because they can hold pin labels. */
  walletActivity: z.array(moneyItemSchema.extend({ label: z.string(), bookingId: idSchema.nullable() })),
  payments: z.array(moneyItemSchema.extend({ supportReference: z.string(), ...paymentOutcomeSchema.shape })),
  passPurchases: z.array(
    moneyItemSchema.extend({
      name: z.string(),
      unusedPesewas: z.int(),
      ridesLeft: z.int().nullable(),
      expiresAt: timestampSchema.nullable(),
      isWithdrawn: z.boolean(),
    }),
  ),
  debts: z.array(
    moneyItemSchema.extend({
      supportReference: z.string(),
      bookingId: idSchema.nullable(),
      isDisputed: z.boolean(),
      disputeReason: z.string().nullable(),
    }),
  ),
  corrections: z.array(correctionSchema),
});
export type RiderDetails = z.infer<typeof riderDetailsSchema>;

export const getRiderDetailsEndpoint = {
  method: 'GET',
  url: '/api/console/riders/:id',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, response: { 200: riderDetailsSchema } },
} as const satisfies Endpoint;

/** The bookings that the rider pays for, latest pickup first. */
export const listRiderBookingsEndpoint = {
  method: 'GET',
  url: '/api/console/riders/:id/bookings',
  config: { access: 'dispatcher' },
  schema: {
    params: idParamsSchema,
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(bookingSummarySchema) },
  },
} as const satisfies Endpoint;

const adminAction = {
  method: 'POST',
  config: { access: 'admin' },
  schema: { params: idParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const;

/** A repeat with the same `id` moves no more money. */
const creditSchema = {
  ...adminAction.schema,
  body: idempotentBodySchema.extend({ amountPesewas: pesewasSchema }),
};

export const creditRiderEndpoint = {
  ...adminAction,
  url: '/api/console/riders/:id/credits',
  schema: creditSchema,
} as const satisfies Endpoint;

export const refundPassEndpoint = {
  ...adminAction,
  url: '/api/console/pass-purchases/:id/refund',
  schema: creditSchema,
} as const satisfies Endpoint;

export const suspendRiderEndpoint = {
  ...adminAction,
  url: '/api/console/riders/:id/suspend',
} as const satisfies Endpoint;

export const reinstateRiderEndpoint = {
  ...adminAction,
  url: '/api/console/riders/:id/reinstate',
} as const satisfies Endpoint;

export const releaseRiderPhoneEndpoint = {
  ...adminAction,
  url: '/api/console/riders/:id/release-phone',
} as const satisfies Endpoint;

export const resetRiderPhoneEndpoint = {
  ...adminAction,
  url: '/api/console/riders/:id/reset-phone',
  schema: { ...adminAction.schema, body: idempotentBodySchema.extend({ phone: phoneSchema }) },
} as const satisfies Endpoint;

export const resetRiderEmailEndpoint = {
  ...adminAction,
  url: '/api/console/riders/:id/reset-email',
  schema: { ...adminAction.schema, body: idempotentBodySchema.extend({ email: emailSchema }) },
} as const satisfies Endpoint;

/** `upheld` rejects the rider's dispute, so the debt is owed again. */
const debtResolutionSchema = z.enum(['paidToDriver', 'paidToOperator', 'waived', 'upheld']);
export type DebtResolution = z.infer<typeof debtResolutionSchema>;

export const resolveDebtEndpoint = {
  ...adminAction,
  url: '/api/console/debts/:id/resolve',
  schema: { ...adminAction.schema, body: idempotentBodySchema.extend({ resolution: debtResolutionSchema }) },
} as const satisfies Endpoint;
