import type { DeviceServices } from '@campus-ride/client/device-types/device-services';
import { OFFER_VIBRATION_PATTERN_MS } from '@campus-ride/client/device/offer-vibration';
import type { NotificationText } from '@campus-ride/domain/notifications/schemas';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import offerChime from '../../assets/offer_chime.mp3';
import type { OfferAlert } from './driver-services';

/**
 * On Android a notification plays the chime, because an audio player follows the media volume. The player serves iOS,
 * the web, and a driver who has turned notifications off. The chime and the vibration last as long as an offer and
 * never loop, because JavaScript may not run to stop them.
 */
export function createOfferAlert({ notifications, callMedia, errorReporter }: DeviceServices): OfferAlert {
  let player: AudioPlayer | undefined;
  let lastOperation = Promise.resolve();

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
    player.play();
  }

  async function startAlert(text: NotificationText): Promise<void> {
    const isNotificationShown = await notifications.showOfferNotification(text).catch(errorReporter.reportError);
    if (isNotificationShown) return;
    Vibration.vibrate(OFFER_VIBRATION_PATTERN_MS);
    await playChime();
  }

  async function stopAlert(): Promise<void> {
    Vibration.cancel();
    player?.pause();
    await Promise.all([player?.seekTo(0), notifications.dismissTaggedNotifications('offers')]);
  }

  /** Operations run in order, so that a stop cannot overtake the start before it. */
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation).catch(errorReporter.reportError);
  }

  void applyAudioMode();
  return {
    startAlert: (text) => enqueueOperation(() => startAlert(text)),
    stopAlert: () => enqueueOperation(stopAlert),
  };
}
