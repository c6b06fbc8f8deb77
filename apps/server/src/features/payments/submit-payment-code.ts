import type { AppContext } from '../../context.ts';
import { callGateway } from './call-gateway.ts';
import type { ChargeProgress } from './payment-gateway.ts';
import { saveChargeProgress } from './save-charge-progress.ts';

const MAX_CODE_SUBMISSION_COUNT = 5;
const CODE_LIMIT_DECLINE: ChargeProgress = { status: 'declined', message: 'The code was wrong too many times.' };

/** Returns `rejected` if the payer should enter the code again, and `unknown` if the gateway gave no response. */
export async function submitPaymentCode(
  context: AppContext,
  reference: string,
  code: string,
): Promise<'processed' | 'rejected' | 'unknown'> {
  const attempt = await context.database
    .updateTable('paymentAttempts')
    .set((builder) => ({ codeSubmissionCount: builder('codeSubmissionCount', '+', 1) }))
    .where('reference', '=', reference)
    .returning('codeSubmissionCount')
    .executeTakeFirstOrThrow();
  const remainingCount = MAX_CODE_SUBMISSION_COUNT - attempt.codeSubmissionCount;

  const result =
    remainingCount >= 0
      ? await callGateway(context, (gateway) => gateway.submitCode(reference, code))
      : CODE_LIMIT_DECLINE;
  if (!result) return 'unknown';
  if (result.status === 'codeRejected' && remainingCount > 0) return 'rejected';

  await saveChargeProgress(context, reference, result.status === 'codeRejected' ? CODE_LIMIT_DECLINE : result);
  return 'processed';
}
