import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Location } from 'expo-location/next';
import * as Notifications from 'expo-notifications';
import * as Updates from 'expo-updates';
import { Linking, Platform } from 'react-native';
import { createAppUpdater } from './app-updater';
import { DeviceLocationBanner } from './device-location-banner';
import { createLocationService } from './location-service';
import { createNotificationService } from './notification-service';

describe('notification channels', () => {
  async function createChannels(platform: 'android' | 'ios', appName: 'rider' | 'driver') {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true });
    await createNotificationService(appName).getPermission();
    return Object.fromEntries(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls);
  }

  test.each([
    ['android', 'rider', ['updates', 'calls']],
    ['android', 'driver', ['updates', 'calls', 'offers-chime', 'offers-foreground']],
    ['ios', 'driver', []],
  ] as const)('of the %s %s app are %j', async (platform, appName, expectedIds) => {
    expect(Object.keys(await createChannels(platform, appName))).toEqual(expectedIds);
  });

  test.each(['offers-chime', 'offers-foreground'])('%s plays the chime at the alarm volume', async (channelId) => {
    const channels = await createChannels('android', 'driver');

    expect(channels[channelId]).toMatchObject({
      sound: 'offer_chime.mp3',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  });

  test('no longer include the first release’s offers channel', async () => {
    await createChannels('android', 'driver');

    expect(Notifications.deleteNotificationChannelAsync).toHaveBeenCalledWith('offers');
  });
});

test('a local notification names a channel only on Android', async () => {
  await createNotificationService('rider').showNotification({ id: 'id', title: 'Title', body: 'Body' });

  const expectedTrigger = Platform.select({ android: { channelId: 'updates' }, ios: null });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: expectedTrigger }),
  );
});

test('a call’s push is dismissed by its tag on Android and by its thread on iOS', async () => {
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue([
      { request: { identifier: 'update-push', content: { threadIdentifier: null } } },
      { request: { identifier: 'call-push', content: { threadIdentifier: 'calls' } } },
    ]);

  await createNotificationService('rider').dismissTaggedNotifications('calls');

  const expectedIdentifier = Platform.select({ android: 'calls', ios: 'call-push' });
  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([[expectedIdentifier]]);
});

test('a request for the device’s location opens Android’s dialog or iOS’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createLocationService().requestDeviceLocation();

  expect(Platform.select({ android: Location.enableLocationServices, ios: openSettings })).toHaveBeenCalledTimes(1);
});

test('the location banner says where the setting is only on iOS', async () => {
  await renderWithDevice(<DeviceLocationBanner tone="warning" message="It finds your nearest stop." />);

  expect(screen.queryAllByText(/Location Services/)).toHaveLength(Platform.select({ android: 0, ios: 1 }));
});

test('an update opens the platform’s store when no bundle fits this build', async () => {
  const storeUrls = { android: 'https://play.example', ios: 'https://apps.example' };
  jest.replaceProperty(Constants, 'expoConfig', {
    android: { playStoreUrl: storeUrls.android },
    ios: { appStoreUrl: storeUrls.ios },
  });
  jest.mocked(Updates.checkForUpdateAsync).mockResolvedValue({ isAvailable: false });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await createAppUpdater().installUpdate();

  expect(openUrl).toHaveBeenCalledWith(Platform.select(storeUrls));
});
