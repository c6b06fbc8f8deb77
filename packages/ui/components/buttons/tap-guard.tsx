import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

/** Longer than a double tap, and shorter than the time that it takes to read a new control. */
export const GUARD_DURATION_MS = 500;

const IsGuardedContext = createContext(false);

interface TapGuardProps {
  /** Identifies the set of controls in `children`, such as the step of a flow. */
  resetKey?: string;
  children: ReactNode;
}

/**
 * Makes the controls in `children` ignore taps for a moment after it mounts and after `resetKey` changes. Such a tap was
 * aimed at whatever they replaced. The controls look the same meanwhile.
 */
export function TapGuard({ resetKey = '', children }: TapGuardProps): ReactElement {
  const [guard, setGuard] = useState({ resetKey, isActive: true });
  if (guard.resetKey !== resetKey) setGuard({ resetKey, isActive: true });

  useEffect(() => {
    const timeoutId = setTimeout(() => setGuard({ resetKey, isActive: false }), GUARD_DURATION_MS);
    return (): void => clearTimeout(timeoutId);
  }, [resetKey]);

  return <IsGuardedContext value={guard.isActive}>{children}</IsGuardedContext>;
}

export function useIsTapGuarded(): boolean {
  return use(IsGuardedContext);
}
