import { createNotificationService } from '@campus-ride/client/device/notification-service';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import { createOfferAlert } from './offer-alert';

const TEXT = { title: 'New ride · GH₵8', body: 'Unity Hall to Main Library' };
const AUDIBLE_CHANNEL = { importance: Notifications.AndroidImportance.MAX, sound: 'custom' };

function createAlert(
  platform: 'android' | 'ios',
  { isGranted = true, channel = AUDIBLE_CHANNEL, isInCall = false } = {},
) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: isGranted });
  jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValue(channel);
  jest.mocked(Notifications.getPresentedNotificationsAsync).mockResolvedValue([]);
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(player);

  const alert = createOfferAlert({
    notifications: createNotificationService('driver'),
    callMedia: { isAudioOpen: () => isInCall },
    errorReporter: { reportError: jest.fn() },
  });
  jest.clearAllMocks();
  return { alert, player };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startAlert(...parameters: Parameters<typeof createAlert>) {
  const context = createAlert(...parameters);
  context.alert.startAlert(TEXT);
  await flushPromises();
  return context;
}

describe('on Android', () => {
  test.each([
    ['background', 'offers-chime'],
    ['active', 'offers-foreground'],
  ] as const)('in the %s app state, notifies on the channel %s', async (appState, channelId) => {
    AppState.currentState = appState;

    await startAlert('android');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'offers',
      content: { ...TEXT, data: { type: 'drive' }, sound: true },
      trigger: { channelId },
    });
  });

  test('plays no second chime at the media volume', async () => {
    const { player } = await startAlert('android');

    expect(player.play).not.toHaveBeenCalled();
  });

  test.each([
    ['notifications are denied', { isGranted: false }],
    ['the channel is blocked', { channel: { ...AUDIBLE_CHANNEL, importance: Notifications.AndroidImportance.NONE } }],
    ['the channel has no sound', { channel: { ...AUDIBLE_CHANNEL, sound: null } }],
  ])('uses the audio player when %s', async (_description, options) => {
    const { player } = await startAlert('android', options);

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('uses the audio player when the notification fails', async () => {
    jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('scheduling failed'));

    const { player } = await startAlert('android');

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('dismisses the notification of an offer that ends while it is being scheduled', async () => {
    const { alert } = createAlert('android');

    alert.startAlert(TEXT);
    alert.stopAlert();
    await flushPromises();

    const [scheduleOrder] = jest.mocked(Notifications.scheduleNotificationAsync).mock.invocationCallOrder;
    const [dismissOrder] = jest.mocked(Notifications.dismissNotificationAsync).mock.invocationCallOrder;
    expect(dismissOrder).toBeGreaterThan(scheduleOrder);
  });
});

describe('on iOS', () => {
  test('plays the chime', async () => {
    const { player } = await startAlert('ios');

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('vibrates', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');

    await startAlert('ios');

    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test.each([
    { isInCall: false, expectedCount: 1 },
    { isInCall: true, expectedCount: 0 },
  ])('sets the audio mode $expectedCount times when isInCall is $isInCall', async ({ isInCall, expectedCount }) => {
    await startAlert('ios', { isInCall });

    expect(setAudioModeAsync).toHaveBeenCalledTimes(expectedCount);
  });

  test('resets the player when stopped', async () => {
    const { alert, player } = await startAlert('ios');

    alert.stopAlert();
    await flushPromises();

    expect(player.pause).toHaveBeenCalledTimes(1);
    expect(player.seekTo).toHaveBeenCalledWith(0);
  });
});
