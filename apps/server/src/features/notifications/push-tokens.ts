import type { PushRegistration } from '@campus-ride/domain/notifications/schemas';
import type { Database } from '../../database/schema.ts';

/** A session keeps one token, and a token follows the last session that registered it. */
export async function registerPushToken(
  database: Database,
  sessionId: string,
  { app, token }: PushRegistration,
): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).where('token', '!=', token).execute();
  // A new row has a new id, so pushes queued for the device's previous user are dropped.
  await database.deleteFrom('pushTokens').where('sessionId', '!=', sessionId).where('token', '=', token).execute();
  await database
    .insertInto('pushTokens')
    .values({ app, token, sessionId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Lists the tokens of all the user's sessions, unless `sessionId` is given. */
export async function listPushTokenIds(
  database: Database,
  userId: string,
  app: PushRegistration['app'],
  sessionId?: string | null,
): Promise<string[]> {
  const query = database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('pushTokens.id')
    .where('sessions.userId', '=', userId)
    .where('app', '=', app);
  const rows = await (sessionId ? query.where('sessions.id', '=', sessionId) : query).execute();
  return rows.map((row) => row.id);
}

export async function findPushToken(database: Database, pushTokenId: string): Promise<string | undefined> {
  const row = await database.selectFrom('pushTokens').select('token').where('id', '=', pushTokenId).executeTakeFirst();
  return row?.token;
}

export async function deletePushToken(database: Database, pushTokenId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('id', '=', pushTokenId).execute();
}
