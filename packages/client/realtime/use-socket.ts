import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { z } from 'zod';
import type { SocketConnection } from '../device-types/device-services';
import { useIsOnline } from '../query/use-is-online';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useSessionToken } from '../session/use-session-token';
import { parseJson } from '../storage/parse-json';
import { ReconnectingSocket } from './reconnecting-socket';

interface SocketOptions<Message> {
  /** For example `/booking/{id}`. Null keeps the socket closed. */
  path: string | null;
  /** Messages that do not match are ignored, so a newer server can add message types. */
  messageSchema: z.ZodType<Message>;
  onMessage: (message: Message) => void;
}

interface SocketHandle {
  isLive: boolean;
  /** Returns false, and discards `message`, unless the socket is live. */
  sendMessage: (message: unknown) => boolean;
}

/** Keeps an authenticated socket open while the caller is mounted and the device is online. */
export function useSocket<Message>({ path, messageSchema, onMessage }: SocketOptions<Message>): SocketHandle {
  const { apiUrl, services, session, connection } = useAppRuntime();
  const token = useSessionToken();
  const isOnline = useIsOnline();
  const [isLive, setIsLive] = useState(false);
  const socketRef = useRef<ReconnectingSocket>(null);

  const handleMessage = useEffectEvent((data: unknown) => {
    connection.recordContact();
    const message = parseJson(messageSchema, data);
    if (message !== undefined) onMessage(message);
  });

  useEffect(() => {
    if (path === null || token === null || !isOnline) return undefined;

    const socket = new ReconnectingSocket({
      openConnection: (): SocketConnection => services.network.openSocket(apiUrl.replace(/^http/, 'ws') + path),
      token,
      onMessage: (data): void => handleMessage(data),
      onLiveChange: setIsLive,
      onFailure: connection.recordFailure,
      onUnauthenticated: (): void => session.end(),
    });
    socketRef.current = socket;
    socket.connect();
    const unsubscribeFromFocus = focusManager.subscribe(() => socket.connect());
    const unsubscribeFromStatus = connection.watchStatus(() => {
      if (connection.getStatus() === 'connected') socket.connect();
    });

    return (): void => {
      unsubscribeFromFocus();
      unsubscribeFromStatus();
      socket.close();
    };
  }, [apiUrl, services, session, connection, path, token, isOnline]);

  const sendMessage = useCallback((message: unknown) => socketRef.current?.send(message) ?? false, []);
  return { isLive, sendMessage };
}
