import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { passTermsSchema } from '../passes/schemas.ts';
import { payoutMethodSchema, payoutStatusSchema } from '../payouts/schemas.ts';
import { mobileMoneyNetworkSchema } from '../wallet/mobile-money-network.ts';
import { campusParamsSchema, idempotentBodySchema } from './common.ts';

const payoutOutcomeSchema = z.object({
  method: payoutMethodSchema,
  status: payoutStatusSchema,
  amountPesewas: z.int(),
  note: z.string().nullable(),
});

const payoutListingSchema = payoutOutcomeSchema.extend({
  id: idSchema,
  recipientName: z.string().nullable(),
  refundDueId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type PayoutListing = z.infer<typeof payoutListingSchema>;

/** The trip count and its three amounts cover this week, from Monday. */
const driverTotalsSchema = z.object({
  driverId: idSchema,
  name: z.string().nullable(),
  balancePesewas: z.int(),
  phone: z.string().nullable(),
  network: mobileMoneyNetworkSchema.nullable(),
  /** When `phone` can first receive a transfer. */
  usableAt: timestampSchema.nullable(),
  lastPayout: payoutOutcomeSchema.nullable(),
  tripCount: z.int(),
  grossPesewas: z.int(),
  cashPesewas: z.int(),
  commissionPesewas: z.int(),
});
export type DriverTotals = z.infer<typeof driverTotalsSchema>;

const moneyOverviewSchema = z.object({
  drivers: z.array(driverTotalsSchema),
  wallets: z.object({ walletCount: z.int(), balancePesewas: z.int() }),
});
export type MoneyOverview = z.infer<typeof moneyOverviewSchema>;

const ledgerAuditSchema = z.object({
  /** Rises with each audit. */
  sequenceNumber: z.string(),
  checkedAt: timestampSchema,
  violationCount: z.int(),
  /** The audit covers every campus, so this is empty unless the admin has all of them. */
  violations: z.array(z.string()),
});
export type LedgerAudit = z.infer<typeof ledgerAuditSchema>;

const paymentStatusSchema = z.enum([
  'processing',
  'awaitingApproval',
  'awaitingCode',
  'declined',
  'mismatched',
  'succeeded',
]);

export const paymentOutcomeSchema = z.object({
  status: paymentStatusSchema,
  paidPesewas: z.int().nullable(),
  returnedPesewas: z.int(),
  isDisputed: z.boolean(),
});
export type PaymentOutcome = z.infer<typeof paymentOutcomeSchema>;

const paymentListingSchema = paymentOutcomeSchema.extend({
  id: idSchema,
  supportReference: z.string(),
  userId: idSchema,
  payerName: z.string().nullable(),
  amountPesewas: z.int(),
  passProduct: passTermsSchema.nullable(),
  network: mobileMoneyNetworkSchema,
  createdAt: timestampSchema,
});
export type PaymentListing = z.infer<typeof paymentListingSchema>;

const refundDueSchema = z.object({
  id: idSchema,
  /** Net of debts and goodwill. */
  payablePesewas: z.int(),
  payoutPhone: z.string().nullable(),
  isPhoneVerified: z.boolean(),
  gatewayReference: z.string().nullable(),
  payoutId: idSchema.nullable(),
  isDisputed: z.boolean(),
  createdAt: timestampSchema,
});
export type RefundDueListing = z.infer<typeof refundDueSchema>;

/** A repeat with the same `id` moves no more money. */
const amountRequestSchema = idempotentBodySchema.extend({ amountPesewas: z.int32().positive() });

export const csvResponseSchema = z.object({ csv: z.string() });

export const getMoneyOverviewEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/money',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: moneyOverviewSchema } },
} as const satisfies Endpoint;

export const exportDriverBalancesEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/money/csv',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: csvResponseSchema } },
} as const satisfies Endpoint;

/** `balancePesewas` is null if the gateway does not respond. */
export const getGatewayBalanceEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/money/gateway-balance',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: z.object({ balancePesewas: z.int().nullable() }) } },
} as const satisfies Endpoint;

/** `audit` is null before the first audit. */
export const getLedgerAuditEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/money/ledger-audit',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: z.object({ audit: ledgerAuditSchema.nullable() }) } },
} as const satisfies Endpoint;

/** Queues an audit, since a large ledger takes longer than a request may. */
export const startLedgerAuditEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/money/ledger-audit',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const listCampusPayoutsEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/payouts',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(payoutListingSchema) },
  },
} as const satisfies Endpoint;

export const payDriverEndpoint = {
  method: 'POST',
  url: '/api/console/drivers/:id/payouts',
  config: { access: 'admin' },
  schema: {
    params: idParamsSchema,
    body: amountRequestSchema.extend({ method: payoutMethodSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const listCampusPaymentsEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/payments',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    querystring: pageQuerySchema.extend({ status: paymentStatusSchema.optional() }),
    response: { 200: createPageSchema(paymentListingSchema) },
  },
} as const satisfies Endpoint;

export const creditPaymentEndpoint = {
  method: 'POST',
  url: '/api/console/payments/:id/credit',
  config: { access: 'admin' },
  schema: { params: idParamsSchema, body: amountRequestSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const listRefundsDueEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/refunds-due',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: z.array(refundDueSchema) } },
} as const satisfies Endpoint;

export const sendRefundDueEndpoint = {
  method: 'POST',
  url: '/api/console/refunds-due/:id/send',
  config: { access: 'admin' },
  schema: {
    params: idParamsSchema,
    body: idempotentBodySchema.extend({ network: mobileMoneyNetworkSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const markRefundPaidEndpoint = {
  method: 'POST',
  url: '/api/console/refunds-due/:id/mark-paid',
  config: { access: 'admin' },
  schema: { params: idParamsSchema, body: idempotentBodySchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
