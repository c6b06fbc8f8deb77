import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { reportUnexpectedError } from '@campus-ride/client/errors/report-unexpected-error';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { syncPendingSosEvents } from '@campus-ride/client/sos/sync-sos-events';
import { MAX_ACTION_FIX_AGE_MS, type MeasuredPosition } from '@campus-ride/domain/drivers/action-report';
import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import { MOVING_REPORT_INTERVAL_MS, STATIONARY_REPORT_INTERVAL_MS } from '@campus-ride/domain/drivers/schemas';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import type { SosPosition } from '@campus-ride/domain/sos/schemas';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import { createStore } from 'zustand';
import { READING_INTERVAL_MS, type GpsReading, type LocationTracker } from '../device/driver-services';
import type { ActionQueue } from './action-queue';
import { getCachedDriverState, reconcileStateVersion, refetchDriverState } from './driver-state-cache';
import { isDutyDevice } from './is-duty-device';
import { isUsableReading } from './is-usable-reading';

/** A smaller change is GPS noise around a stationary car. */
const MIN_MOVEMENT_METERS = 8;
const READING_JITTER_MS = 250;

interface PositionState {
  reading: GpsReading | null;
  /** When the last usable reading arrived, or updates started. Null while stopped. */
  updatedAtMs: number | null;
  startFailure: 'locationOff' | 'error' | null;
  /** By the server's clock, when it last confirmed a report. */
  reportedAt: string | null;
}

const STOPPED_STATE: PositionState = { reading: null, updatedAtMs: null, startFailure: null, reportedAt: null };

/** Sends the car's position while the driver is on duty. It needs no mounted screen. */
export class PositionReporter {
  readonly store = createStore(() => STOPPED_STATE);
  readonly #runtime: AppRuntime;
  readonly #tracker: LocationTracker;
  readonly #actionQueue: ActionQueue;
  #lastReport: { reading: GpsReading; sentAtMs: number } | null = null;
  #readingReceivedAtMs = 0;

  constructor(runtime: AppRuntime, tracker: LocationTracker, actionQueue: ActionQueue) {
    this.#runtime = runtime;
    this.#tracker = tracker;
    this.#actionQueue = actionQueue;
    tracker.setListener((readings) => this.#handleReadings(readings));
    runtime.session.watchToken(() => void this.stopReporting());
  }

  async startReporting(): Promise<void> {
    this.store.setState({ updatedAtMs: Date.now() });
    try {
      const isStarted = await this.#tracker.startUpdates();
      this.store.setState({ startFailure: isStarted ? null : 'locationOff' });
    } catch (error) {
      this.store.setState({ startFailure: 'error' });
      this.#runtime.services.errorReporter.reportError(error);
    }
  }

  async stopReporting(): Promise<void> {
    this.store.setState(STOPPED_STATE);
    this.#lastReport = null;
    await this.#tracker.stopUpdates().catch(this.#runtime.services.errorReporter.reportError);
  }

  /** Returns null unless the last reading is recent enough to show where the car is. */
  findCurrentPosition(): MeasuredPosition | null {
    const { reading } = this.store.getState();
    if (!reading || Math.abs(Date.now() - this.#readingReceivedAtMs) > MAX_ACTION_FIX_AGE_MS) return null;
    return { lat: reading.lat, lng: reading.lng, accuracyMeters: reading.accuracyMeters };
  }

  /** The last usable reading, whatever its age. */
  findLatestPosition(): SosPosition | null {
    const { reading } = this.store.getState();
    return reading && { lat: reading.lat, lng: reading.lng, reportedAt: this.#getReadingTimestamp() };
  }

  /** When the last usable reading arrived, by the server's clock. */
  #getReadingTimestamp(): string {
    return addMilliseconds(this.#runtime.serverClock.now(), this.#readingReceivedAtMs - Date.now()).toISOString();
  }

  async #handleReadings(readings: GpsReading[]): Promise<void> {
    const driverState = getCachedDriverState(this.#runtime);
    const isOffDuty = this.#runtime.session.getToken() === null || (driverState && !isDutyDevice(driverState));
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
    this.#readingReceivedAtMs = Date.now();
    this.store.setState({ reading: { ...reading, headingDegrees }, updatedAtMs: Date.now(), startFailure: null });
  }

  #isReportDue(reading: GpsReading): boolean {
    if (!this.#lastReport) return true;

    const elapsedMs = Math.abs(Date.now() - this.#lastReport.sentAtMs);
    const hasMoved = calculateDistanceMeters(this.#lastReport.reading, reading) >= MIN_MOVEMENT_METERS;
    if (hasMoved) return elapsedMs + READING_JITTER_MS >= MOVING_REPORT_INTERVAL_MS;
    return elapsedMs + READING_INTERVAL_MS > STATIONARY_REPORT_INTERVAL_MS;
  }

  async #sendReport({ lat, lng, headingDegrees, accuracyMeters }: GpsReading): Promise<void> {
    const { api, serverClock } = this.#runtime;
    const fix = { lat, lng, headingDegrees, accuracyMeters, recordedAt: this.#getReadingTimestamp() };
    // Until the server hears of a drop-off, it takes the car's position for the rider's.
    if (this.#actionQueue.hasQueuedDropOff()) await this.#actionQueue.flushActions();
    const result = await api.request(reportPositionEndpoint, { body: { fixes: [fix] } });
    this.store.setState({ reportedAt: serverClock.now().toISOString() });

    const isCurrentResult = result.stateVersion >= (getCachedDriverState(this.#runtime)?.version ?? 0);
    if (!result.isOnDuty && isCurrentResult) await this.stopReporting();
    // In the background, a successful report may be the only indication of a new offer or a restored connection.
    await Promise.all([
      reconcileStateVersion(this.#runtime, result.stateVersion),
      this.#actionQueue.flushActions(),
      syncPendingSosEvents(this.#runtime),
    ]);
  }

  /** A failed report is not retried, since the next one replaces it. */
  async #handleReportError(error: unknown): Promise<void> {
    reportUnexpectedError(this.#runtime.services.errorReporter, error);
    if (!hasErrorCode(error, 'DRIVER_NOT_REGISTERED')) return;
    await this.stopReporting();
    refetchDriverState(this.#runtime);
  }
}
