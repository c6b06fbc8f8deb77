import { once } from 'node:events';
import { isFinalStatus } from '@campus-ride/domain/bookings/booking-machine';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { bookingServerMessageSchema } from '@campus-ride/domain/bookings/socket-messages';
import { openSocket } from '../../bench/load/open-socket.ts';
import type { Simulation } from './simulation.ts';

/** Rejects if the socket closes, or a heartbeat reveals a lost update, before the booking ends. */
async function receiveFinalSnapshot(url: string, sessionToken: string, signal: AbortSignal) {
  const snapshots: Booking[] = [];
  const lastMessage = Promise.withResolvers<null>();
  const socket = await openSocket({
    url,
    sessionToken,
    messageSchema: bookingServerMessageSchema,
    onMessage: (message) => {
      if (message.type === 'snapshot') snapshots.push(message.booking);
      const isLast =
        message.type === 'snapshot'
          ? isFinalStatus(message.booking.status)
          : message.version !== snapshots.at(-1)?.version;
      if (isLast) lastMessage.resolve(null);
    },
  });
  if (socket.readyState === socket.OPEN) await Promise.race([lastMessage.promise, once(socket, 'close', { signal })]);
  socket.close();

  const finalSnapshot = snapshots.find(({ status }) => isFinalStatus(status));
  if (!finalSnapshot) throw new Error(`${url} sent no snapshot with a final status`);
  return finalSnapshot;
}

/** Never polls, so it resolves only if reconnection and heartbeats recover the updates that a fault lost. */
export function waitForBookingEnd({ network, signal }: Simulation, sessionToken: string, bookingId: string) {
  return network.retryOnRandomServer((serverUrl) =>
    receiveFinalSnapshot(`${serverUrl}/booking/${bookingId}`, sessionToken, signal),
  );
}
