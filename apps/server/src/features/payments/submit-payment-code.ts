import type { AppContext } from '../../context.ts';
import { callGateway } from './call-gateway.ts';
import { saveChargeProgress } from './save-charge-progress.ts';

const MAX_CODE_SUBMISSION_COUNT = 5;
const TOO_MANY_CODES_MESSAGE = 'The code was wrong too many times.';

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

  const progress =
    remainingCount >= 0 ? await callGateway(context, (gateway) => gateway.submitCode(reference, code)) : null;
  if (progress && progress.status !== 'codeRejected') {
    await saveChargeProgress(context, reference, progress);
    return 'processed';
  }
  if (remainingCount > 0) return progress ? 'rejected' : 'unknown';

  await saveChargeProgress(context, reference, { status: 'declined', message: TOO_MANY_CODES_MESSAGE });
  return 'processed';
}
