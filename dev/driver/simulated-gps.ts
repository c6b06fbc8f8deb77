import type { LocationService, PermissionStatus, Unsubscribe } from '@campus-ride/client/device-types/device-services';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { getCampusEndpoint } from '@campus-ride/domain/campuses/endpoints';
import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import {
  READING_INTERVAL_MS,
  type LocationTracker,
  type ReadingListener,
} from '@campus-ride/driver/src/device/driver-services';
import { getCachedDriverState } from '@campus-ride/driver/src/runtime/driver-state-cache';
import { SimulatedCar } from '../simulated-car';

/** Grants the permission without a prompt. It has no position, so an SOS uses the car's. */
export const simulatedLocationService: LocationService = {
  getPermission: () => Promise.resolve<PermissionStatus>('granted'),
  requestPermission: () => Promise.resolve<PermissionStatus>('granted'),
  isDeviceLocationOn: () => true,
  requestDeviceLocation: () => Promise.resolve(),
  getLastKnownPosition: () => Promise.resolve(null),
  watchPosition: () => Promise.resolve<Unsubscribe>(() => undefined),
};

async function getStartPosition({ api }: AppRuntime, state: DriverState): Promise<Coordinates> {
  if (state.position) return state.position;
  const { stops } = await api.request(getCampusEndpoint, { params: { id: state.campusId } });
  const centroid = calculateCentroid(stops);
  return findNearestStop(stops, centroid) ?? centroid;
}

/** Drives the route that the server assigns, so that one person at a desk can be both rider and driver. */
export function createSimulatedLocationTracker(runtime: AppRuntime): LocationTracker {
  let listener: ReadingListener | undefined;
  let car: SimulatedCar | undefined;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  async function driveCar(): Promise<void> {
    const state = getCachedDriverState(runtime);
    if (!state) return;

    car ??= new SimulatedCar(await getStartPosition(runtime, state));
    car.followRoute(state);
    car.drive(READING_INTERVAL_MS);
    const { recordedAt, ...position } = car.getFix(new Date());
    await listener?.([{ ...position, timestampMs: Date.parse(recordedAt) }]);
  }

  return {
    setListener(nextListener): void {
      listener = nextListener;
    },
    startUpdates(): Promise<boolean> {
      intervalId ??= setInterval(
        () => void driveCar().catch(runtime.services.errorReporter.reportError),
        READING_INTERVAL_MS,
      );
      return Promise.resolve(true);
    },
    stopUpdates(): Promise<void> {
      clearInterval(intervalId);
      intervalId = undefined;
      return Promise.resolve();
    },
  };
}
