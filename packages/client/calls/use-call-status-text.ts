import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect, useState } from 'react';
import { formatCountdown } from '../time/format-countdown';
import type { CallPhase, CallState } from './call-state';

const PHASE_TEXTS: Record<Exclude<CallPhase, 'active'>, string> = {
  dialing: 'Calling…',
  ringing: 'Ringing…',
  incoming: 'Incoming call',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
};

/** The call's duration while audio flows, otherwise its phase. */
export function useCallStatusText({ phase, connectedAtMs }: CallState): string {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (connectedAtMs === null) return undefined;
    const intervalId = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return (): void => clearInterval(intervalId);
  }, [connectedAtMs]);

  if (phase !== 'active') return PHASE_TEXTS[phase];
  return formatCountdown(Math.max(0, Math.round((nowMs - (connectedAtMs ?? nowMs)) / SECOND_MS)));
}
