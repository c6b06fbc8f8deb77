import { notificationTargetSchema } from '@campus-ride/domain/notifications/schemas';
import { useEffect } from 'react';
import type { AppName } from '../device-types/device-services';
import { useUserMessages, useUserSocket } from '../realtime/user-socket';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { isTargetForApp, openTarget } from './notification-target';
import { cacheNotification } from './queries';
import { useNotificationPrompt } from './use-notification-prompt';
import { useShowNotification } from './use-show-notification';

/**
 * The server sends each notification by socket and by push. So that the user sees one copy, the socket's is
 * displayed in the foreground and the push in the background. Either one is displayed if the other is unavailable.
 */
export function useNotificationDelivery(appName: AppName): void {
  const { services, queryClient } = useAppRuntime();
  const { notifications } = services;
  const { isLive: isSocketLive } = useUserSocket();
  const showNotification = useShowNotification(appName);
  useNotificationPrompt();

  useUserMessages((message) => {
    if (message.type !== 'notification' || !isTargetForApp(message.notification.target, appName)) return;
    cacheNotification(queryClient, message.notification);
    showNotification(message.notification);
  });

  useEffect(() => {
    notifications.setForegroundPushVisible(!isSocketLive);
  }, [notifications, isSocketLive]);

  useEffect(() => notifications.watchPresses(openPressedTarget), [notifications]);
}

function openPressedTarget(data: unknown): void {
  const target = notificationTargetSchema.safeParse(data).data;
  if (target) openTarget(target);
}
