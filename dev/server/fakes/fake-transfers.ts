import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransferRequest, TransferState } from '@campus-ride/server/features/payments/payment-gateway';

/** The payout number selects the outcome. Any other number is paid at once. */
export const FAKE_RECIPIENT_PHONES = {
  /** Accepted, and then fails. */
  failed: '+233240000011',
  /** The request times out, and the transfer then succeeds. */
  delayed: '+233240000012',
  /** Stays pending. */
  unanswered: '+233240000013',
  /** Paid at once, and then reversed. */
  reversed: '+233240000014',
  /** The gateway refuses to create the transfer. */
  rejected: '+233240000015',
} as const;

export const FAKE_TRANSFER_DELAY_MS = 30 * SECOND_MS;

const PENDING: TransferState = { status: 'pending', message: null };
const PAID: TransferState = { status: 'paid', feePesewas: 100 };

export interface FakeTransfer extends TransferRequest {
  firstState: TransferState;
  /** The state from `finalAtMs`. */
  finalState: TransferState;
  finalAtMs: number;
}

const STATES_BY_PHONE = new Map<string, [TransferState, TransferState]>([
  [FAKE_RECIPIENT_PHONES.failed, [PENDING, { status: 'failed', message: 'The account cannot receive money.' }]],
  [FAKE_RECIPIENT_PHONES.delayed, [PENDING, PAID]],
  [FAKE_RECIPIENT_PHONES.unanswered, [PENDING, PENDING]],
  [FAKE_RECIPIENT_PHONES.reversed, [PAID, { status: 'reversed', message: 'The network returned the money.' }]],
]);

export function createFakeTransfer(request: TransferRequest, now: Date): FakeTransfer {
  const [firstState, finalState] = STATES_BY_PHONE.get(request.phone) ?? [PAID, PAID];
  return { ...request, firstState, finalState, finalAtMs: now.getTime() + FAKE_TRANSFER_DELAY_MS };
}
