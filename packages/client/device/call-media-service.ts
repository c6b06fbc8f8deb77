import { RING_TIMEOUT_MS } from '@campus-ride/domain/calls/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import InCallManager from 'react-native-incall-manager';
import { MediaStream as NativeMediaStream, registerGlobals } from 'react-native-webrtc';
import type { CallAudio, CallMediaService, CallTone } from './call-media-types';
import { openWebRtcAudio } from './webrtc-audio';

const RING_SECONDS = RING_TIMEOUT_MS / SECOND_MS;

// InCallManager plays a pattern once, so it spans the whole ring.
const VIBRATION_PATTERN_MS = Array.from({ length: RING_SECONDS }, () => SECOND_MS);

function closeAudio(microphoneStream: unknown): void {
  // Stopping its tracks does not free a stream's native resources.
  if (microphoneStream instanceof NativeMediaStream) microphoneStream.release();
  InCallManager.stop();
}

async function openAudio(): Promise<CallAudio | null> {
  const audio = await openWebRtcAudio({ close: closeAudio });
  if (audio) InCallManager.start({ media: 'audio' });
  return audio;
}

function playTone(tone: CallTone): () => void {
  if (tone === 'ringback') {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  }
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
  return () => InCallManager.stopRingtone();
}

export function createCallMediaService(): CallMediaService {
  registerGlobals();
  return { openAudio, playTone, setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn) };
}
