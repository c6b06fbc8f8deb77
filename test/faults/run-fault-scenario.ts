import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { closeCoreContext } from '@campus-ride/server/core-context';
import type { Database } from '@campus-ride/server/database/schema';
import { getCampusBySlug } from '@campus-ride/server/features/campuses/get-campus';
import { cloneTemplateDatabase } from '@campus-ride/test-support/test-database';
import { FaultInjector } from './fault-injector.ts';
import { LossyNetwork } from './lossy-network.ts';
import { startProviderSimulator, type ProviderSimulator } from './provider-simulator.ts';
import { readStoredState, readUnfinishedWork } from './read-stored-state.ts';
import { runDriver } from './run-driver.ts';
import { SeededRandom } from './seeded-random.ts';
import { openServerContext } from './server-context.ts';
import { ServerProcess } from './server-process.ts';
import { SimulatedRider } from './simulated-rider.ts';
import type { Simulation } from './simulation.ts';

const CONCURRENT_RIDER_COUNT = 16;
const DRIVER_COUNT = 10;
const RIDES_PER_RIDER = 5;

// Covers the retry of a killed process's jobs, and several runs of payment reconciliation.
const RECOVERY_TIMEOUT_MS = 4 * MINUTE_MS;

interface ScenarioOptions {
  rideCount: number;
  seed: number;
  /** The scenario rejects if it takes longer, which is how a booking that never ends is detected. */
  timeoutMs: number;
}

async function runRiders(simulation: Simulation, injector: FaultInjector, random: SeededRandom, rideCount: number) {
  let unassignedRideCount = rideCount;

  async function runRidersInSequence() {
    while (unassignedRideCount > 0) {
      const riderRideCount = Math.min(RIDES_PER_RIDER, unassignedRideCount);
      unassignedRideCount -= riderRideCount;
      const rider = await SimulatedRider.createRider(simulation, random.createChild());
      for (let rideIndex = 0; rideIndex < riderRideCount; rideIndex += 1) {
        await rider.takeRide();
        await injector.handleRideEnd();
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_RIDER_COUNT }, runRidersInSequence));
}

/** Returns the work that is still unfinished when the servers have recovered or the timeout has passed. */
async function waitForRecovery(database: Database, providers: ProviderSimulator) {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  for (;;) {
    const work = await readUnfinishedWork(database, [...providers.chargedPesewasByReference.keys()]);
    if (Object.values(work).flat().length === 0 || Date.now() > deadlineMs) return work;
    await setTimeout(SECOND_MS);
  }
}

export type ScenarioResult = Awaited<ReturnType<typeof runFaultScenario>>;

export async function runFaultScenario({ rideCount, seed, timeoutMs }: ScenarioOptions) {
  await using resources = new AsyncDisposableStack();
  const { url: databaseUrl } = resources.adopt(await cloneTemplateDatabase(), (database) => database.drop());
  const providers = resources.use(await startProviderSimulator());
  const context = resources.adopt(await openServerContext(databaseUrl, providers.url), closeCoreContext);
  // Otherwise this process, which receives no injected fault, would supervise the servers' jobs.
  await context.jobQueue.stop();

  const servers = ['server-1', 'server-2'].map((name) =>
    resources.use(new ServerProcess(name, databaseUrl, providers.url)),
  );
  const controller = resources.adopt(new AbortController(), (adopted) => adopted.abort());
  const signal = AbortSignal.any([controller.signal, AbortSignal.timeout(timeoutMs)]);
  setMaxListeners(CONCURRENT_RIDER_COUNT + DRIVER_COUNT, signal);

  const { database } = context;
  const random = new SeededRandom(seed);
  const network = new LossyNetwork(servers, random.createChild(), signal);
  const injector = new FaultInjector({ servers, providers, database }, random.createChild());
  const { id: campusId, stops } = await getCampusBySlug(database, 'sample');
  const simulation: Simulation = {
    context,
    network,
    campusId,
    stops,
    signal,
    pickupCodeByBookingId: new Map(),
    paymentIds: [],
    sosEventIds: [],
  };

  // `runDriver` never resolves, so these races only propagate a driver's failure.
  const driverRuns = Promise.all(
    Array.from({ length: DRIVER_COUNT }, () => runDriver(simulation, random.drawItem(stops))),
  );
  await Promise.race([driverRuns, runRiders(simulation, injector, random, rideCount)]);
  const recovery = waitForRecovery(database, providers);
  await Promise.race([driverRuns, recovery]);

  return {
    acknowledged: {
      bookingIds: [...simulation.pickupCodeByBookingId.keys()].sort(),
      paymentIds: simulation.paymentIds.toSorted(),
      sosEventIds: simulation.sosEventIds.toSorted(),
    },
    stored: await readStoredState(database),
    unfinished: await recovery,
    chargedPesewasByReference: providers.chargedPesewasByReference,
    faultCounts: { ...injector.faultCounts, droppedResponse: network.droppedResponseCount },
    requestCount: network.requestCount,
    crashCounts: servers.map((server) => server.crashCount),
    errorMessages: servers.flatMap((server) => [...server.errorMessages]),
  };
}
