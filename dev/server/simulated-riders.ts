import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { createSession } from '@campus-ride/server/features/auth/sessions';
import { listOpenBookings } from '@campus-ride/server/features/booking-records/queries';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { acknowledgeNotifications } from '@campus-ride/server/features/notifications/fallback-sms';
import { range } from 'd3-array';
import { z } from 'zod';
import { bookTrip, generateTrip } from './book-trip.ts';
import { createSignInDetails, generateName } from './fictional-people.ts';
import { createHttpClient, type HttpClient } from './http-client.ts';
import type { Simulation, SimulationOptions } from './start-simulation.ts';

const MAX_RIDER_COUNT = 200;
const MEAN_BOOKING_DELAY_MS = 30 * SECOND_MS;

interface SimulatedRider {
  id: string;
  api: HttpClient;
}

export function parseSimulatedRiderCount(text = ''): number {
  const { data: riderCount } = z.int().min(0).max(MAX_RIDER_COUNT).safeParse(Number(text));
  if (riderCount !== undefined) return riderCount;
  throw new Error(`SIMULATED_RIDER_COUNT must be an integer from 0 to ${MAX_RIDER_COUNT}, received "${text}"`);
}

async function createRider(
  { context, serverUrl, campusId }: SimulationOptions,
  index: number,
): Promise<SimulatedRider> {
  const details = createSignInDetails('simulated-rider', campusId, index);
  const { id } = await context.database
    .insertInto('users')
    .values({ ...details, name: generateName(MAX_RIDER_COUNT - index), campusId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ campusId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, api: createHttpClient(serverUrl, await createSession(context, id)) };
}

/** Each rider books a random cash ride through the public API, a random time after their previous one has ended. */
export async function createSimulatedRiders(options: SimulationOptions & { riderCount: number }): Promise<Simulation> {
  const { database, logger } = options.context;
  const riders = await Array.fromAsync(range(options.riderCount), (index) => createRider(options, index));

  async function bookNextRide({ id, api }: SimulatedRider): Promise<void> {
    try {
      if ((await listOpenBookings(database, id)).length > 0) return;
      await bookTrip(api, generateTrip(await getCampus(database, options.campusId), Math.random));
    } catch (error) {
      logger.warn({ err: error, riderId: id }, 'simulated booking failed');
    }
  }

  async function runStep(elapsedMs: number): Promise<void> {
    // Fallback SMS would otherwise bury the sign-in codes in the terminal and the outbox.
    for (const { id } of riders) await acknowledgeNotifications(database, id);
    await Promise.all(riders.filter(() => Math.random() < elapsedMs / MEAN_BOOKING_DELAY_MS).map(bookNextRide));
  }
  return { runStep };
}
