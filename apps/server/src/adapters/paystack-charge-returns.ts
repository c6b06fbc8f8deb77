import { z } from 'zod';
import type { ChargeReturns } from '../features/payments/payment-gateway.ts';
import { fetchTransaction } from './paystack-charges.ts';
import { paystackIntegerSchema, PaystackClient, parseResponseData } from './paystack-client.ts';

const PAGE_SIZE = 100;
const CLOSED_DISPUTE_STATUSES = new Set(['resolved', 'archived']);
const LOST_RESOLUTIONS = new Set(['merchant-accepted', 'auto-accepted']);

const transactionSchema = z.object({ id: paystackIntegerSchema, amount: paystackIntegerSchema });

const refundSchema = z.object({
  transaction: z.union([paystackIntegerSchema, z.object({ id: paystackIntegerSchema }).transform(({ id }) => id)]),
  /** The dispute that the refund pays. */
  dispute: paystackIntegerSchema.nullish(),
  amount: paystackIntegerSchema,
  status: z.string(),
});

const disputeSchema = z.object({
  id: paystackIntegerSchema,
  transaction: transactionSchema,
  status: z.string(),
  resolution: z.string().nullish(),
  refund_amount: paystackIntegerSchema.nullish(),
  dueAt: z.string().nullish(),
});

type Refund = z.infer<typeof refundSchema>;
type Dispute = z.infer<typeof disputeSchema>;

async function listRecords<Item>(
  client: PaystackClient,
  resource: 'refund' | 'dispute',
  transactionId: number,
  itemSchema: z.ZodType<Item>,
): Promise<Item[]> {
  const response = await client.sendRequest('GET', `/${resource}?transaction=${transactionId}&perPage=${PAGE_SIZE}`);
  return parseResponseData(`list ${resource}`, response, z.array(itemSchema));
}

function getDisputedAmount(dispute: Dispute): number {
  return dispute.refund_amount ?? dispute.transaction.amount;
}

/** Paystack does not document that a lost dispute's refund names it, so one of the same amount also counts as its refund. */
function omitDisputeRefunds(refunds: Refund[], dispute: Dispute): Refund[] {
  const otherRefunds = refunds.filter((refund) => refund.dispute !== dispute.id);
  if (otherRefunds.length < refunds.length) return otherRefunds;

  const matchingRefund = refunds.find((refund) => !refund.dispute && refund.amount === getDisputedAmount(dispute));
  return refunds.filter((refund) => refund !== matchingRefund);
}

export async function getChargeReturns(client: PaystackClient, reference: string): Promise<ChargeReturns> {
  const { id } = parseResponseData('verify', await fetchTransaction(client, reference), transactionSchema);
  // The lists are filtered again, since another charge's record would debit the wrong rider.
  const refunds = (await listRecords(client, 'refund', id, refundSchema)).filter((refund) => refund.transaction === id);
  const disputes = (await listRecords(client, 'dispute', id, disputeSchema)).filter(
    (dispute) => dispute.transaction.id === id,
  );

  const lostDisputes = disputes.filter(({ resolution }) => LOST_RESOLUTIONS.has(resolution ?? ''));
  const processedRefunds = refunds.filter(({ status }) => status === 'processed');
  const undisputedRefunds = lostDisputes.reduce(omitDisputeRefunds, processedRefunds);
  return {
    refundedPesewas: undisputedRefunds.reduce((sum, refund) => sum + refund.amount, 0),
    lostDisputePesewas: lostDisputes.reduce((sum, dispute) => sum + getDisputedAmount(dispute), 0),
    openDisputes: disputes
      .filter(({ status }) => !CLOSED_DISPUTE_STATUSES.has(status))
      .map((dispute) => ({
        id: String(dispute.id),
        amountPesewas: getDisputedAmount(dispute),
        dueAt: dispute.dueAt ?? null,
      })),
    closedDisputeIds: disputes
      .filter(({ status }) => CLOSED_DISPUTE_STATUSES.has(status))
      .map((dispute) => String(dispute.id)),
  };
}
