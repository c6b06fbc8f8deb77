import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import { sendMessageEndpoint } from '@campus-ride/domain/messages/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useRef } from 'react';
import { useRetryWhileOnline } from '../connection/use-retry-while-online';
import { hasErrorCode } from '../errors/classify-error';
import { getErrorMessage } from '../errors/get-error-message';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import { cacheSentMessage } from './queries';
import { UNSENT_MESSAGES, type UnsentMessage } from './unsent-messages';

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** A retry after one of these would fail in the same way. */
const REFUSAL_CODES: ErrorCode[] = [
  'MESSAGE_NOT_ALLOWED',
  'MESSAGE_LIMIT_REACHED',
  'NOT_FOUND',
  'INVALID_REQUEST',
  'ID_CONFLICT',
];

/** Sends the stored messages one at a time, in order, until the server accepts or refuses each. Mount it once. */
export function useMessageOutbox(): void {
  const { api, localStore, queryClient, services } = useAppRuntime();
  const showToast = useToast();
  const [[nextMessage]] = useStoredValue(UNSENT_MESSAGES);
  const inFlightIdsRef = useRef(new Set<string>());

  function removeMessage(messageId: string): void {
    const remainingMessages = localStore.read(UNSENT_MESSAGES).filter(({ id }) => id !== messageId);
    localStore.write(UNSENT_MESSAGES, remainingMessages);
  }

  async function sendMessage({ bookingId, ...body }: UnsentMessage): Promise<void> {
    try {
      const message = await api.request(sendMessageEndpoint, { params: { id: bookingId }, body });
      cacheSentMessage(queryClient, { bookingId, rideId: body.rideId }, message);
      removeMessage(body.id);
    } catch (error) {
      reportUnexpectedError(services.errorReporter, error);
      if (!REFUSAL_CODES.some((code) => hasErrorCode(error, code))) return;
      removeMessage(body.id);
      showToast(`Your message wasn’t sent. ${getErrorMessage(error)}`);
    }
  }

  useRetryWhileOnline(nextMessage?.id, RETRY_INTERVAL_MS, (messageId) => {
    const inFlightIds = inFlightIdsRef.current;
    if (!nextMessage || inFlightIds.has(messageId)) return;
    inFlightIds.add(messageId);
    void sendMessage(nextMessage).finally(() => inFlightIds.delete(messageId));
  });
}
