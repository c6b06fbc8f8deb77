import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../device-types/device-services';
import { watchAppFocus } from '../runtime/app-focus';

const SILENCE_TIMEOUT_MS = 15 * SECOND_MS;

/** In `noData` the device reports a connection but nothing arrives from the server, as with a spent data bundle. */
export type ConnectionStatus = 'connected' | 'offline' | 'noData';

export interface ConnectionMonitor {
  getStatus: () => ConnectionStatus;
  watchStatus: (listener: () => void) => Unsubscribe;
  /** A response or a socket message arrived. */
  recordContact: () => void;
  /** A request got no response, or a socket closed or missed its heartbeat. */
  recordFailure: () => void;
}

/** The status becomes `noData` after a failure, once the server has been silent for `SILENCE_TIMEOUT_MS`. */
export function createConnectionMonitor(onRecovery: () => void): ConnectionMonitor {
  const isSilentStore = createStore(() => false);
  let isAppFocused = true;
  let silenceStartMs = Date.now();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartSilencePeriod(): void {
    silenceStartMs = Date.now();
    clearTimeout(timeoutId);
  }

  function markSilent(): void {
    if (isAppFocused && onlineManager.isOnline()) isSilentStore.setState(true);
  }

  // Time spent suspended or offline says nothing about the connection that follows.
  watchAppFocus((isFocused) => {
    isAppFocused = isFocused;
    restartSilencePeriod();
  });
  onlineManager.subscribe(restartSilencePeriod);

  return {
    getStatus(): ConnectionStatus {
      if (!onlineManager.isOnline()) return 'offline';
      return isSilentStore.getState() ? 'noData' : 'connected';
    },
    watchStatus(listener): Unsubscribe {
      const subscriptions = [onlineManager.subscribe(listener), isSilentStore.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    recordContact(): void {
      restartSilencePeriod();
      if (!isSilentStore.getState()) return;
      isSilentStore.setState(false);
      onRecovery();
    },
    recordFailure(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(markSilent, Math.max(0, silenceStartMs + SILENCE_TIMEOUT_MS - Date.now()));
    },
  };
}
