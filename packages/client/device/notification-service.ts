import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationService } from './device-services';

const easConfigSchema = z.object({ eas: z.object({ projectId: z.string() }) });

export function createNotificationService(): NotificationService {
  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
    async getPushToken() {
      const projectId = easConfigSchema.safeParse(Constants.expoConfig?.extra).data?.eas.projectId;
      return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
    },
    async showNotification({ id, channelId, ...content }) {
      if (AppState.currentState !== 'active') return;
      const trigger = Platform.OS === 'android' ? { channelId } : null;
      await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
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
