import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { mobileMoneyNetworkSchema } from './mobile-money-network.ts';

/** What the wallet is to pay for a booking that has not ended. */
const openWalletChargeSchema = z.object({
  bookingId: idSchema,
  amountDuePesewas: z.int(),
  pickupAt: timestampSchema,
  /** The wallet earned the booking's discount, so nothing else may spend this amount. */
  isReserved: z.boolean(),
  /** The payer was told that this charge will be cash. */
  isCashExpected: z.boolean(),
  destinationName: z.string(),
  guestName: z.string().nullable(),
});
export type OpenWalletCharge = z.infer<typeof openWalletChargeSchema>;

export const walletSchema = z.object({
  balancePesewas: z.int(),
  /** The balance less the fares of open bookings whose discount the wallet earned. */
  availablePesewas: z.int(),
  /** The part of the balance that the operator gave, which is not refunded when the account is deleted. */
  goodwillPesewas: z.int(),
  /** Oldest booking first. */
  openCharges: z.array(openWalletChargeSchema),
  /** Whether any debt is neither paid nor waived. */
  hasDebts: z.boolean(),
  /** Whether any payment is pending or declined. */
  hasUnfinishedPayments: z.boolean(),
});
export type Wallet = z.infer<typeof walletSchema>;

const walletTransactionTypeSchema = z.enum([
  'topUp',
  'fare',
  'passPurchase',
  'refund',
  'goodwill',
  'chargeback',
  'debtPayment',
]);
export type WalletTransactionType = z.infer<typeof walletTransactionTypeSchema>;

export const walletTransactionSchema = z.object({
  id: idSchema,
  type: createOpenEnumSchema(walletTransactionTypeSchema),
  /** Negative for a fare or a pass purchase. A pass paid by mobile money does not change the balance. */
  amountPesewas: z.int(),
  description: z.string(),
  /** Null unless mobile money paid for the transaction. */
  network: createOpenEnumSchema(mobileMoneyNetworkSchema).nullable(),
  bookingId: idSchema.nullable(),
  /** Set for a mobile money payment. */
  supportReference: z.string().nullable(),
  createdAt: timestampSchema,
});
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;
