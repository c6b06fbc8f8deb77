import type { CallAudio, CallConnection, ConnectionListeners } from '../device-types/call-media-types';

interface PlatformAudio {
  playStream?: (remoteStream: MediaStream) => void;
  close: (microphoneStream: MediaStream) => void;
}

// Browsers reject with the first name and react-native-webrtc with the second.
const PERMISSION_ERROR_NAMES = new Set<unknown>(['NotAllowedError', 'SecurityError']);

async function openMicrophone(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    if (error instanceof Object && 'name' in error && PERMISSION_ERROR_NAMES.has(error.name)) return null;
    throw error;
  }
}

function connectSignaling(peer: RTCPeerConnection, { onSignal, onStateChange }: ConnectionListeners): CallConnection {
  // react-native-webrtc can emit a candidate before setLocalDescription resolves, and the description must go first.
  let descriptionSent = Promise.resolve();

  function sendDescription(type: 'offer' | 'answer', { sdp = '' }: RTCSessionDescriptionInit): Promise<void> {
    descriptionSent = peer.setLocalDescription({ type, sdp }).then(() => onSignal({ type, sdp }));
    return descriptionSent;
  }

  peer.addEventListener('icecandidate', (event) => {
    if (!event.candidate?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    void descriptionSent.then(() => onSignal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex }));
  });
  peer.addEventListener('connectionstatechange', () => {
    const state = peer.connectionState;
    if (state === 'connected' || state === 'disconnected' || state === 'failed') onStateChange(state);
  });

  return {
    sendOffer: async () => sendDescription('offer', await peer.createOffer()),
    async receiveSignal(signal): Promise<void> {
      if (signal.type === 'candidate') return peer.addIceCandidate(new RTCIceCandidate(signal));
      await peer.setRemoteDescription(signal);
      if (signal.type === 'offer') await sendDescription('answer', await peer.createAnswer());
    },
  };
}

/** Uses the standard WebRTC globals, which react-native-webrtc provides on the phone. */
export async function openWebRtcAudio(platformAudio: PlatformAudio): Promise<CallAudio | null> {
  const microphoneStream = await openMicrophone();
  if (!microphoneStream) return null;
  const tracks = microphoneStream.getAudioTracks();
  let peer: RTCPeerConnection | null = null;

  return {
    createConnection(iceConfiguration, listeners): CallConnection {
      peer = new RTCPeerConnection(iceConfiguration);
      for (const track of tracks) peer.addTrack(track, microphoneStream);
      peer.addEventListener('track', ({ streams: [remoteStream] }) => {
        if (remoteStream) platformAudio.playStream?.(remoteStream);
      });
      return connectSignaling(peer, listeners);
    },
    setMuted(isMuted): void {
      for (const track of tracks) track.enabled = !isMuted;
    },
    close(): void {
      for (const track of tracks) track.stop();
      peer?.close();
      platformAudio.close(microphoneStream);
    },
  };
}
