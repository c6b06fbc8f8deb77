import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type {
  GpsReading,
  LocationTracker,
  OfferAlert,
  ReadingListener,
} from '@campus-ride/driver/src/device/driver-services';
import { createFakeDevice, type FakeDevice } from './fake-device';

class FakeLocationTracker implements LocationTracker {
  isStarted = false;
  readonly #location: FakeDevice['location'];
  #listener: ReadingListener | undefined;

  constructor(location: FakeDevice['location']) {
    this.#location = location;
  }

  /** Resolves once the app has handled the reading, including any report to the server. */
  async emitReading({ lat, lng }: Coordinates, overrides: Partial<GpsReading> = {}) {
    await this.#listener?.([
      { lat, lng, headingDegrees: 90, accuracyMeters: 5, timestampMs: Date.now(), ...overrides },
    ]);
  }

  setListener(listener: ReadingListener) {
    this.#listener = listener;
  }

  startUpdates() {
    this.isStarted = this.#location.isOn;
    return Promise.resolve(this.isStarted);
  }

  stopUpdates() {
    this.isStarted = false;
    return Promise.resolve();
  }
}

class FakeOfferAlert implements OfferAlert {
  isPlaying = false;

  startAlert() {
    this.isPlaying = true;
  }

  stopAlert() {
    this.isPlaying = false;
  }
}

export function createFakeDriverDevice(device: FakeDevice = createFakeDevice()) {
  return { ...device, locationTracker: new FakeLocationTracker(device.location), offerAlert: new FakeOfferAlert() };
}
