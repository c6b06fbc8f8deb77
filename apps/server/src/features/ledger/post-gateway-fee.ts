import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { postLedgerTransaction } from './post-ledger-transaction.ts';

interface GatewayFee {
  /** Of the charge or transfer. */
  reference: string;
  userId: string;
  campusId: string | null;
  feePesewas: number;
}

export async function postGatewayFee(
  transaction: TransactionContext,
  { reference, userId, campusId, feePesewas }: GatewayFee,
): Promise<void> {
  if (feePesewas === 0) return;

  await postLedgerTransaction(transaction, {
    cause: { type: 'gatewayFee', causeId: reference, userId },
    campusId,
    entries: [
      { account: 'gatewayFees', amountPesewas: -feePesewas },
      { account: 'gateway', amountPesewas: feePesewas },
    ],
  });
}
