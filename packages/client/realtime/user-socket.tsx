import {
  USER_SOCKET_PATH,
  userResourceSchema,
  userServerMessageSchema,
  type UserClientMessage,
  type UserServerMessage,
} from '@campus-ride/domain/user-socket/socket-messages';
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { refreshQueries } from '../query/refresh-queries';
import { useSocket } from './use-socket';

type MessageListener = (message: UserServerMessage) => void;

interface UserSocket {
  isLive: boolean;
  /** Returns false, and discards `message`, unless the socket is live. */
  sendMessage: (message: UserClientMessage) => boolean;
  listeners: Set<MessageListener>;
}

const UserSocketContext = createContext<UserSocket | null>(null);

/** Holds the app's one `/user` socket, and refetches the resources that it reports as changed. */
export function UserSocketProvider({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const [listeners] = useState(() => new Set<MessageListener>());

  const { isLive, sendMessage } = useSocket({
    path: USER_SOCKET_PATH,
    messageSchema: userServerMessageSchema,
    onMessage(message) {
      if (message.type === 'changed') void refreshQueries(queryClient, [message.resource]);
      listeners.forEach((listener) => listener(message));
    },
  });

  // The server does not replay the changes that happened while the socket was down.
  useEffect(() => {
    if (!isLive) return;
    for (const resource of userResourceSchema.options) void refreshQueries(queryClient, [resource]);
  }, [isLive, queryClient]);

  const userSocket = useMemo(() => ({ isLive, sendMessage, listeners }), [isLive, sendMessage, listeners]);
  return <UserSocketContext value={userSocket}>{children}</UserSocketContext>;
}

export function useUserSocket(): UserSocket {
  const userSocket = use(UserSocketContext);
  if (!userSocket) throw new Error('useUserSocket must be called inside UserSocketProvider');
  return userSocket;
}

/** Calls `listener` with each `/user` message while the caller is mounted. */
export function useUserMessages(listener: MessageListener): void {
  const { listeners } = useUserSocket();
  const handleMessage = useEffectEvent(listener);

  useEffect(() => {
    const forwardMessage: MessageListener = (message) => handleMessage(message);
    listeners.add(forwardMessage);
    return (): void => void listeners.delete(forwardMessage);
  }, [listeners]);
}
