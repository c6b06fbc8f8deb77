import { createStore } from 'zustand/vanilla';
import type { DeviceServices, Unsubscribe } from '../device/device-services';

export interface Session {
  getToken: () => string | null;
  watchToken: (listener: () => void) => Unsubscribe;
  start(token: string): Promise<void>;
  /** Does nothing unless `token` is current, so a late 401 cannot end a newer session. */
  end(token: string): Promise<void>;
}

type SessionServices = Pick<DeviceServices, 'tokenStorage' | 'errorReporter'>;

function readStoredToken({ tokenStorage, errorReporter }: SessionServices): string | null {
  try {
    return tokenStorage.readToken();
  } catch (error) {
    errorReporter.reportError(error);
    return null;
  }
}

/** If token storage fails, the session still works until the app closes. */
export function createSession(services: SessionServices, eraseUserData: () => void): Session {
  const { tokenStorage, errorReporter } = services;
  const tokenStore = createStore(() => readStoredToken(services));

  async function setToken(token: string | null): Promise<void> {
    tokenStore.setState(token);
    try {
      await (token === null ? tokenStorage.deleteToken() : tokenStorage.writeToken(token));
    } catch (error) {
      errorReporter.reportError(error);
    }
  }

  return {
    getToken: tokenStore.getState,
    watchToken: tokenStore.subscribe,
    async start(token) {
      // A restored backup holds the previous user's cache without their token.
      eraseUserData();
      await setToken(token);
    },
    async end(token) {
      if (token !== tokenStore.getState()) return;
      eraseUserData();
      await setToken(null);
    },
  };
}
