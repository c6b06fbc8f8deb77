import { createContext, useState } from 'react';

/** Identifies something that a call must not cover, such as a driver's offer. Null while there is nothing. */
export const CallInterruptionContext = createContext<string | null>(null);

/** Whether the call is minimised. Each new interruption minimises it, and only the user restores it. */
export function useInterruptibleMinimizedState(
  interruptionId: string | null,
): [boolean, (isMinimized: boolean) => void] {
  const [handledId, setHandledId] = useState<string | null>(null);
  const [isMinimized, setIsMinimized] = useState(false);

  if (interruptionId !== null && interruptionId !== handledId) {
    setHandledId(interruptionId);
    setIsMinimized(true);
  }
  return [isMinimized, setIsMinimized];
}
