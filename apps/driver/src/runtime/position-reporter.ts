import { hasErrorCode, isRequestError } from '@campus-ride/client/errors/classify-error';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import { MOVING_REPORT_INTERVAL_MS, STATIONARY_REPORT_INTERVAL_MS } from '@campus-ride/domain/drivers/schemas';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import { createStore } from 'zustand';
import { READING_INTERVAL_MS, type GpsReading, type LocationTracker } from '../device/driver-services';
import type { ActionQueue } from './action-queue';
import { getCachedDriverState, reconcileStateVersion, refetchDriverState } from './driver-state-cache';
import { isUsableReading } from './is-usable-reading';

/** A smaller change is GPS noise around a stationary car. */
const MIN_MOVEMENT_METERS = 8;
const READING_JITTER_MS = 250;

interface PositionState {
  reading: GpsReading | null;
  /** When the last usable reading arrived, or updates started. Null while stopped. */
  updatedAtMs: number | null;
  hasStartFailed: boolean;
}

const STOPPED_STATE: PositionState = { reading: null, updatedAtMs: null, hasStartFailed: false };

/** Sends the car's position while the driver is on duty. It needs no mounted screen. */
export class PositionReporter {
  readonly store = createStore(() => STOPPED_STATE);
  readonly #runtime: AppRuntime;
  readonly #tracker: LocationTracker;
  readonly #actionQueue: ActionQueue;
  #lastReport: { reading: GpsReading; sentAtMs: number } | null = null;

  constructor(runtime: AppRuntime, tracker: LocationTracker, actionQueue: ActionQueue) {
    this.#runtime = runtime;
    this.#tracker = tracker;
    this.#actionQueue = actionQueue;
    tracker.setListener((readings) => this.#handleReadings(readings));
    runtime.session.watchToken(() => void this.stopReporting());
  }

  async startReporting(): Promise<void> {
    this.store.setState({ updatedAtMs: Date.now(), hasStartFailed: false });
    try {
      await this.#tracker.startUpdates();
    } catch (error) {
      this.store.setState({ hasStartFailed: true });
      this.#runtime.services.errorReporter.reportError(error);
    }
  }

  async stopReporting(): Promise<void> {
    this.store.setState(STOPPED_STATE);
    this.#lastReport = null;
    await this.#tracker.stopUpdates().catch(this.#runtime.services.errorReporter.reportError);
  }

  async #handleReadings(readings: GpsReading[]): Promise<void> {
    const isOffDuty =
      this.#runtime.session.getToken() === null || getCachedDriverState(this.#runtime)?.isOnDuty === false;
    if (isOffDuty) return this.stopReporting();

    readings.forEach((reading) => this.#storeReading(reading));
    const { reading } = this.store.getState();
    if (!reading || !this.#isReportDue(reading)) return;
    this.#lastReport = { reading, sentAtMs: Date.now() };
    await this.#sendReport(reading).catch((error: unknown) => this.#handleReportError(error));
  }

  #storeReading(reading: GpsReading): void {
    const currentReading = this.store.getState().reading;
    if (!isUsableReading(reading, currentReading, Date.now())) return;

    const headingDegrees = reading.headingDegrees ?? currentReading?.headingDegrees ?? null;
    this.store.setState({ reading: { ...reading, headingDegrees }, updatedAtMs: Date.now(), hasStartFailed: false });
  }

  #isReportDue(reading: GpsReading): boolean {
    if (!this.#lastReport) return true;

    const elapsedMs = Math.abs(Date.now() - this.#lastReport.sentAtMs);
    const hasMoved = calculateDistanceMeters(this.#lastReport.reading, reading) >= MIN_MOVEMENT_METERS;
    if (hasMoved) return elapsedMs + READING_JITTER_MS >= MOVING_REPORT_INTERVAL_MS;
    return elapsedMs + READING_INTERVAL_MS > STATIONARY_REPORT_INTERVAL_MS;
  }

  async #sendReport({ timestampMs, ...position }: GpsReading): Promise<void> {
    const { api, serverClock } = this.#runtime;
    const recordedAt = addMilliseconds(serverClock.now(), timestampMs - Date.now()).toISOString();
    const result = await api.request(reportPositionEndpoint, { body: { fixes: [{ ...position, recordedAt }] } });

    const isCurrentResult = result.stateVersion >= (getCachedDriverState(this.#runtime)?.version ?? 0);
    if (!result.isOnDuty && isCurrentResult) await this.stopReporting();
    reconcileStateVersion(this.#runtime, result.stateVersion);
    // With the screen locked, a successful report is the only sign that the signal has returned.
    await this.#actionQueue.flushActions();
  }

  /** A failed report is not retried, since the next one replaces it. */
  async #handleReportError(error: unknown): Promise<void> {
    if (!isRequestError(error)) this.#runtime.services.errorReporter.reportError(error);
    if (!hasErrorCode(error, 'DRIVER_NOT_REGISTERED')) return;
    await this.stopReporting();
    refetchDriverState(this.#runtime);
  }
}
