import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../runtime/app-runtime-context';
import type { UserMessageListener, UserSocket } from './create-user-socket';

const UserSocketContext = createContext<UserSocket | null>(null);

/** Keeps the runtime's `/user` socket open while it is mounted. */
export function UserSocketProvider({ children }: { children: ReactNode }): ReactElement {
  const { userSocket } = useAppRuntime();
  // A layout effect runs before the children's queries mount, so their refetches can wait for the socket.
  useLayoutEffect(() => userSocket.retainConnection(), [userSocket]);
  return <UserSocketContext value={userSocket}>{children}</UserSocketContext>;
}

function useRetainedSocket(): UserSocket {
  const userSocket = use(UserSocketContext);
  if (!userSocket) throw new Error('useUserSocket and useUserMessages must be called inside UserSocketProvider');
  return userSocket;
}

export function useUserSocket(): { isLive: boolean; sendMessage: UserSocket['sendMessage'] } {
  const { isLive, sendMessage } = useRetainedSocket();
  return { isLive: useStore(isLive), sendMessage };
}

/** Calls `listener` with each `/user` message while the caller is mounted. */
export function useUserMessages(listener: UserMessageListener): void {
  const userSocket = useRetainedSocket();
  const handleMessage = useEffectEvent(listener);
  useEffect(() => userSocket.watchMessages((message) => handleMessage(message)), [userSocket]);
}
