import type { AppContext } from '../../context.ts';
import { callGateway } from './call-gateway.ts';
import { saveChargeProgress } from './save-charge-progress.ts';

const MAX_CODE_SUBMISSION_COUNT = 5;

function declineAttempt(context: AppContext, reference: string): Promise<void> {
  return saveChargeProgress(context, reference, { status: 'declined', message: 'The code was wrong too many times.' });
}

/** Returns `rejected` if the payer should enter the code again, and `unknown` if the gateway gave no response. */
export async function submitPaymentCode(
  context: AppContext,
  reference: string,
  code: string,
): Promise<'processed' | 'rejected' | 'unknown'> {
  const { codeSubmissionCount } = await context.database
    .updateTable('paymentAttempts')
    .set((builder) => ({ codeSubmissionCount: builder('codeSubmissionCount', '+', 1) }))
    .where('reference', '=', reference)
    .returning('codeSubmissionCount')
    .executeTakeFirstOrThrow();

  if (codeSubmissionCount > MAX_CODE_SUBMISSION_COUNT) {
    await declineAttempt(context, reference);
    return 'processed';
  }

  const result = await callGateway(context, (gateway) => gateway.submitCode(reference, code));
  if (!result) return 'unknown';
  if (result.status === 'codeRejected' && codeSubmissionCount < MAX_CODE_SUBMISSION_COUNT) return 'rejected';

  if (result.status === 'codeRejected') await declineAttempt(context, reference);
  else await saveChargeProgress(context, reference, result);
  return 'processed';
}
