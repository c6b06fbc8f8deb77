import type { Message } from '@campus-ride/domain/messages/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { z } from 'zod';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import type { StoredValue } from '../storage/local-store';
import { useMessagesQuery, type ConversationId } from './queries';
import { UNSENT_MESSAGES } from './unsent-messages';

const MAX_READ_ID_COUNT = 50;

/** Newest first. Reading a message also reads those before it. */
const READ_MESSAGE_IDS: StoredValue<string[]> = {
  key: 'messages.readIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export interface ConversationMessage extends Message {
  isUnsent?: boolean;
}

export interface Conversation {
  query: UseQueryResult<Message[]>;
  /** The stored messages, then those that this device has not sent yet. */
  messages: ConversationMessage[];
  unreadMessages: Message[];
  markRead: () => void;
  /** Stores the message, which `useMessageOutbox` then sends. `text` must match `messageTextSchema`. */
  sendMessage: (text: string) => void;
}

export function useConversation({ bookingId, rideId }: ConversationId): Conversation {
  const { localStore, serverClock } = useAppRuntime();
  const query = useMessagesQuery({ bookingId, rideId });
  const [outboxMessages] = useStoredValue(UNSENT_MESSAGES);
  const [readIds] = useStoredValue(READ_MESSAGE_IDS);

  const storedMessages = query.data ?? [];
  const unsentMessages = outboxMessages
    .filter((message) => message.bookingId === bookingId && message.rideId === rideId)
    .filter((message) => !storedMessages.some(({ id }) => id === message.id))
    .map(({ id, text, writtenAt }) => ({ id, text, writtenAt, senderName: '', isOwn: true, isUnsent: true }));
  const receivedMessages = storedMessages.filter(({ isOwn }) => !isOwn);
  const lastReadIndex = receivedMessages.map(({ id }) => readIds.includes(id)).lastIndexOf(true);
  const unreadMessages = receivedMessages.slice(lastReadIndex + 1);
  const newestUnreadId = unreadMessages.at(-1)?.id;

  const markRead = useCallback(() => {
    if (newestUnreadId === undefined) return;
    localStore.write(
      READ_MESSAGE_IDS,
      [newestUnreadId, ...localStore.read(READ_MESSAGE_IDS)].slice(0, MAX_READ_ID_COUNT),
    );
  }, [localStore, newestUnreadId]);

  function sendMessage(text: string): void {
    const message = { id: randomUUID(), bookingId, rideId, text, writtenAt: serverClock.now().toISOString() };
    localStore.write(UNSENT_MESSAGES, [...localStore.read(UNSENT_MESSAGES), message]);
    markRead();
  }

  return { query, messages: [...storedMessages, ...unsentMessages], unreadMessages, markRead, sendMessage };
}
