import type { Booking } from '@campus-ride/domain/bookings/schemas';
import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  getDriverStateEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import { getRoadPoint } from '@campus-ride/domain/dispatch/get-road-point';
import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { GpsFix } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { registerDriver } from '@campus-ride/server/features/driver-management/register-driver';
import type { TestApp } from './create-test-app.ts';
import { createTestRider, type TestRiderOptions, type TestUser } from './users.ts';

const DEFAULT_STOP_NAME = 'Great Hall';

export interface TestDriver extends TestUser {
  /** The last reported position. */
  position: Coordinates;
}

interface TestDriverOptions extends Pick<TestRiderOptions, 'email' | 'phone' | 'trustedContact'> {
  name?: string;
  campusId?: string;
  plate?: string;
  position?: Coordinates;
  isOnDuty?: boolean;
}

export function createTestFix(app: TestApp, { lat, lng }: Coordinates, overrides: Partial<GpsFix> = {}): GpsFix {
  return {
    lat,
    lng,
    headingDegrees: 90,
    accuracyMeters: 5,
    recordedAt: app.context.clock.now().toISOString(),
    ...overrides,
  };
}

async function getDefaultPosition(app: TestApp, campusId: string) {
  const { stops } = await getCampus(app.context.database, campusId);
  const stop = stops.find(({ name }) => name === DEFAULT_STOP_NAME) ?? stops[0];
  if (!stop) throw new Error(`campus ${campusId} has no stops`);
  return stop;
}

/** Also renews the position of a driver who is already on duty, and offers them any waiting booking. */
export function startTestDuty(app: TestApp, driver: TestDriver) {
  return driver.api.request(setDutyEndpoint, { body: { isOnDuty: true, fix: createTestFix(app, driver.position) } });
}

const plateCountByOwner = new WeakMap<object, number>();

/** One driver at a time is on duty in a car, so each gets another plate. The first of each `owner` is AS 4821-24. */
export function createTestPlate(owner: object) {
  const plateCount = plateCountByOwner.get(owner) ?? 0;
  plateCountByOwner.set(owner, plateCount + 1);
  return `AS ${4821 + plateCount}-24`;
}

/** The driver is on duty at Great Hall, in a white Toyota Vitz, unless `options` says otherwise. */
export async function createTestDriver(app: TestApp, options: TestDriverOptions = {}): Promise<TestDriver> {
  const { name = 'Kwame Mensah', campusId = app.campusId, plate = createTestPlate(app), isOnDuty = true } = options;
  const user = await createTestRider(app, { ...options, name, campusId });
  await registerDriver(app.context, {
    ...user,
    name,
    campusId,
    plate,
    vehicleModel: 'Toyota Vitz',
    vehicleColor: 'White',
  });

  const driver = { ...user, position: options.position ?? (await getDefaultPosition(app, campusId)) };
  if (isOnDuty) await startTestDuty(app, driver);
  return driver;
}

export function reportTestPosition(app: TestApp, driver: TestDriver, position = driver.position) {
  driver.position = position;
  return driver.api.request(reportPositionEndpoint, { body: { fixes: [createTestFix(app, position)] } });
}

export function fetchTestDriverState(driver: TestUser) {
  return driver.api.request(getDriverStateEndpoint, {});
}

export async function fetchTestOffer(driver: TestUser) {
  const { offer } = await fetchTestDriverState(driver);
  if (!offer) throw new Error(`driver ${driver.id} has no open offer`);
  return offer;
}

export async function acceptTestOffer(app: TestApp, driver: TestDriver) {
  // A driver gets no offers once the clock has advanced a minute past their last report.
  await startTestDuty(app, driver);
  const offer = await fetchTestOffer(driver);
  return driver.api.request(acceptOfferEndpoint, { params: { id: offer.id } });
}

/** An accurate position at the booking's waypoint, or null if the driver has no such waypoint. */
export async function fetchWaypointPosition(driver: TestUser, { id }: Pick<Booking, 'id'>, kind: WaypointKind) {
  const { waypoints } = await fetchTestDriverState(driver);
  const waypoint = waypoints.find((candidate) => candidate.bookingId === id && candidate.kind === kind);
  return waypoint ? { ...getRoadPoint(waypoint), accuracyMeters: 5 } : null;
}

/** The arrival carries a position at the pickup. The car's reported position does not change. */
export async function arriveAtTestPickup(driver: TestUser, booking: Pick<Booking, 'id'>) {
  const position = await fetchWaypointPosition(driver, booking, 'pickup');
  return driver.api.request(arriveAtPickupEndpoint, { params: { id: booking.id }, body: { position } });
}

export function pickUpTestRider(driver: TestUser, { id, pickupCode }: Pick<Booking, 'id' | 'pickupCode'>) {
  return driver.api.request(pickUpRiderEndpoint, { params: { id }, body: { pickupCode } });
}

/** Takes a booking that is offered to `driver` to `onTrip`. */
export async function startTestTrip(app: TestApp, driver: TestDriver, booking: Pick<Booking, 'id' | 'pickupCode'>) {
  await acceptTestOffer(app, driver);
  await arriveAtTestPickup(driver, booking);
  return pickUpTestRider(driver, booking);
}
