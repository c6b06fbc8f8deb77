import { EventEmitter, on } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { isFinalStatus } from '@campus-ride/domain/bookings/booking-machine';
import { getBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { bookingServerMessageSchema } from '@campus-ride/domain/bookings/socket-messages';
import { WebSocket } from 'ws';
import type { Simulation } from './simulation.ts';

const RECONNECT_DELAY_MS = 500;

/** Returns the latest state of `initialBooking` when it ends or when the socket closes. */
async function followSocket({ network, signal }: Simulation, sessionToken: string, initialBooking: Booking) {
  let booking = initialBooking;
  const serverUrl = network.selectServerUrl();
  if (!serverUrl) return booking;

  const socket = new WebSocket(`${serverUrl}/booking/${booking.id}`);
  // `on` rejects at an `error` event, so messages pass through an emitter that has none. `close` follows every error.
  const messages = new EventEmitter();
  socket.on('open', () => socket.send(JSON.stringify({ type: 'authenticate', token: sessionToken })));
  socket.on('message', (data) => messages.emit('message', data));
  socket.on('error', () => socket.terminate());
  socket.on('close', () => messages.emit('close'));

  for await (const [data] of on(messages, 'message', { signal, close: ['close'] })) {
    const message = bookingServerMessageSchema.parse(JSON.parse(String(data)));
    if (message.type === 'snapshot') {
      booking = message.booking;
    } else if ((message.version ?? 0) > booking.version) {
      booking = await network.createApiClient(sessionToken).request(getBookingEndpoint, { params: { id: booking.id } });
    }
    if (isFinalStatus(booking.status)) break;
  }
  socket.close();
  return booking;
}

/** Never polls, so it resolves only if reconnection and heartbeats recover the updates that a fault lost. */
export async function waitForBookingEnd(simulation: Simulation, sessionToken: string, initialBooking: Booking) {
  let booking = await followSocket(simulation, sessionToken, initialBooking);
  while (!isFinalStatus(booking.status)) {
    await setTimeout(RECONNECT_DELAY_MS, null, { signal: simulation.signal });
    booking = await followSocket(simulation, sessionToken, booking);
  }
}
