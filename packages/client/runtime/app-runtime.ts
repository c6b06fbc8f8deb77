import { APP_VERSION } from '@campus-ride/domain/api/app-version';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/api-client';
import { createServerClock, type ServerClock } from '../api/server-clock';
import { createSession, type Session } from '../api/session';
import { startCallNotificationDismissal } from '../calls/call-notification-dismissal';
import { createConnectionMonitor, type ConnectionMonitor } from '../connection/connection-monitor';
import type { DeviceServices } from '../device-types/device-services';
import { RequestTracker } from '../idempotency/request-tracker';
import { UNRESOLVED_REQUESTS } from '../idempotency/unresolved-requests';
import { createQueryClient } from '../query/create-query-client';
import { persistQueries } from '../query/persist-queries';
import { refreshQueries } from '../query/refresh-queries';
import { createUserSocket, type UserSocket } from '../realtime/create-user-socket';
import { UNREVOKED_SESSION_IDS } from '../session/unrevoked-sessions';
import { LocalStore } from '../storage/local-store';
import { watchAppFocus } from './app-focus';

/** Sends a feature's stored updates, and resolves to whether the server now has them all. */
type FlushOutbox = () => Promise<boolean>;

/** The objects that live as long as the app's process. They also work outside React, as in a background task. */
export interface AppRuntime {
  apiUrl: string;
  services: DeviceServices;
  localStore: LocalStore;
  queryClient: QueryClient;
  session: Session;
  serverClock: ServerClock;
  connection: ConnectionMonitor;
  /** Whether the server's latest response said that this app is below its minimum version. */
  isUpdateRequired: StoreApi<boolean>;
  api: ApiClient;
  requestTracker: RequestTracker;
  userSocket: UserSocket;
  /** Sign-out erases stored updates, so it flushes each of these first. */
  outboxes: Set<FlushOutbox>;
}

export function createAppRuntime({ apiUrl, services }: Pick<AppRuntime, 'apiUrl' | 'services'>): AppRuntime {
  const localStore = new LocalStore(services);
  const serverClock = createServerClock(localStore);

  const queryClient = createQueryClient(services.errorReporter);
  persistQueries(queryClient, localStore, `${APP_VERSION}+${services.appUpdater.bundleId}`);
  onlineManager.setEventListener((listener) => services.network.watchConnectivity(listener));
  focusManager.setEventListener(watchAppFocus);

  function eraseUserData(): void {
    const serverTime = serverClock.now();
    const keptRequests = localStore.read(UNRESOLVED_REQUESTS).filter((request) => request.endsSession);
    const unrevokedSessionIds = localStore.read(UNREVOKED_SESSION_IDS);
    queryClient.clear();
    localStore.clear();
    serverClock.synchronize(serverTime.getTime());
    if (keptRequests.length > 0) localStore.write(UNRESOLVED_REQUESTS, keptRequests);
    if (unrevokedSessionIds.length > 0) localStore.write(UNREVOKED_SESSION_IDS, unrevokedSessionIds);
    services.notifications.dismissNotifications().catch(services.errorReporter.reportError);
  }

  const session = createSession(services, eraseUserData);
  const connection = createConnectionMonitor(() => void refreshQueries(queryClient, []));
  const isUpdateRequired = createStore(() => false);
  const api = createApiClient({
    apiUrl,
    network: services.network,
    session,
    serverClock,
    isUpdateRequired,
    connection,
  });
  const requestTracker = new RequestTracker({ api, connection, localStore, serverClock });
  const userSocket = createUserSocket({ apiUrl, services, session, connection }, queryClient);
  startCallNotificationDismissal(services, userSocket);
  return {
    apiUrl,
    services,
    localStore,
    queryClient,
    session,
    serverClock,
    isUpdateRequired,
    connection,
    api,
    requestTracker,
    userSocket,
    outboxes: new Set(),
  };
}
