import type { Call } from '@campus-ride/domain/calls/schemas';
import { createContext, use } from 'react';

/** `peerName` is displayed until the server has named the callee. */
export type StartCall = (callee: Omit<Call, 'id'>) => void;

export const StartCallContext = createContext<StartCall | null>(null);

export function useStartCall(): StartCall {
  const startCall = use(StartCallContext);
  if (!startCall) throw new Error('useStartCall must be called inside CallProvider');
  return startCall;
}
