import { NetworkError } from '@campus-ride/client/api/network-error';
import { hasErrorCode, isTransientError } from '@campus-ride/client/errors/classify-error';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { reportUnexpectedError } from '@campus-ride/client/errors/report-unexpected-error';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { confirmCashReceivedEndpoint, dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { arriveAtPickupEndpoint, setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { cacheDriverState, refetchDriverState } from './driver-state-cache';
import { listConfirmedChargeIds, QUEUED_ACTIONS, type DriverAction, type QueuedActions } from './queued-actions';

/** The driver waits for the first attempt. Retries have the API client's longer default. */
const FIRST_ATTEMPT_TIMEOUT_MS = 4 * SECOND_MS;

function isSameAction(first: DriverAction, second: DriverAction): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Actions with the same key are sent strictly in order. */
function getOrderingKey(action: DriverAction): string {
  return action.type === 'endDuty' ? action.type : action.bookingId;
}

/** The server refuses an arrival or the end of duty while an earlier drop-off is missing, and accepts it afterwards. */
function isRetryableError(error: unknown, hasEarlierFailure: boolean): boolean {
  const isOutOfOrder = hasErrorCode(error, 'WAYPOINT_NOT_NEXT') || hasErrorCode(error, 'DRIVER_HAS_ACTIVE_RIDE');
  const isAcceptedLater = hasErrorCode(error, 'RATE_LIMITED') || hasErrorCode(error, 'APP_UPDATE_REQUIRED');
  return isTransientError(error) || isAcceptedLater || (hasEarlierFailure && isOutOfOrder);
}

function describeRefusal(action: DriverAction, error: unknown): string {
  if (hasErrorCode(error, 'NOT_FOUND')) return 'That ride is no longer assigned to you.';
  if (action.type === 'confirmCash' && hasErrorCode(error, 'BOOKING_STATUS_CONFLICT')) {
    return 'That ride was cancelled, so the cash you took isn’t recorded. Text the operator.';
  }
  return getErrorMessage(error);
}

/** Stores the actions that work offline, and sends them oldest first. The server ignores a repeat. */
export class ActionQueue {
  readonly #runtime: AppRuntime;
  #activeFlush: Promise<boolean> | null = null;

  constructor(runtime: AppRuntime) {
    this.#runtime = runtime;
  }

  enqueueAction(action: DriverAction): void {
    this.#updateQueue({ actions: [...this.#readQueue().actions, action], refusalMessage: null });
    void this.flushActions();
  }

  /** Resolves to false if the server did not respond. An action that gets a server error stays queued. */
  flushActions(): Promise<boolean> {
    if (this.isEmpty()) return Promise.resolve(true);
    this.#activeFlush ??= this.#sendQueuedActions().finally(() => (this.#activeFlush = null));
    return this.#activeFlush;
  }

  isEmpty(): boolean {
    return this.#readQueue().actions.length === 0;
  }

  hasQueuedDropOff(): boolean {
    return this.#readQueue().actions.some((action) => action.type === 'dropOff');
  }

  cancelEndDuty(): void {
    this.#removeActions((action) => action.type === 'endDuty');
  }

  dismissRefusal(): void {
    this.#updateQueue({ refusalMessage: null });
  }

  /** `failedActions` got an error response in this flush. They stay queued for the next one. */
  async #sendQueuedActions(failedActions: DriverAction[] = []): Promise<boolean> {
    const blockedKeys = failedActions.map(getOrderingKey);
    const action = this.#readQueue().actions.find((candidate) => !blockedKeys.includes(getOrderingKey(candidate)));
    if (!action) return true;

    try {
      cacheDriverState(this.#runtime, await this.#sendAction(action));
    } catch (error) {
      if (error instanceof NetworkError) {
        this.#updateQueue({ isDeferred: true, hasServerError: false });
        return false;
      }
      if (isRetryableError(error, failedActions.length > 0)) {
        this.#updateQueue({ isDeferred: true, hasServerError: true });
        return this.#sendQueuedActions([...failedActions, action]);
      }
      this.#recordRefusal(action, error);
    }

    this.#removeActions((queuedAction) => isSameAction(queuedAction, action));
    return this.#sendQueuedActions(failedActions);
  }

  #sendAction(action: DriverAction): Promise<DriverState> {
    const { api } = this.#runtime;
    const { actions, isDeferred } = this.#readQueue();
    const options = isDeferred ? {} : { timeoutMs: FIRST_ATTEMPT_TIMEOUT_MS };
    if (action.type === 'endDuty') {
      return api.request(setDutyEndpoint, { body: { isOnDuty: false, performedAt: action.performedAt } }, options);
    }

    const params = { id: action.bookingId };
    switch (action.type) {
      case 'arrive': {
        const body = { isDeferred, performedAt: action.arrivedAt, position: action.position };
        return api.request(arriveAtPickupEndpoint, { params, body }, options);
      }
      case 'dropOff': {
        const { bookingId, performedAt, position, isRequestedByRider } = action;
        const cashChargeIds = listConfirmedChargeIds(actions, bookingId);
        const body = { isDeferred, performedAt, position, isRequestedByRider, cashChargeIds };
        return api.request(dropOffRiderEndpoint, { params, body }, options);
      }
      case 'confirmCash':
        return api.request(
          confirmCashReceivedEndpoint,
          { params, body: { cashChargeIds: action.cashChargeIds } },
          options,
        );
    }
  }

  #recordRefusal(action: DriverAction, error: unknown): void {
    reportUnexpectedError(this.#runtime.services.errorReporter, error);
    this.#updateQueue({ refusalMessage: describeRefusal(action, error) });
    refetchDriverState(this.#runtime);
  }

  #removeActions(isRemoved: (action: DriverAction) => boolean): void {
    const actions = this.#readQueue().actions.filter((action) => !isRemoved(action));
    this.#updateQueue(actions.length > 0 ? { actions } : { actions, isDeferred: false, hasServerError: false });
  }

  #readQueue(): QueuedActions {
    return this.#runtime.localStore.read(QUEUED_ACTIONS);
  }

  #updateQueue(changes: Partial<QueuedActions>): void {
    this.#runtime.localStore.write(QUEUED_ACTIONS, { ...this.#readQueue(), ...changes });
  }
}
