import {
  userServerMessageSchema,
  type ChangedRecord,
  type UserResource,
} from '@campus-ride/domain/user-socket/socket-messages';
import type { TransactionContext } from '../database/run-in-transaction.ts';
import { defineTopic } from './topic.ts';

/** The event id is a user id. The payload is forwarded to each of that user's `/user` sockets. */
export const userMessageTopic = defineTopic('userMessage', userServerMessageSchema);

/** Makes the user's open apps refetch `resource`. */
export function publishResourceChange(
  transaction: TransactionContext,
  userId: string,
  resource: UserResource,
  record?: ChangedRecord,
): void {
  transaction.publishAfterCommit(userMessageTopic, userId, { type: 'changed', resource, record });
}

/** Every `/user` socket also subscribes to this event id. */
export const ALL_USERS_ID = 'all';

/** Makes every open app refetch `resource`. It is for the operator's changes, which are rare. */
export function broadcastResourceChange(transaction: TransactionContext, resource: UserResource): void {
  publishResourceChange(transaction, ALL_USERS_ID, resource);
}
