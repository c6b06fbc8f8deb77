import { focusManager, onlineManager } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Session } from '../api/session';
import type { ConnectionMonitor } from '../connection/connection-monitor';
import type { DeviceServices, SocketConnection } from '../device-types/device-services';
import { parseJson } from '../storage/parse-json';
import { ReconnectingSocket } from './reconnecting-socket';

export interface SocketDependencies {
  apiUrl: string;
  services: DeviceServices;
  session: Session;
  connection: ConnectionMonitor;
}

interface SessionSocketOptions<Message> {
  path: string;
  /** Messages that do not match are ignored, so a newer server can add message types. */
  messageSchema: z.ZodType<Message>;
  onMessage: (message: Message) => void;
  onLiveChange: (isLive: boolean) => void;
  /** A connection attempt has followed the socket's opening, a sign-in, or a return online or to the foreground. */
  onResume?: () => void;
  /** The connection closed unexpectedly, missed its heartbeat or failed to open. */
  onFailure?: () => void;
}

export type SessionSocket = Pick<ReconnectingSocket, 'connect' | 'send' | 'close'>;

function createSocket<Message>(
  { apiUrl, services, session, connection }: SocketDependencies,
  { path, messageSchema, onMessage, onLiveChange, onFailure }: SessionSocketOptions<Message>,
  token: string,
): ReconnectingSocket {
  return new ReconnectingSocket({
    openConnection: (): SocketConnection => services.network.openSocket(apiUrl.replace(/^http/, 'ws') + path),
    token,
    onMessage(data): void {
      connection.recordContact();
      const message = parseJson(messageSchema, data);
      if (message !== undefined) onMessage(message);
    },
    onLiveChange,
    onFailure(): void {
      connection.recordFailure();
      onFailure?.();
    },
    onUnauthenticated: (): void => session.end(),
  });
}

/** Until it is closed, the socket is connected whenever a user is signed in and the device is online. */
export function openSessionSocket<Message>(
  dependencies: SocketDependencies,
  options: SessionSocketOptions<Message>,
): SessionSocket {
  const { session, connection } = dependencies;
  let socket: ReconnectingSocket | null = null;

  function resumeSocket(): void {
    if (!socket) return;
    socket.connect();
    if (socket.isConnecting) options.onResume?.();
  }

  function replaceSocket(): void {
    const token = session.getToken();
    socket?.close();
    socket = token !== null && onlineManager.isOnline() ? createSocket(dependencies, options, token) : null;
    resumeSocket();
  }

  const subscriptions = [
    session.watchToken(replaceSocket),
    onlineManager.subscribe(replaceSocket),
    focusManager.subscribe((isFocused) => (isFocused ? resumeSocket() : socket?.connect())),
    connection.watchStatus(() => {
      if (connection.getStatus() === 'connected') socket?.connect();
    }),
  ];
  replaceSocket();

  return {
    connect: () => socket?.connect(),
    send: (message) => socket?.send(message) ?? false,
    close(): void {
      for (const unsubscribe of subscriptions) unsubscribe();
      socket?.close();
    },
  };
}
