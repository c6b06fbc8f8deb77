import type { PaymentStatus } from '@campus-ride/domain/payments/schemas';
import type { Database } from '../../database/schema.ts';
import type { PaymentAttemptRow, PaymentRow } from '../../database/tables/payments.ts';

export interface PaymentState extends PaymentRow {
  status: PaymentStatus;
  /** The attempt that succeeded, or else the latest one. */
  attempt: PaymentAttemptRow | undefined;
}

function derivePaymentStatus(payment: PaymentRow, attempt: PaymentAttemptRow | undefined, now: Date): PaymentStatus {
  if (attempt?.status === 'succeeded') return 'succeeded';
  if (now >= payment.expiresAt) return 'expired';
  if (!attempt) return 'created';
  return attempt.status === 'declined' || attempt.status === 'mismatched' ? 'declined' : 'pending';
}

async function getPaymentState(database: Database, payment: PaymentRow, now: Date): Promise<PaymentState> {
  const attempts = await database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('paymentId', '=', payment.id)
    .orderBy('attemptNumber')
    .execute();
  const attempt = attempts.find(({ status }) => status === 'succeeded') ?? attempts.at(-1);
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

/** Newest first. */
export async function listPendingPayments(database: Database, userId: string, now: Date): Promise<PaymentState[]> {
  const unexpiredPayments = await database
    .selectFrom('payments')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
  const payments = await Array.fromAsync(unexpiredPayments, (payment) => getPaymentState(database, payment, now));
  return payments.filter(({ status }) => status === 'pending');
}

export async function hasPendingPayment(database: Database, userId: string, now: Date): Promise<boolean> {
  return (await listPendingPayments(database, userId, now)).length > 0;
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
