import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';
import type { CallSignal } from '@campus-ride/domain/calls/socket-messages';

export type CallTone = 'ringtone' | 'ringback';

export interface ConnectionListeners {
  /** Receives each signal that must reach the other participant. */
  onSignal: (signal: CallSignal) => void;
  /** A `disconnected` connection can recover. A `failed` one cannot. */
  onStateChange: (state: 'connected' | 'disconnected' | 'failed') => void;
}

export interface CallConnection {
  sendOffer(): Promise<void>;
  /** Must not be called again until its promise has settled. */
  receiveSignal(signal: CallSignal): Promise<void>;
}

/** An open microphone, and the connection that carries it. */
export interface CallAudio {
  createConnection(iceConfiguration: IceConfiguration, listeners: ConnectionListeners): CallConnection;
  setMuted(isMuted: boolean): void;
  close(): void;
}

export interface CallMediaService {
  /** Prompts for the microphone if necessary. Resolves to null if it is denied. */
  openAudio(): Promise<CallAudio | null>;
  isAudioOpen(): boolean;
  /** Returns the function that stops the tone. */
  playTone(tone: CallTone): () => void;
  /** Null where the app cannot choose the audio output. */
  setSpeakerOn: ((isSpeakerOn: boolean) => void) | null;
}
