import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserMessages, useUserSocket } from '../realtime/user-socket';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { CallManager } from './call-manager';
import { CallOverlay } from './call-overlay';
import { StartCallContext, type StartCall } from './use-start-call';

/** Makes and receives calls on every screen in `children`. */
export function CallProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useAppRuntime();
  const { isLive, sendMessage } = useUserSocket();
  const [manager] = useState(() => new CallManager(runtime));
  const { session } = useStore(manager.store);
  const startCall = useCallback<StartCall>((callee) => manager.startCall(callee), [manager]);

  useUserMessages((message) => manager.handleMessage(message));
  useEffect(() => manager.setMessageSender(sendMessage), [manager, sendMessage]);
  useEffect(() => {
    if (isLive) void manager.checkIncomingCall();
  }, [manager, isLive]);
  // A sign-out must release the microphone.
  useEffect(() => (): void => manager.dismissCall(), [manager]);

  return (
    <StartCallContext value={startCall}>
      {children}
      {session && <CallOverlay key={session.id} session={session} onDismiss={() => manager.dismissCall()} />}
    </StartCallContext>
  );
}
