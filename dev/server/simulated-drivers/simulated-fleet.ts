import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '@campus-ride/server/context';
import { findUserByEmail } from '@campus-ride/server/features/auth/queries';
import { createSession } from '@campus-ride/server/features/auth/sessions';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { registerDriver } from '@campus-ride/server/features/driver-management/register-driver';
import { findDriverPosition, listOnlineDrivers } from '@campus-ride/server/features/drivers/position-queries';
import { SimulatedCar } from '../../simulated-car.ts';
import { createSignInDetails } from '../fictional-people.ts';
import { createHttpClient } from '../http-client.ts';
import type { Simulation, SimulationOptions } from '../start-simulation.ts';
import { SimulatedDriver, type GetPickupCode } from './simulated-driver.ts';

// Long enough for the rider to see the arrival screen and the pickup code.
const BOARDING_DURATION_MS = 6 * SECOND_MS;

const DRIVER_PROFILES = [
  { name: 'Kwame Mensah', vehicleModel: 'Toyota Vitz', vehicleColor: 'White', plate: 'AS 4821-24' },
  { name: 'Abena Boateng', vehicleModel: 'Kia Picanto', vehicleColor: 'Silver', plate: 'GR 1937-25' },
  { name: 'Yaw Darko', vehicleModel: 'Hyundai i10', vehicleColor: 'Blue', plate: 'GT 6052-23' },
  { name: 'Ibrahim Sulley', vehicleModel: 'Toyota Yaris', vehicleColor: 'Grey', plate: 'GE 7714-26' },
  { name: 'Esi Quansah', vehicleModel: 'Suzuki Swift', vehicleColor: 'Red', plate: 'GW 3308-25' },
  { name: 'Selorm Agbeko', vehicleModel: 'Nissan March', vehicleColor: 'Black', plate: 'GN 5186-24' },
];

interface SimulatedFleetOptions extends SimulationOptions {
  /** A simulated driver cannot ask the rider for the code, and the driver API never returns it. */
  getPickupCode: GetPickupCode;
}

/** Returns the ids of the campus's simulated drivers, and registers any that is missing. */
export function ensureSimulatedDrivers(context: AppContext, campusId: string): Promise<string[]> {
  return Array.fromAsync(DRIVER_PROFILES, async (profile, index) => {
    const details = { ...profile, ...createSignInDetails('simulated-driver', campusId, index), campusId };
    return (await findUserByEmail(context.database, details.email))?.id ?? registerDriver(context, details);
  });
}

async function createDrivers(options: SimulatedFleetOptions): Promise<Map<string, SimulatedDriver>> {
  const { context, serverUrl, campusId, getPickupCode } = options;
  const { database, clock } = context;
  const campus = await getCampus(database, campusId);
  const router = await context.routerProvider.getRouter(campus, clock.now());

  const driverById = new Map<string, SimulatedDriver>();
  for (const [index, driverId] of (await ensureSimulatedDrivers(context, campusId)).entries()) {
    const stop = campus.stops[Math.floor((index * campus.stops.length) / DRIVER_PROFILES.length)];
    if (!stop) throw new Error(`campus ${campusId} has no stops`);

    const api = createHttpClient(serverUrl, await createSession(context, driverId));
    const car = new SimulatedCar((await findDriverPosition(database, driverId)) ?? router.snapToRoad(stop));
    car.alignWithPath(router.snapToRoad(car.getFix(clock.now())).arcPositions[0]?.arc.points ?? []);
    driverById.set(
      driverId,
      new SimulatedDriver({ api, car, clock, getPickupCode, boardingDurationMs: BOARDING_DURATION_MS }),
    );
  }
  return driverById;
}

/** While a person is on duty, the simulated drivers finish their trips and go off duty, so the person gets every offer. */
export async function createSimulatedFleet(options: SimulatedFleetOptions): Promise<Simulation> {
  const { database, clock, logger } = options.context;
  const driverById = await createDrivers(options);

  async function runStep(elapsedMs: number): Promise<void> {
    const onlineDrivers = await listOnlineDrivers(database, options.campusId, clock.now());
    const isPersonOnDuty = onlineDrivers.some(({ driverId }) => !driverById.has(driverId));

    await Promise.all(
      [...driverById].map(async ([driverId, driver]) => {
        try {
          await driver.setDuty(!isPersonOnDuty);
          await driver.runStep(elapsedMs);
        } catch (error) {
          logger.warn({ err: error, driverId }, 'simulated driver step failed');
        }
      }),
    );
  }
  return { runStep };
}
