import type { LocationService, PermissionStatus } from '@campus-ride/client/device-types/device-services';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

export class FakeLocation implements LocationService {
  permission: PermissionStatus = 'granted';
  /** The user's response to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  /** The device's location switch. */
  isOn = true;
  #position: Coordinates | null = null;
  #positionAgeMs = 0;
  readonly #listeners = new Set<(position: Coordinates) => void>();

  setPosition({ lat, lng }: Coordinates, { ageMs = 0 } = {}) {
    this.#position = { lat, lng };
    this.#positionAgeMs = ageMs;
    this.#listeners.forEach((listener) => listener({ lat, lng }));
  }

  getPermission() {
    return Promise.resolve(this.permission);
  }

  requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  }

  isDeviceLocationOn() {
    return this.isOn;
  }

  requestDeviceLocation() {
    this.isOn = true;
    return Promise.resolve();
  }

  getLastKnownPosition(maxAgeMs: number) {
    const isUsable = this.permission === 'granted' && this.#positionAgeMs <= maxAgeMs;
    return Promise.resolve(isUsable ? this.#position : null);
  }

  watchPosition(listener: (position: Coordinates) => void) {
    this.#listeners.add(listener);
    return Promise.resolve(() => void this.#listeners.delete(listener));
  }
}
