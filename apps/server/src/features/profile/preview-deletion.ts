import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import type { DeletionPreview } from '@campus-ride/domain/profile/schemas';
import type { CoreContext } from '../../context.ts';
import { getProfile } from '../auth/queries.ts';
import { listOutstandingDebts } from '../debt-records/queries.ts';
import { getDriverBalance } from '../earnings/driver-balance.ts';
import { listActivePasses } from '../pass-records/queries.ts';
import { getWalletBalance, getWalletGoodwill } from '../wallet-records/queries.ts';

export async function previewDeletion({ database, clock }: CoreContext, userId: string): Promise<DeletionPreview> {
  const walletBalancePesewas = await getWalletBalance(database, userId);
  const goodwillPesewas = await getWalletGoodwill(database, userId);
  const debtPesewas = sumAmounts(await listOutstandingDebts(database, { userId }));
  const driver = await database.selectFrom('drivers').select('userId').where('userId', '=', userId).executeTakeFirst();

  return {
    phone: (await getProfile(database, userId)).phone,
    walletBalancePesewas,
    refundPesewas: Math.max(0, walletBalancePesewas - goodwillPesewas - debtPesewas),
    passes: await listActivePasses(database, userId, clock.now()),
    driverBalancePesewas: driver ? await getDriverBalance(database, userId) : null,
  };
}
