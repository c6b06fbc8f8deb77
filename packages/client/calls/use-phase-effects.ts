import { useEffect } from 'react';
import { useDeviceServices } from '../device/use-device-services';
import type { CallSession } from './call-session';
import { PHASE_EFFECTS, type CallPhase } from './call-state';

/** Runs the tone and the timeout of `phase`. */
export function usePhaseEffects(session: CallSession, phase: CallPhase): void {
  const { callMedia } = useDeviceServices();
  const { tone, timeout } = PHASE_EFFECTS[phase];

  useEffect(() => tone && callMedia.playTone(tone), [callMedia, tone]);

  useEffect(() => {
    if (!timeout) return undefined;
    const timeoutId = setTimeout(() => session.endCall(timeout.reason), timeout.durationMs);
    return (): void => clearTimeout(timeoutId);
  }, [session, timeout]);
}
