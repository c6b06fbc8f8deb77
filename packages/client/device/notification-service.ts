import { ANDROID_CHANNEL_IDS, type NotificationTag } from '@campus-ride/domain/notifications/channels';
import type { NotificationTarget, NotificationText } from '@campus-ride/domain/notifications/schemas';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { AppName, NotificationService, PermissionStatus } from '../device-types/device-services';
import { createAndroidChannels, findAudibleOfferChannelId } from './android-channels';

const easConfigSchema = z.object({ eas: z.object({ projectId: z.string() }) });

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

async function showOfferNotification(text: NotificationText): Promise<boolean> {
  const channelId = Platform.OS === 'android' ? await findAudibleOfferChannelId() : null;
  if (channelId === null) return false;

  await Notifications.scheduleNotificationAsync({
    // The identifier becomes the tag, so this notification and the offer's push replace each other.
    identifier: 'offers' satisfies NotificationTag,
    content: { ...text, data: { type: 'drive' } satisfies NotificationTarget, sound: true },
    trigger: { channelId },
  });
  return true;
}

async function dismissTaggedNotifications(tag: NotificationTag): Promise<void> {
  if (Platform.OS === 'android') return Notifications.dismissNotificationAsync(tag);

  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const isTagged = 'threadIdentifier' in request.content && request.content.threadIdentifier === tag;
    if (isTagged) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export function createNotificationService(appName: AppName): NotificationService {
  return {
    setForegroundPushVisible,
    showOfferNotification,
    dismissTaggedNotifications,
    async getPermission(): Promise<PermissionStatus> {
      // Android shows no permission prompt, and no notification, until a channel exists.
      if (Platform.OS === 'android') await createAndroidChannels(appName);
      return convertToPermissionStatus(await Notifications.getPermissionsAsync());
    },
    requestPermission: async () => convertToPermissionStatus(await Notifications.requestPermissionsAsync()),
    async getPushToken(): Promise<string | null> {
      const projectId = easConfigSchema.safeParse(Constants.expoConfig?.extra).data?.eas.projectId;
      return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
    },
    unregisterPush: () => Notifications.unregisterForNotificationsAsync(),
    async showNotification({ id, title, body, target }): Promise<void> {
      const trigger = Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_IDS.updates } : null;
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
