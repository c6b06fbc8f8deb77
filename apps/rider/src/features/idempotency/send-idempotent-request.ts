import type { LocalStore } from '@campus-ride/client/storage/local-store';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

// After this long, the same `operationKey` is a new operation and not a retry.
const RETRY_WINDOW_MS = DAY_MS;

const attemptSchema = z.object({ id: z.string(), sentAtMs: z.number() }).nullable();

/**
 * Passes `sendRequest` the id of the resource that it creates. Attempts with the same `operationKey` share one id until
 * one succeeds, so the server replays a request whose response was lost. The id is stored, because the rider may leave
 * the screen or restart the app before retrying.
 */
export async function sendIdempotentRequest<Result>(
  localStore: LocalStore,
  operationKey: readonly unknown[],
  sendRequest: (id: string) => Promise<Result>,
): Promise<Result> {
  const storedAttempt = { key: `attempt.${hashKey(operationKey)}`, schema: attemptSchema, defaultValue: null };
  const previousAttempt = localStore.read(storedAttempt);
  const sentAtMs = Date.now();
  const isRetry = previousAttempt !== null && sentAtMs - previousAttempt.sentAtMs < RETRY_WINDOW_MS;
  const id = isRetry ? previousAttempt.id : randomUUID();

  localStore.write(storedAttempt, { id, sentAtMs });
  const result = await sendRequest(id);
  localStore.delete(storedAttempt);
  return result;
}
