import type { NotificationChannel } from '@campus-ride/domain/notifications/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { AppName, NotificationService, PermissionStatus } from '../device-types/device-services';

const { HIGH, MAX } = Notifications.AndroidImportance;

// A push is all that rings while the app is closed, so it vibrates for ten seconds.
const CALL_VIBRATION_PATTERN_MS = [0, ...Array.from({ length: 10 }, () => SECOND_MS)];

// Android keeps the importance, sound and vibration that a channel had when it was first created.
const ANDROID_CHANNELS: {
  id: NotificationChannel;
  apps: AppName[];
  options: Notifications.NotificationChannelInput;
}[] = [
  {
    id: 'updates',
    apps: ['rider', 'driver'],
    options: { name: 'Ride updates', importance: HIGH, enableVibrate: true },
  },
  {
    id: 'calls',
    apps: ['rider', 'driver'],
    options: { name: 'Calls', importance: MAX, vibrationPattern: CALL_VIBRATION_PATTERN_MS },
  },
  { id: 'offers', apps: ['driver'], options: { name: 'Ride offers', importance: MAX, enableVibrate: true } },
];

const easConfigSchema = z.object({ eas: z.object({ projectId: z.string() }) });

async function createAndroidChannels(appName: AppName): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channels = ANDROID_CHANNELS.filter(({ apps }) => apps.includes(appName));
  await Promise.all(channels.map(({ id, options }) => Notifications.setNotificationChannelAsync(id, options)));
}

// Android 13 reports `denied` before it has ever asked.
function convertToPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function setForegroundPushVisible(isPushVisible: boolean): void {
  Notifications.setNotificationHandler({
    handleNotification({ request: { trigger } }) {
      const isPush = trigger && 'type' in trigger && trigger.type === 'push';
      const isVisible = isPushVisible || !isPush;
      return Promise.resolve({
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      });
    },
  });
}

export function createNotificationService(appName: AppName): NotificationService {
  return {
    setForegroundPushVisible,
    async getPermission(): Promise<PermissionStatus> {
      // Android shows no permission prompt, and no notification, until a channel exists.
      await createAndroidChannels(appName);
      return convertToPermissionStatus(await Notifications.getPermissionsAsync());
    },
    requestPermission: async () => convertToPermissionStatus(await Notifications.requestPermissionsAsync()),
    async getPushToken(): Promise<string | null> {
      const projectId = easConfigSchema.safeParse(Constants.expoConfig?.extra).data?.eas.projectId;
      return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
    },
    unregisterPush: () => Notifications.unregisterForNotificationsAsync(),
    async showNotification({ id, title, body, target }): Promise<void> {
      const trigger = Platform.OS === 'android' ? { channelId: 'updates' satisfies NotificationChannel } : null;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger,
      });
    },
    async dismissNotifications(): Promise<void> {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
    watchPresses(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
