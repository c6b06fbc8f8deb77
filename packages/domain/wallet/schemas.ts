import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { mobileMoneyNetworkSchema } from './mobile-money-network.ts';

export const walletSchema = z.object({
  balancePesewas: z.int(),
  /** The balance less the fares of open bookings whose discount the wallet earned. */
  availablePesewas: z.int(),
});
export type Wallet = z.infer<typeof walletSchema>;

const walletTransactionTypeSchema = z.enum(['topUp', 'fare', 'passPurchase', 'refund']);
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
  createdAt: timestampSchema,
});
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;
