import { ANDROID_CHANNEL_IDS } from '@campus-ride/domain/notifications/channels';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { AppName } from '../device-types/device-services';
import { OFFER_VIBRATION_PATTERN_MS } from './offer-vibration';

type ChannelsById = Record<string, Notifications.NotificationChannelInput>;

const { DEFAULT, HIGH, MAX } = Notifications.AndroidImportance;

const FOREGROUND_OFFERS_CHANNEL_ID = 'offers-foreground';
// The first release created this channel, without the chime.
const RETIRED_OFFERS_CHANNEL_ID = 'offers';

// A push is all that rings while the app is closed, so it vibrates for ten seconds.
const CALL_VIBRATION_PATTERN_MS = [0, ...Array.from({ length: 10 }, () => SECOND_MS)];

const OFFER_ALERT_OPTIONS = {
  // One of `notificationSounds` in the driver app's config.
  sound: 'offer_chime.mp3',
  // The alarm volume is independent of the media volume and of silent mode.
  audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  vibrationPattern: OFFER_VIBRATION_PATTERN_MS,
};

const SHARED_CHANNELS: ChannelsById = {
  [ANDROID_CHANNEL_IDS.updates]: { name: 'Ride updates', importance: HIGH, enableVibrate: true },
  [ANDROID_CHANNEL_IDS.calls]: { name: 'Calls', importance: MAX, vibrationPattern: CALL_VIBRATION_PATTERN_MS },
};

const DRIVER_CHANNELS: ChannelsById = {
  ...SHARED_CHANNELS,
  [ANDROID_CHANNEL_IDS.offers]: { ...OFFER_ALERT_OPTIONS, name: 'Ride offers', importance: MAX },
  // A higher importance shows a heads-up notification, which would cover the Decline and SOS buttons.
  [FOREGROUND_OFFERS_CHANNEL_ID]: { ...OFFER_ALERT_OPTIONS, name: 'Ride offers in the app', importance: DEFAULT },
};

export async function createAndroidChannels(appName: AppName): Promise<void> {
  const channels = Object.entries(appName === 'driver' ? DRIVER_CHANNELS : SHARED_CHANNELS);
  await Promise.all(channels.map(([id, options]) => Notifications.setNotificationChannelAsync(id, options)));
  await Notifications.deleteNotificationChannelAsync(RETIRED_OFFERS_CHANNEL_ID);
}

/** Resolves to null if the user has turned off notifications, or has blocked or silenced the channel. */
export async function findAudibleOfferChannelId(): Promise<string | null> {
  const channelId = AppState.currentState === 'active' ? FOREGROUND_OFFERS_CHANNEL_ID : ANDROID_CHANNEL_IDS.offers;
  const { granted } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return granted && channel?.sound && channel.importance >= DEFAULT ? channelId : null;
}
