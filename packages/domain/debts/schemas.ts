import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { reasonSchema } from '../corrections/schemas.ts';

const debtSchema = z.object({
  id: idSchema,
  amountPesewas: z.int(),
  /** The ride whose cash was not paid. Null for a payment that the gateway returned to the payer. */
  bookingId: idSchema.nullable(),
  destinationName: z.string().nullable(),
  /** Of the booking or the payment. */
  supportReference: z.string(),
  isDisputed: z.boolean(),
  /** False once the debt has been disputed, even if the operator then upheld it. */
  canDispute: z.boolean(),
  createdAt: timestampSchema,
});
export type Debt = z.infer<typeof debtSchema>;

/** The debts that are neither paid nor waived, oldest first. */
export const debtListSchema = z.object({ debts: z.array(debtSchema), isBookingBlocked: z.boolean() });
export type DebtList = z.infer<typeof debtListSchema>;

export const debtDisputeSchema = z.object({ reason: reasonSchema });
