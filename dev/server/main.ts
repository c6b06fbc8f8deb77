import path from 'node:path';
import { DEFAULT_MIN_APP_VERSION } from '@campus-ride/domain/api/app-version';
import type { AppConfig } from '@campus-ride/server/context';
import { openCoreContext } from '@campus-ride/server/core-context';
import { createLogger } from '@campus-ride/server/create-logger';
import { exitOnError } from '@campus-ride/server/exit-on-error';
import { getBooking } from '@campus-ride/server/features/booking-records/queries';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { MAX_USER_REQUESTS_PER_MINUTE } from '@campus-ride/server/http/register-request-rate-limit';
import { createQueues } from '@campus-ride/server/jobs/create-queues';
import { DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR } from '@campus-ride/server/settings';
import { startServer } from '@campus-ride/server/start-server';
import { WORKERS } from '@campus-ride/server/workers';
import { DRIVER_PORT, listNetworkAddresses, OUTBOX_PORT, RIDER_PORT, SERVER_PORT } from '../addresses.ts';
import { ensureDevelopmentDatabase } from '../postgres-server.ts';
import { createFakeAdapters } from './create-fake-adapters.ts';
import { seedDemoAccounts } from './demo/seed-demo-accounts.ts';
import { seedCampusHistory } from './history/seed-campus-history.ts';
import { importDevelopmentCampus } from './import-development-campus.ts';
import { startOutbox } from './outbox.ts';
import { printInstructions } from './print-instructions.ts';
import { createSimulatedFleet } from './simulated-drivers/simulated-fleet.ts';
import { createSimulatedRiders, parseSimulatedRiderCount } from './simulated-riders.ts';
import { startSimulation } from './start-simulation.ts';

const POOL_SIZE = 8;
const SAMPLE_CAMPUS_DIRECTORY = path.join(import.meta.dirname, '../sample-campus');

const hosts = [...listNetworkAddresses(), 'localhost', '127.0.0.1'];
const [publicHost = 'localhost'] = hosts;
const config: AppConfig = {
  publicUrl: `http://${publicHost}:${SERVER_PORT}`,
  riderWebUrl: `http://localhost:${RIDER_PORT}`,
  secret: 'development-only-server-secret-value',
  metricsToken: 'development-only-metrics-token',
  corsOrigins: hosts.flatMap((host) => [`http://${host}:${RIDER_PORT}`, `http://${host}:${DRIVER_PORT}`]),
  trustedProxies: [],
  maxUnverifiedCodesPerHour: DEFAULT_MAX_UNVERIFIED_CODES_PER_HOUR,
  maxUserRequestsPerMinute: MAX_USER_REQUESTS_PER_MINUTE,
  webApps: [],
  errorReportOrigins: [],
  operator: { name: 'Akwaaba Transport Ltd', phone: null, email: 'help@rides.example' },
  minAppVersion: DEFAULT_MIN_APP_VERSION,
};

const databaseUrl = await exitOnError(ensureDevelopmentDatabase);
const simulatedRiderCount = await exitOnError(() => parseSimulatedRiderCount(process.env.SIMULATED_RIDER_COUNT));
const coreContext = await openCoreContext({ databaseUrl, poolSize: POOL_SIZE, logger: createLogger('warn') });
const outbox = await exitOnError(() => startOutbox(OUTBOX_PORT));
const context = { ...coreContext, ...createFakeAdapters(coreContext, outbox), config };

const campusDirectory = process.env.CAMPUS_DIRECTORY || SAMPLE_CAMPUS_DIRECTORY;
const campusId = await exitOnError(() => importDevelopmentCampus(context.database, campusDirectory));
const campus = await getCampus(context.database, campusId);

await createQueues(context.jobQueue, WORKERS);
const demoAccounts = await exitOnError(() => seedDemoAccounts(context, campus));
await exitOnError(() => seedCampusHistory(context, campus, demoAccounts.admin));

await exitOnError(() => startServer(context, { host: '0.0.0.0', port: SERVER_PORT }));
const simulation = { context, campusId, serverUrl: `http://127.0.0.1:${SERVER_PORT}` };
const fleet = await createSimulatedFleet({
  ...simulation,
  getPickupCode: async (bookingId) => (await getBooking(context.database, bookingId)).pickupCode,
});
startSimulation(fleet, context.logger);
startSimulation(await createSimulatedRiders({ ...simulation, riderCount: simulatedRiderCount }), context.logger);
printInstructions(campus.name, publicHost, demoAccounts);
