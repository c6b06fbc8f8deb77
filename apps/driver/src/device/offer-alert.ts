import type { DeviceServices } from '@campus-ride/client/device-types/device-services';
import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import offerChime from '../../assets/offer-chime.mp3';
import type { OfferAlert } from './driver-services';

const VIBRATION_MS = 500;
const PAUSE_MS = 900;
const VIBRATION_COUNT = Math.floor(OFFER_TIMEOUT_MS / (VIBRATION_MS + PAUSE_MS));
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: VIBRATION_COUNT }, () => [VIBRATION_MS, PAUSE_MS]).flat()];

/** The chime and the vibration last as long as an offer and never loop, because JavaScript may not run to stop them. */
export function createOfferAlert({ callMedia, errorReporter }: DeviceServices): OfferAlert {
  let player: AudioPlayer | undefined;
  let isStarted = false;

  function applyAudioMode(): Promise<void> {
    return setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    }).catch(errorReporter.reportError);
  }

  // An offer can arrive during a call. Changing or deactivating the audio session then would cut the call's audio.
  async function playChime(): Promise<void> {
    // On iOS a call removes `mixWithOthers`, without which no sound can start in the background.
    if (Platform.OS === 'ios' && !callMedia.isAudioOpen()) await applyAudioMode();
    player ??= createAudioPlayer(offerChime, { keepAudioSessionActive: true });
    if (isStarted) player.play();
  }

  void applyAudioMode();
  return {
    startAlert(): void {
      isStarted = true;
      Vibration.vibrate(VIBRATION_PATTERN_MS);
      playChime().catch(errorReporter.reportError);
    },
    stopAlert(): void {
      isStarted = false;
      Vibration.cancel();
      player?.pause();
      player?.seekTo(0).catch(errorReporter.reportError);
    },
  };
}
