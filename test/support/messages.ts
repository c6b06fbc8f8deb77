import { randomUUID } from 'node:crypto';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import {
  listMessagesEndpoint,
  sendMessageEndpoint,
  setPickupNoteEndpoint,
} from '@campus-ride/domain/messages/endpoints';
import type { MessageRequest } from '@campus-ride/domain/messages/schemas';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

export function sendTestMessage(
  app: TestApp,
  sender: TestUser,
  { id, rideId }: Pick<Booking, 'id' | 'rideId'>,
  overrides: Partial<MessageRequest> = {},
) {
  const writtenAt = app.context.clock.now().toISOString();
  const body = { id: randomUUID(), text: 'By the blue kiosk', writtenAt, rideId, ...overrides };
  return sender.api.request(sendMessageEndpoint, { params: { id }, body });
}

export async function fetchMessageTexts(user: TestUser, { id }: Pick<Booking, 'id'>) {
  return (await user.api.request(listMessagesEndpoint, { params: { id } })).map(({ text }) => text);
}

export function setTestPickupNote(rider: TestUser, { id }: Pick<Booking, 'id'>, text: string | null) {
  return rider.api.request(setPickupNoteEndpoint, { params: { id }, body: { text } });
}
