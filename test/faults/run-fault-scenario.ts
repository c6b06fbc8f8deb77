import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { closeCoreContext } from '@campus-ride/server/core-context';
import { createLogger } from '@campus-ride/server/create-logger';
import type { Database } from '@campus-ride/server/database/schema';
import { getCampusBySlug } from '@campus-ride/server/features/campuses/get-campus';
import { setTestCommission } from '@campus-ride/test-support/payouts';
import { cloneTemplateDatabase } from '@campus-ride/test-support/test-database';
import { FaultInjector } from './fault-injector.ts';
import { LossyNetwork } from './lossy-network.ts';
import { startProviderSimulator, type ProviderSimulator } from './provider-simulator.ts';
import { readStoredState, readUnfinishedWork } from './read-stored-state.ts';
import { runDriver } from './run-driver.ts';
import { runPayouts, readStoredPayouts } from './run-payouts.ts';
import { SeededRandom } from './seeded-random.ts';
import { openServerContext } from './server-context.ts';
import { ServerProcess } from './server-process.ts';
import { SimulatedRider } from './simulated-rider.ts';
import { createSimulatedUser, type Simulation } from './simulation.ts';

const SERVER_COUNT = 2;
const CONCURRENT_RIDER_COUNT = 16;
const DRIVER_COUNT = 10;
const RIDES_PER_RIDER = 5;
const COMMISSION_PERCENT = 5;

// Restarts at each sign of progress, so a slow machine does not reach it. It covers the retry of a killed process's
// jobs, and several runs of payment reconciliation.
const PROGRESS_TIMEOUT_MS = 5 * MINUTE_MS;

async function runRiders(simulation: Simulation, injector: FaultInjector, random: SeededRandom, rideCount: number) {
  let unassignedRideCount = rideCount;
  const timeout = Promise.withResolvers<never>();
  using progressTimer = globalThis.setTimeout(
    () => timeout.reject(new Error(`no ride ended in ${PROGRESS_TIMEOUT_MS} ms`)),
    PROGRESS_TIMEOUT_MS,
  );

  async function runRidersInSequence() {
    while (unassignedRideCount > 0) {
      const riderRideCount = Math.min(RIDES_PER_RIDER, unassignedRideCount);
      unassignedRideCount -= riderRideCount;
      const user = await createSimulatedUser(simulation);
      const rider = new SimulatedRider(simulation, random.createChild(), user);
      simulation.activeRiders.add(user);
      for (let rideIndex = 0; rideIndex < riderRideCount; rideIndex += 1) {
        await rider.takeRide();
        progressTimer.refresh();
        await injector.handleRideEnd();
      }
      simulation.activeRiders.delete(user);
    }
  }
  await Promise.race([
    timeout.promise,
    Promise.all(Array.from({ length: CONCURRENT_RIDER_COUNT }, runRidersInSequence)),
  ]);
}

/** Returns the work that is still unfinished when the servers have recovered or have stopped making progress. */
async function waitForRecovery(database: Database, providers: ProviderSimulator) {
  let minItemCount = Infinity;
  let deadlineMs = Infinity;
  for (;;) {
    const work = await readUnfinishedWork(database, [...providers.chargedPesewasByReference.keys()]);
    const itemCount = Object.values(work).flat().length;
    if (itemCount < minItemCount) {
      minItemCount = itemCount;
      deadlineMs = Date.now() + PROGRESS_TIMEOUT_MS;
    }
    if (itemCount === 0 || Date.now() > deadlineMs) return work;
    await setTimeout(SECOND_MS);
  }
}

export type ScenarioResult = Awaited<ReturnType<typeof runFaultScenario>>;

export async function runFaultScenario({ rideCount, seed }: { rideCount: number; seed: number }) {
  await using resources = new AsyncDisposableStack();
  const { url: databaseUrl } = resources.adopt(await cloneTemplateDatabase(), (database) => database.drop());
  const providers = resources.use(await startProviderSimulator());
  const context = await openServerContext(databaseUrl, providers.url, createLogger('error'));
  resources.adopt(context, closeCoreContext);
  // Otherwise this process, which receives no injected fault, would supervise the servers' jobs.
  await context.jobQueue.stop({ close: false });

  const servers = Array.from({ length: SERVER_COUNT }, () =>
    resources.use(new ServerProcess(databaseUrl, providers.url)),
  );
  const { signal } = resources.adopt(new AbortController(), (controller) => controller.abort());
  setMaxListeners(Infinity, signal);

  const { database } = context;
  const random = new SeededRandom(seed);
  const network = new LossyNetwork(servers, random.createChild(), signal);
  const { id: campusId, stops } = await getCampusBySlug(database, 'sample');
  const simulation: Simulation = {
    context,
    network,
    backdatedNetwork: new LossyNetwork(servers, random.createChild(), signal, 'backdatedUrl'),
    campusId,
    stops,
    signal,
    pickupCodeByBookingId: new Map(),
    activeRiders: new Set(),
    pendingSosIds: new Set(),
    acknowledged: {
      bookingIds: [],
      cancelledBookingIds: [],
      memberIds: [],
      paymentIds: [],
      routineIds: [],
      sosEventIds: [],
    },
  };
  const injector = new FaultInjector({ servers, providers, simulation }, random.createChild());

  // `runDriver` never resolves, so these races only propagate a driver's failure.
  const driverRuns = Promise.all(
    Array.from({ length: DRIVER_COUNT }, () => runDriver(simulation, random.drawItem(stops))),
  );
  await setTestCommission(simulation, COMMISSION_PERCENT);
  const rides = Promise.race([driverRuns, runRiders(simulation, injector, random, rideCount)]);
  const payoutIds = await runPayouts(simulation, rides);
  const recovery = waitForRecovery(database, providers);
  await Promise.race([driverRuns, recovery]);
  for (const ids of Object.values(simulation.acknowledged)) ids.sort();

  return {
    acknowledged: simulation.acknowledged,
    stored: await readStoredState(database),
    unfinished: await recovery,
    chargedPesewasByReference: providers.chargedPesewasByReference,
    transferredPesewasByReference: providers.transferredPesewasByReference,
    payouts: { acknowledgedIds: payoutIds, ...(await readStoredPayouts(database)) },
    faultCounts: { ...injector.faultCounts, droppedResponse: network.droppedResponseCount },
    freezes: injector.freezes,
    sentSmsTexts: providers.sentSmsTexts,
    requestCount: network.requestCount,
    crashes: servers.flatMap((server) => server.crashes),
    errorMessages: servers.flatMap((server) => [...server.errorMessages]),
  };
}
