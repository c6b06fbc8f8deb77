import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Router } from '../routing/router.ts';

/** The campus's router with the road closures that are in force now. */
export async function getCurrentRouter(
  { database, routerProvider, now }: TransactionContext,
  campusId: string,
): Promise<Router> {
  const campus = await database
    .selectFrom('campuses')
    .select(['id', 'version'])
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow();
  return routerProvider.getRouter(campus, now);
}
