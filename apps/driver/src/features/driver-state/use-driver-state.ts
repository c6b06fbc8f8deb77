import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { createContext, use, useMemo } from 'react';
import { QUEUED_ACTIONS } from '../../runtime/queued-actions';
import { applyAction } from './apply-action';

export const DriverStateContext = createContext<DriverState | null>(null);

/** The server's state, with the actions that are waiting for a signal applied to it. */
export function useDriverState(): DriverState {
  const serverState = use(DriverStateContext);
  const [{ actions, isDeferred }] = useStoredValue(QUEUED_ACTIONS);
  if (!serverState) throw new Error('useDriverState must be called inside DriverStateContext');

  return useMemo(
    () => (isDeferred ? actions.reduce(applyAction, serverState) : serverState),
    [serverState, actions, isDeferred],
  );
}

/** True while an action's first attempt is in flight. */
export function useIsSendingAction(): boolean {
  const [{ actions, isDeferred }] = useStoredValue(QUEUED_ACTIONS);
  return actions.length > 0 && !isDeferred;
}
