import { RING_TIMEOUT_MS, type Call, type CallEndReason } from '@campus-ride/domain/calls/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { CallTone } from '../device-types/call-media-types';

export type CallPhase = 'dialing' | 'ringing' | 'incoming' | 'connecting' | 'active' | 'reconnecting' | 'ended';

/** `dismissed` needs no explanation: the user ended the call, or handled it on another device. */
export type CallOutcome = CallEndReason | 'dismissed' | 'missed' | 'busy' | 'microphoneDenied' | 'failed';

export interface CallState {
  call: Call;
  phase: CallPhase;
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** By the device's clock. Null until audio first flows. */
  connectedAtMs: number | null;
  /** Set in the `ended` phase. */
  outcome: CallOutcome | null;
  /** The cause of the `failed` outcome. */
  error: unknown;
}

interface PhaseEffects {
  tone?: CallTone;
  timeout?: { durationMs: number; reason: CallEndReason };
}

// The server ends an unanswered call. This timeout covers a lost message.
const RING_FALLBACK_TIMEOUT = { durationMs: RING_TIMEOUT_MS + 5 * SECOND_MS, reason: 'noAnswer' } as const;
const CONNECTION_TIMEOUT = { durationMs: 20 * SECOND_MS, reason: 'dropped' } as const;

export const PHASE_EFFECTS: Record<CallPhase, PhaseEffects> = {
  dialing: {},
  ringing: { tone: 'ringback', timeout: RING_FALLBACK_TIMEOUT },
  incoming: { tone: 'ringtone', timeout: RING_FALLBACK_TIMEOUT },
  connecting: { timeout: CONNECTION_TIMEOUT },
  active: {},
  reconnecting: { timeout: CONNECTION_TIMEOUT },
  ended: {},
};

export function createCallState(call: Call, phase: 'dialing' | 'incoming'): CallState {
  return { call, phase, isMuted: false, isSpeakerOn: false, connectedAtMs: null, outcome: null, error: null };
}

/** What `reason` means to a user who did not end the call on this device. */
export function getCallOutcome(phase: CallPhase, reason: CallEndReason): CallOutcome {
  if (phase !== 'incoming') return reason;
  return reason === 'declined' ? 'dismissed' : 'missed';
}
