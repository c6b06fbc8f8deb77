import { ApiError } from '@campus-ride/domain/api/api-error';
import { REQUEST_OUTCOME_RETENTION_MS, resolveRequestEndpoint } from '@campus-ride/domain/idempotency/endpoints';
import { randomUUID } from 'expo-crypto';
import type { ApiClient } from '../api/api-client';
import { NetworkError } from '../api/network-error';
import type { ServerClock } from '../api/server-clock';
import { UnknownOutcomeError } from '../api/unknown-outcome-error';
import type { ConnectionMonitor } from '../connection/connection-monitor';
import type { Unsubscribe } from '../device-types/device-services';
import { hasErrorCode, isTransientError } from '../errors/classify-error';
import type { LocalStore } from '../storage/local-store';
import { RESOLUTION_TIMEOUT_MS } from './recover-lost-response';
import { UNRESOLVED_REQUESTS, type UnresolvedRequest } from './unresolved-requests';

type RequestDescription = Omit<UnresolvedRequest, 'id' | 'sentAtMs'>;
type OutcomeListener = (isApplied: boolean) => void;

interface RequestSender<Result> {
  send: (id: string) => Promise<Result>;
  /** Fetches the result of a request that is known to have been applied. */
  replay: (id: string) => Promise<Result>;
}

interface RequestTrackerDependencies {
  api: ApiClient;
  connection: ConnectionMonitor;
  localStore: LocalStore;
  serverClock: ServerClock;
}

/** Gives each request an id, by which it asks the server for the outcome when the response is lost. */
export class RequestTracker {
  readonly #dependencies: RequestTrackerDependencies;
  readonly #inFlightIds = new Set<string>();
  readonly #listenersById = new Map<string, OutcomeListener>();

  constructor(dependencies: RequestTrackerDependencies) {
    this.#dependencies = dependencies;
  }

  /** Reuses the id of an identical unresolved request. After an `UnknownOutcomeError`, the request stays unresolved. */
  async sendRequest<Result>(description: RequestDescription, sender: RequestSender<Result>): Promise<Result> {
    const { connection, localStore, serverClock } = this.#dependencies;
    const identicalRequest = this.#listRequests().find(
      ({ operation, inputHash }) => operation === description.operation && inputHash === description.inputHash,
    );

    if (identicalRequest) {
      try {
        return await this.#trackAttempt(identicalRequest.id, sender, { isRetry: true });
      } catch (error) {
        // The id was resolved as not applied, but that response was lost too. A new id is therefore safe.
        if (!hasErrorCode(error, 'ID_CONFLICT')) throw error;
      }
    }

    if (connection.getStatus() === 'offline') throw new NetworkError(`${description.operation} was not sent: offline`);
    const request = { ...description, id: randomUUID(), sentAtMs: serverClock.now().getTime() };
    localStore.write(UNRESOLVED_REQUESTS, [...this.#listRequests(), request]);
    return this.#trackAttempt(request.id, sender, { isRetry: false });
  }

  /** If the request was applied, `listener` must send it again, which fetches its result and completes it. */
  watchOutcome(requestId: string, listener: OutcomeListener): Unsubscribe {
    this.#listenersById.set(requestId, listener);
    return () => void this.#listenersById.delete(requestId);
  }

  /** Asks for the outcome of each unresolved request. `announceOutcome` receives those that no listener will show. */
  async resolveRequests(announceOutcome: (subject: string, isApplied: boolean) => void): Promise<void> {
    this.#deleteExpiredRequests();
    for (const { id, subject } of this.#listRequests()) {
      if (!this.#isAwaitingOutcome(id) || (subject === null && !this.#listenersById.has(id))) continue;
      const isApplied = await this.#fetchIsApplied(id);
      // The user may have retried meanwhile.
      if (!this.#isAwaitingOutcome(id)) continue;

      const listener = this.#listenersById.get(id);
      listener?.(isApplied);
      if (isApplied && listener) continue;

      this.#deleteRequest(id);
      if (subject !== null) announceOutcome(subject, isApplied);
    }
  }

  async #trackAttempt<Result>(
    id: string,
    sender: RequestSender<Result>,
    { isRetry }: { isRetry: boolean },
  ): Promise<Result> {
    this.#inFlightIds.add(id);
    try {
      const result = await sender.send(id).catch((error: unknown) => {
        // The refusal of a retry says nothing about the first attempt.
        const isRefused = error instanceof ApiError && !isTransientError(error) && !isRetry;
        if (isRefused) throw error;
        return this.#recoverResult(id, sender, error);
      });
      this.#deleteRequest(id);
      return result;
    } catch (error) {
      if (!(error instanceof UnknownOutcomeError)) this.#deleteRequest(id);
      throw error;
    } finally {
      this.#inFlightIds.delete(id);
    }
  }

  async #recoverResult<Result>(id: string, sender: RequestSender<Result>, sendError: unknown): Promise<Result> {
    if (!(await this.#fetchIsApplied(id))) throw sendError;
    return sender.replay(id).catch((error: unknown) => {
      throw isTransientError(error) ? new UnknownOutcomeError(id, { cause: error }) : error;
    });
  }

  async #fetchIsApplied(id: string): Promise<boolean> {
    const { api } = this.#dependencies;
    try {
      const outcome = await api.request(
        resolveRequestEndpoint,
        { params: { id } },
        { timeoutMs: RESOLUTION_TIMEOUT_MS },
      );
      return outcome.isApplied;
    } catch (error) {
      throw new UnknownOutcomeError(id, { cause: error });
    }
  }

  #isAwaitingOutcome(id: string): boolean {
    return !this.#inFlightIds.has(id) && this.#listRequests().some((request) => request.id === id);
  }

  #listRequests(): UnresolvedRequest[] {
    return this.#dependencies.localStore.read(UNRESOLVED_REQUESTS);
  }

  #deleteRequest(id: string): void {
    const remainingRequests = this.#listRequests().filter((request) => request.id !== id);
    this.#dependencies.localStore.write(UNRESOLVED_REQUESTS, remainingRequests);
  }

  #deleteExpiredRequests(): void {
    const nowMs = this.#dependencies.serverClock.now().getTime();
    for (const { id, sentAtMs } of this.#listRequests()) {
      if (nowMs - sentAtMs >= REQUEST_OUTCOME_RETENTION_MS) this.#deleteRequest(id);
    }
  }
}
