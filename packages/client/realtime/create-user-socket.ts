import {
  USER_SOCKET_PATH,
  userServerMessageSchema,
  type UserClientMessage,
  type UserServerMessage,
} from '@campus-ride/domain/user-socket/socket-messages';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../device-types/device-services';
import { openSessionSocket, type SessionSocket, type SocketDependencies } from './open-session-socket';
import { createRefetchDeferral } from './refetch-deferral';
import { createResourceRefresher, type ResourceRefresher } from './resource-refresher';

export type UserMessageListener = (message: UserServerMessage) => void;

export interface UserSocket extends Pick<ResourceRefresher, 'registerStream'> {
  isLive: StoreApi<boolean>;
  /** Keeps the socket open until the returned function is called. It closes after its last release. */
  retainConnection: () => Unsubscribe;
  /** Replaces a retained connection that has closed or missed its heartbeat, without waiting for a timer. */
  restoreConnection: () => void;
  /** Returns false, and discards `message`, unless the socket is live. */
  sendMessage: (message: UserClientMessage) => boolean;
  watchMessages: (listener: UserMessageListener) => Unsubscribe;
}

/** The app's one `/user` socket. It refetches the resources that the server reports as changed. */
export function createUserSocket(dependencies: SocketDependencies, queryClient: QueryClient): UserSocket {
  const isLiveStore = createStore(() => false);
  const listeners = new Set<UserMessageListener>();
  const { handleChange, refreshAllResources, registerStream } = createResourceRefresher(queryClient);
  const { startDeferral, flushDeferral, cancelDeferral } = createRefetchDeferral(queryClient);
  let socket: SessionSocket | null = null;
  let referenceCount = 0;

  function handleMessage(message: UserServerMessage): void {
    if (message.type === 'changed') handleChange(message.resource, message.record);
    listeners.forEach((listener) => listener(message));
  }

  function handleLiveChange(isLive: boolean): void {
    isLiveStore.setState(isLive);
    if (!isLive) return;
    cancelDeferral();
    // The server does not replay the changes that happened while the socket was down.
    refreshAllResources();
  }

  function releaseConnection(): void {
    referenceCount -= 1;
    if (referenceCount > 0) return;
    socket?.close();
    socket = null;
  }

  return {
    isLive: isLiveStore,
    registerStream,
    retainConnection(): Unsubscribe {
      referenceCount += 1;
      socket ??= openSessionSocket(dependencies, {
        path: USER_SOCKET_PATH,
        messageSchema: userServerMessageSchema,
        onMessage: handleMessage,
        onLiveChange: handleLiveChange,
        onResume: startDeferral,
        onFailure: flushDeferral,
      });
      return releaseConnection;
    },
    restoreConnection: () => socket?.connect(),
    sendMessage: (message) => socket?.send(message) ?? false,
    watchMessages(listener): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
