import type { ErrorReporter } from '@campus-ride/client/device-types/device-services';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import offerChime from '../../assets/offer-chime.wav';
import type { OfferAlert } from './driver-services';

const VIBRATION_PATTERN_MS = [0, 500, 900];

export function createOfferAlert(errorReporter: ErrorReporter): OfferAlert {
  let player: AudioPlayer | undefined;

  // An offer can arrive during a call. Changing or deactivating the audio session then would cut the call's audio.
  setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }).catch(
    errorReporter.reportError,
  );

  return {
    startAlert(): void {
      player ??= createAudioPlayer(offerChime, { keepAudioSessionActive: true });
      player.loop = true;
      player.play();
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    },
    stopAlert(): void {
      Vibration.cancel();
      player?.pause();
      player?.seekTo(0).catch(errorReporter.reportError);
    },
  };
}
