import { createStore } from 'zustand/vanilla';
import type { DeviceServices, Unsubscribe } from '../device-types/device-services';

export interface Session {
  getToken: () => string | null;
  watchToken: (listener: () => void) => Unsubscribe;
  start(token: string): void;
  /** Deletes the token and all cached data. */
  end(): void;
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

  async function storeToken(token: string | null): Promise<void> {
    await (token === null ? tokenStorage.deleteToken() : tokenStorage.writeToken(token));
  }

  function replaceToken(token: string | null): void {
    // Also at sign-in: a restored backup holds the previous user's cache without their token.
    eraseUserData();
    tokenStore.setState(token);
    storeToken(token).catch(errorReporter.reportError);
  }

  return {
    getToken: tokenStore.getState,
    watchToken: tokenStore.subscribe,
    start: replaceToken,
    end: () => replaceToken(null),
  };
}
