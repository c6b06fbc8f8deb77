import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { createContext, use, useMemo } from 'react';
import { QUEUED_ACTIONS } from '../../runtime/queued-actions';
import { applyAction } from './apply-action';

export const DriverStateContext = createContext<DriverState | null>(null);

/**
 * Applies the actions that are waiting for a signal to `serverState`. The caller must also hold the query, which
 * notifies later than the queue does: a sent action would otherwise be undone for one render.
 */
export function useOptimisticState(serverState: DriverState | undefined): DriverState | undefined {
  const [{ actions, isDeferred }] = useStoredValue(QUEUED_ACTIONS);

  return useMemo(
    () => (serverState && isDeferred ? actions.reduce(applyAction, serverState) : serverState),
    [serverState, actions, isDeferred],
  );
}

/** Includes the actions that are waiting for a signal. */
export function useDriverState(): DriverState {
  const state = use(DriverStateContext);
  if (!state) throw new Error('useDriverState must be called inside DriverStateContext');
  return state;
}

/** True while an action's first attempt is in flight. */
export function useIsSendingAction(): boolean {
  const [{ actions, isDeferred }] = useStoredValue(QUEUED_ACTIONS);
  return actions.length > 0 && !isDeferred;
}
