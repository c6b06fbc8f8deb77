import type {
  CallAudio,
  CallConnection,
  CallMediaService,
  CallTone,
  ConnectionListeners,
} from '@campus-ride/client/device-types/call-media-types';

/** Its connection is established as soon as an offer and an answer have been exchanged. */
export class FakeCallMedia implements CallMediaService {
  isMicrophoneAllowed = true;
  isMicrophoneOpen = false;
  isMuted = false;
  isSpeakerOn = false;
  tone: CallTone | null = null;
  #listeners: ConnectionListeners | null = null;

  openAudio() {
    this.isMicrophoneOpen = this.isMicrophoneAllowed;
    const audio: CallAudio = {
      createConnection: (_iceConfiguration, listeners) => this.#createConnection(listeners),
      setMuted: (isMuted) => void (this.isMuted = isMuted),
      close: () => void (this.isMicrophoneOpen = false),
    };
    return Promise.resolve(this.isMicrophoneAllowed ? audio : null);
  }

  isAudioOpen() {
    return this.isMicrophoneOpen;
  }

  playTone(tone: CallTone) {
    this.tone = tone;
    return () => void (this.tone = null);
  }

  setSpeakerOn(isSpeakerOn: boolean) {
    this.isSpeakerOn = isSpeakerOn;
  }

  setConnectionState(state: Parameters<ConnectionListeners['onStateChange']>[0]) {
    this.#listeners?.onStateChange(state);
  }

  #createConnection(listeners: ConnectionListeners): CallConnection {
    this.#listeners = listeners;
    return {
      sendOffer: async () => listeners.onSignal({ type: 'offer', sdp: 'v=0' }),
      async receiveSignal({ type }) {
        if (type === 'offer') listeners.onSignal({ type: 'answer', sdp: 'v=0' });
        if (type !== 'candidate') listeners.onStateChange('connected');
      },
    };
  }
}
