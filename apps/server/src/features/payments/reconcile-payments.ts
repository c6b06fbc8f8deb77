import { addMilliseconds, DAY_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import type { PaymentAttemptRow } from '../../database/tables/payments.ts';
import { confirmPayment } from './confirm-payment.ts';

const BATCH_SIZE = 20;
const MIN_RETRY_DELAY_MS = 50 * SECOND_MS;
const RETRY_DELAY_TO_AGE_RATIO = 0.25;
const RECONCILIATION_PERIOD_MS = 7 * DAY_MS;

// Leaves time for one more gateway timeout before the job itself times out.
const RUN_TIME_LIMIT_MS = 20 * SECOND_MS;

function calculateNextReconciliation(createdAt: Date, now: Date): Date | null {
  const ageMs = now.getTime() - createdAt.getTime();
  if (ageMs >= RECONCILIATION_PERIOD_MS) return null;
  return addMilliseconds(now, Math.max(MIN_RETRY_DELAY_MS, ageMs * RETRY_DELAY_TO_AGE_RATIO));
}

async function reconcileAttempt(context: AppContext, { reference, createdAt }: PaymentAttemptRow): Promise<void> {
  await context.database
    .updateTable('paymentAttempts')
    .set({ reconcileAt: calculateNextReconciliation(createdAt, context.clock.now()) })
    .where('reference', '=', reference)
    .where('reconcileAt', 'is not', null)
    .execute();
  await confirmPayment(context, reference);
}

/** Confirms every attempt that is due, declined and expired ones included, since a success can arrive late. */
export async function reconcilePayments(context: AppContext): Promise<void> {
  const startedAt = context.clock.now();
  const deadline = addMilliseconds(startedAt, RUN_TIME_LIMIT_MS);

  while (context.clock.now() < deadline) {
    const attempts = await context.database
      .selectFrom('paymentAttempts')
      .selectAll()
      .where('reconcileAt', '<=', startedAt)
      .orderBy('reconcileAt')
      .limit(BATCH_SIZE)
      .execute();
    await Promise.all(attempts.map((attempt) => reconcileAttempt(context, attempt)));
    if (attempts.length < BATCH_SIZE) return;
  }
}
