import type { PositionListener, SosBackgroundService } from '@campus-ride/client/device-types/device-services';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

export class FakeSosBackgroundService implements SosBackgroundService {
  #listener: PositionListener | null = null;

  get isRunning() {
    return this.#listener !== null;
  }

  emitPosition(position: Coordinates) {
    this.#listener?.(position);
  }

  start(listener: PositionListener) {
    this.#listener = listener;
    return Promise.resolve();
  }

  stop() {
    this.#listener = null;
    return Promise.resolve();
  }
}
