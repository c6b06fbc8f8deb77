import type { CallAudio, CallMediaService, CallTone } from '../device-types/call-media-types';
import { openWebRtcAudio } from './webrtc-audio';

const TONE_FREQUENCIES_HZ: Record<CallTone, number> = { ringtone: 880, ringback: 425 };
const TONE_GAIN = 0.1;
const TONE_DURATION_SECONDS = 1;
const TONE_PERIOD_MS = 3000;

function openAudio(audioElement: HTMLAudioElement): Promise<CallAudio | null> {
  return openWebRtcAudio({
    playStream(remoteStream) {
      audioElement.srcObject = remoteStream;
    },
    close() {
      audioElement.srcObject = null;
    },
  });
}

function playTone(tone: CallTone): () => void {
  const audioContext = new AudioContext();
  const gainNode = new GainNode(audioContext, { gain: TONE_GAIN });
  gainNode.connect(audioContext.destination);

  function playBeep(): void {
    // A browser suspends audio until the user has interacted with the page, and queued beeps would then overlap.
    if (audioContext.state !== 'running') return;
    const oscillator = new OscillatorNode(audioContext, { frequency: TONE_FREQUENCIES_HZ[tone] });
    oscillator.connect(gainNode);
    oscillator.start();
    oscillator.stop(audioContext.currentTime + TONE_DURATION_SECONDS);
  }

  audioContext.addEventListener('statechange', playBeep);
  const intervalId = setInterval(playBeep, TONE_PERIOD_MS);
  return () => {
    clearInterval(intervalId);
    void audioContext.close();
  };
}

export function createCallMediaService(): CallMediaService {
  const audioElement = new Audio();
  // Browsers allow autoplay while the page captures the microphone.
  audioElement.autoplay = true;

  return {
    openAudio: () => openAudio(audioElement),
    isAudioOpen: () => audioElement.srcObject !== null,
    playTone,
    setSpeakerOn: null,
  };
}
