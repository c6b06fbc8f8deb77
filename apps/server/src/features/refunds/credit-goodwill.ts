import { ApiError } from '@campus-ride/domain/api/api-error';
import { MAX_GOODWILL_PESEWAS } from '@campus-ride/domain/corrections/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import { assertInScope } from '../campuses/campus-scope.ts';
import { assertAmountInRange } from '../ledger/assert-amount-in-range.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { type CorrectionRequest, listReplayedCorrections, recordCorrection } from './corrections.ts';
import { creditRider } from './credit-rider.ts';

interface GoodwillRequest extends CorrectionRequest {
  userId: string;
  amountPesewas: number;
}

/** Gives a rider credit that pays for rides and passes, but is never paid out. */
export async function creditGoodwill(
  transaction: TransactionContext,
  request: GoodwillRequest,
): Promise<CorrectionRow> {
  const { database } = transaction;
  const { id, userId, amountPesewas, reason } = request;
  const { campusId } = await database
    .selectFrom('users')
    .select('campusId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `user ${userId} does not exist`));
  assertInScope(request, campusId, `user ${userId}`);
  assertAmountInRange(amountPesewas, MAX_GOODWILL_PESEWAS, 'the goodwill limit');
  if ((await lockWallet(database, userId)).closedAt) throw new ApiError('NOT_FOUND', `user ${userId} is deleted`);

  const subject = { kind: 'goodwill', subjectId: userId } as const;
  const [storedCorrection] = await listReplayedCorrections(database, request, subject);
  if (storedCorrection) return storedCorrection;

  await creditRider(transaction, {
    cause: { type: 'goodwill', causeId: id, userId },
    campusId,
    source: { account: 'goodwill' },
    activity: { type: 'goodwill', amountPesewas, description: 'Credit from Campus Ride' },
    goodwillPesewas: amountPesewas,
    notification: {
      title: `You have ${formatCedis(amountPesewas)} of ride credit`,
      body: 'We added it to your wallet. Use it for rides or passes.',
    },
  });
  return recordCorrection(transaction, { ...subject, id, userId, amountPesewas, reason });
}
