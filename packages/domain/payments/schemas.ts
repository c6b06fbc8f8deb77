import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { passPurchaseSchema, passTermsSchema } from '../passes/schemas.ts';

export const MIN_TOP_UP_PESEWAS = 1000;
export const MAX_TOP_UP_PESEWAS = 100_000;

export const topUpAmountSchema = z.int().min(MIN_TOP_UP_PESEWAS).max(MAX_TOP_UP_PESEWAS);

/** Selects one of the server's own return addresses. A URL from the client would be an open redirect. */
const returnTargetSchema = z.enum(['native', 'web']);
export type ReturnTarget = z.infer<typeof returnTargetSchema>;

/** The client generates `id`, so a replay returns the first payment. */
export const paymentRequestSchema = z.discriminatedUnion('purpose', [
  z.object({
    purpose: z.literal('topUp'),
    returnTarget: returnTargetSchema,
    id: idSchema,
    amountPesewas: topUpAmountSchema,
  }),
  passPurchaseSchema.extend({ purpose: z.literal('pass'), returnTarget: returnTargetSchema }),
]);
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

/** `created`: the payment page has not been submitted. `pending`: the gateway has not reported the outcome. */
const paymentStatusSchema = z.enum(['created', 'pending', 'succeeded', 'declined', 'expired', 'cancelled']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  supportReference: z.string(),
  status: paymentStatusSchema,
  amountPesewas: z.int(),
  /** Null for a top-up. */
  passTerms: passTermsSchema.nullable(),
  productId: idSchema.nullable(),
  declineReason: z.string().nullable(),
  /** The payment is pending until the payer enters a code on the payment page. */
  isAwaitingCode: z.boolean(),
  attemptCount: z.int(),
  /** The mobile money number of the latest attempt. */
  payerPhone: z.string().nullable(),
  /** True while the payment page accepts a network and number. False after a decline that cannot be retried. */
  canStartAttempt: z.boolean(),
  pageUrl: z.string(),
  /** The app's address that the payment page links back to. */
  returnUrl: z.string(),
});
export type Payment = z.infer<typeof paymentSchema>;
