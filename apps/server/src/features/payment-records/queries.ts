import { ApiError } from '@campus-ride/domain/api/api-error';
import type { PaymentStatus } from '@campus-ride/domain/payments/schemas';
import type { Database } from '../../database/schema.ts';
import type { PaymentAttemptRow, PaymentRow } from '../../database/tables/payments.ts';

const DEFAULT_DECLINE_REASON = 'Your mobile money network declined the payment.';

export interface PaymentState extends PaymentRow {
  status: PaymentStatus;
  /** The attempt that took the payer's money, or else the latest one. */
  attempt: PaymentAttemptRow | undefined;
}

function derivePaymentStatus(payment: PaymentRow, attempt: PaymentAttemptRow | undefined, now: Date): PaymentStatus {
  if (attempt?.status === 'succeeded') return 'succeeded';
  // The payer's money was taken, so neither time nor a cancellation hides it.
  if (attempt?.status === 'mismatched') return 'declined';
  if (payment.cancelledAt !== null) return 'cancelled';
  if (now >= payment.expiresAt) return 'expired';
  if (!attempt || attempt.isAbandoned) return 'created';
  return attempt.status === 'declined' ? 'declined' : 'pending';
}

export function findDeclineReason({ status, attempt }: PaymentState): string | null {
  return status === 'declined' ? (attempt?.message ?? DEFAULT_DECLINE_REASON) : null;
}

async function getPaymentState(database: Database, payment: PaymentRow, now: Date): Promise<PaymentState> {
  const attempts = await database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('paymentId', '=', payment.id)
    .orderBy('attemptNumber')
    .execute();
  const attempt =
    attempts.find(({ status }) => status === 'succeeded') ??
    attempts.find(({ status }) => status === 'mismatched') ??
    attempts.at(-1);
  return { ...payment, attempt, status: derivePaymentStatus(payment, attempt, now) };
}

export async function findPayment(
  database: Database,
  filter: { id: string } | { pageToken: string },
  now: Date,
): Promise<PaymentState | undefined> {
  const payment = await database
    .selectFrom('payments')
    .selectAll()
    .where((builder) => builder.and(filter))
    .executeTakeFirst();
  return payment && getPaymentState(database, payment, now);
}

export async function getPayment(database: Database, id: string, now: Date): Promise<PaymentState> {
  const payment = await database.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return getPaymentState(database, payment, now);
}

/** Throws NOT_FOUND unless the payment belongs to `userId`. */
export async function getOwnPayment(
  database: Database,
  { id, userId }: Pick<PaymentRow, 'id' | 'userId'>,
  now: Date,
): Promise<PaymentState> {
  const payment = await findPayment(database, { id }, now);
  if (payment?.userId !== userId) throw new ApiError('NOT_FOUND', `payment ${id} does not exist`);
  return payment;
}

/** The user's created, pending and declined payments, newest first. */
export async function listOpenPayments(database: Database, userId: string, now: Date): Promise<PaymentState[]> {
  const rows = await database
    .selectFrom('payments')
    .selectAll()
    .where('userId', '=', userId)
    .where((builder) =>
      builder.or([
        builder('expiresAt', '>', now),
        builder.exists(
          builder
            .selectFrom('paymentAttempts')
            .whereRef('paymentId', '=', 'payments.id')
            .where('paymentAttempts.status', '=', 'mismatched'),
        ),
      ]),
    )
    .orderBy('expiresAt', 'desc')
    .execute();
  const payments = await Array.fromAsync(rows, (payment) => getPaymentState(database, payment, now));
  return payments.filter(({ status }) => status === 'created' || status === 'pending' || status === 'declined');
}

/** The user's pending and declined payments, newest first. */
export async function listUnfinishedPayments(database: Database, userId: string, now: Date): Promise<PaymentState[]> {
  return (await listOpenPayments(database, userId, now)).filter(({ status }) => status !== 'created');
}

export async function hasPendingPayment(database: Database, userId: string, now: Date): Promise<boolean> {
  return (await listUnfinishedPayments(database, userId, now)).some(({ status }) => status === 'pending');
}

export function findAttempt(database: Database, reference: string): Promise<PaymentAttemptRow | undefined> {
  return database.selectFrom('paymentAttempts').selectAll().where('reference', '=', reference).executeTakeFirst();
}

export async function listMismatchedReferences(database: Database): Promise<string[]> {
  const attempts = await database
    .selectFrom('paymentAttempts')
    .select('reference')
    .where('status', '=', 'mismatched')
    .execute();
  return attempts.map(({ reference }) => reference);
}

/** The network and number of the user's latest successful payment. */
export function findLastPayer(
  database: Database,
  userId: string,
): Promise<Pick<PaymentAttemptRow, 'network' | 'phone'> | undefined> {
  return database
    .selectFrom('payments')
    .innerJoin('paymentAttempts', 'paymentId', 'payments.id')
    .select(['network', 'phone'])
    .where('userId', '=', userId)
    .where('status', '=', 'succeeded')
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}
