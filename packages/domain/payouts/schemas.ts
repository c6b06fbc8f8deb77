import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { codeSubmissionSchema } from '../credentials/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { mobileMoneyNetworkSchema } from '../wallet/mobile-money-network.ts';

export const PAYOUT_NUMBER_DELAY_HOURS = 24;

/** The manual methods record money that moved outside the gateway. A `manualReceipt` is from the driver. */
export const payoutMethodSchema = z.enum(['transfer', 'manualPayment', 'manualReceipt']);
export type PayoutMethod = z.infer<typeof payoutMethodSchema>;

/** The amount of a `failed` or `reversed` payout is back in the balance. */
export const payoutStatusSchema = z.enum(['pending', 'paid', 'failed', 'reversed']);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

export const payoutSchema = z.object({
  id: idSchema,
  method: createOpenEnumSchema(payoutMethodSchema),
  status: createOpenEnumSchema(payoutStatusSchema),
  amountPesewas: z.int(),
  phone: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutNumberRequestSchema = z.object({
  network: mobileMoneyNetworkSchema,
  phone: phoneSchema,
  ...codeSubmissionSchema.shape,
});
export type PayoutNumberRequest = z.infer<typeof payoutNumberRequestSchema>;

export const driverBalanceSchema = z.object({
  /** Earnings less commission, refunds, cash kept and payouts. Negative when the driver owes the operator. */
  balancePesewas: z.int(),
  /** Earlier trips are paid by statement and are not in the balance. Null if the driver has none. */
  cutoverAt: timestampSchema.nullable(),
  payoutNumber: z
    .object({ network: createOpenEnumSchema(mobileMoneyNetworkSchema), phone: z.string(), usableAt: timestampSchema })
    .nullable(),
});
export type DriverBalance = z.infer<typeof driverBalanceSchema>;
