import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { openSessionSocket } from './open-session-socket';

interface SocketOptions<Message> {
  /** For example `/booking/{id}`. Null keeps the socket closed. */
  path: string | null;
  messageSchema: z.ZodType<Message>;
  onMessage: (message: Message) => void;
}

/** Keeps an authenticated socket open while the caller is mounted. `messageSchema` must be a module constant. */
export function useSocket<Message>({ path, messageSchema, onMessage }: SocketOptions<Message>): { isLive: boolean } {
  const runtime = useAppRuntime();
  const [isLive, setIsLive] = useState(false);
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => {
    if (path === null) return undefined;

    const socket = openSessionSocket(runtime, {
      path,
      messageSchema,
      onMessage: (message) => handleMessage(message),
      onLiveChange: setIsLive,
    });
    return (): void => socket.close();
  }, [runtime, path, messageSchema]);

  return { isLive };
}
