import { randomUUID } from 'node:crypto';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TestUser } from '@campus-ride/test-support/users';
import type { Simulation } from './simulation.ts';

// As in the apps, an attempt that a frozen process has received is abandoned and repeated.
const ATTEMPT_TIMEOUT_MS = 15 * SECOND_MS;

export async function sendSos(
  { network, pendingSosIds, acknowledged }: Simulation,
  rider: TestUser,
  booking: Booking | null,
) {
  const id = randomUUID();
  const triggeredAt = new Date().toISOString();
  const bookingId = booking?.id ?? null;
  const position = booking && { ...booking.pickup, reportedAt: triggeredAt };

  pendingSosIds.add(id);
  await network.createApiClient(rider.sessionToken, ATTEMPT_TIMEOUT_MS).request(reportSosEndpoint, {
    params: { id },
    body: { actorType: 'rider', bookingId, position, triggeredAt, wasComposerOpened: false, isMarkedSafe: false },
  });
  pendingSosIds.delete(id);
  acknowledged.sosEventIds.push(id);
}
