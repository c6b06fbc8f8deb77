import { randomUUID } from 'node:crypto';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { createStopLocation } from '@campus-ride/domain/campuses/trip-location';
import { saveTripEndpoint } from '@campus-ride/domain/saved-trips/endpoints';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { buildApp } from '@campus-ride/server/app';
import type { AppContext } from '@campus-ride/server/context';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { createSession } from '@campus-ride/server/features/auth/sessions';
import { eraseNotifications } from '@campus-ride/server/features/notifications/erase-user-data';
import { TestClock } from 'pg-boss';
import type { Trip } from '../book-trip.ts';
import { createHttpClient } from '../http-client.ts';
import { seedTopUp } from '../seed-top-up.ts';
import { completeDemoRide, type DemoClients } from './complete-demo-ride.ts';

const TOP_UP_PESEWAS = 5000;
const HISTORY_DAY_COUNT = 3;
const FIRST_RIDE_HOUR = 9;
const DESTINATION_CATEGORIES = ['service', 'academic'];

interface DemoParticipants {
  campus: Campus;
  riderId: string;
  driverId: string;
}

async function seedTrips(clients: DemoClients, { id: campusId, stops }: Campus): Promise<void> {
  const residence = stops.find((stop) => stop.category === 'residence');

  for (const category of DESTINATION_CATEGORIES) {
    const destination = stops.find((stop) => stop.category === category);
    if (!residence || !destination) continue;

    const trip: Trip = {
      campusId,
      pickup: createStopLocation(residence),
      dropOff: createStopLocation(destination),
      seatCount: 1,
      isShared: true,
      paymentMethod: 'wallet',
    };
    await clients.clock.setTime(clients.clock.now() + DAY_MS);
    await completeDemoRide(clients, trip);
    await clients.rider.request(saveTripEndpoint, { body: { ...trip, id: randomUUID() } });
  }
}

/** Calls the public API of a temporary server whose clock is in the past, so the history obeys every invariant. */
export async function seedDemoHistory(
  context: AppContext,
  { campus, riderId, driverId }: DemoParticipants,
): Promise<void> {
  const clock = new TestClock(
    convertToCampusTime(context.clock.now()).subtract(HISTORY_DAY_COUNT, 'day').hour(FIRST_RIDE_HOUR).toDate(),
  );
  const pastContext: AppContext = { ...context, clock: { now: () => new Date(clock.now()) } };
  await using app = await buildApp(pastContext);
  const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  await seedTopUp(pastContext, riderId, TOP_UP_PESEWAS);
  const rider = createHttpClient(serverUrl, await createSession(context, riderId));
  const driver = createHttpClient(serverUrl, await createSession(context, driverId));
  await seedTrips({ rider, driver, clock }, campus);

  // Otherwise the notifications of those rides would be sent by SMS now.
  await runInTransaction(context, (transaction) => eraseNotifications(transaction, riderId));
}
