import { RING_TIMEOUT_MS } from '@campus-ride/domain/calls/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import InCallManager from 'react-native-incall-manager';
import { MediaStream as NativeMediaStream, registerGlobals } from 'react-native-webrtc';
import type { CallAudio, CallMediaService, CallTone } from '../device-types/call-media-types';
import type { AppName } from '../device-types/device-services';
import { openWebRtcAudio } from './webrtc-audio';

const RING_SECONDS = RING_TIMEOUT_MS / SECOND_MS;

// InCallManager plays a pattern once, so it spans the whole ring.
const VIBRATION_PATTERN_MS = Array.from({ length: RING_SECONDS }, () => SECOND_MS);

function playTone(tone: CallTone): () => void {
  if (tone === 'ringback') {
    // Plays incallmanager_ringback.mp3. The library's default on iOS is a system ringtone.
    InCallManager.startRingback('_BUNDLE_');
    return () => InCallManager.stopRingback();
  }
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
  return () => InCallManager.stopRingtone();
}

export function createCallMediaService(appName: AppName): CallMediaService {
  let isAudioOpen = false;

  function closeAudio(microphoneStream: unknown): void {
    isAudioOpen = false;
    // Stopping its tracks does not free a stream's native resources.
    if (microphoneStream instanceof NativeMediaStream) microphoneStream.release();
    InCallManager.stop();
    // `stop` asynchronously clears the keep-screen-on flag, and sets it again on a phone without a proximity sensor.
    // A driver has calls only while on duty, when the screen must stay on.
    setTimeout(() => InCallManager.setKeepScreenOn(appName === 'driver' || isAudioOpen), SECOND_MS);
  }

  async function openAudio(): Promise<CallAudio | null> {
    const audio = await openWebRtcAudio({ close: closeAudio });
    isAudioOpen = audio !== null;
    if (isAudioOpen) InCallManager.start({ media: 'audio' });
    return audio;
  }

  registerGlobals();
  return {
    openAudio,
    isAudioOpen: () => isAudioOpen,
    playTone,
    setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
  };
}
