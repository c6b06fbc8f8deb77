import { notificationTargetSchema, type Notification } from '@campus-ride/domain/notifications/schemas';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppName } from '../device-types/device-services';
import { usePermission } from '../device/use-permission';
import { refreshQueries } from '../query/refresh-queries';
import { useUserMessages, useUserSocket } from '../realtime/user-socket';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { isTargetForApp, openTarget } from './notification-target';
import { NOTIFICATIONS_QUERY_KEY, usePushRegistrationQuery } from './queries';
import { useNotificationPrompt } from './use-notification-prompt';

/**
 * The server sends each notification by socket and by push. So that the user sees one copy, the socket's is
 * displayed in the foreground and the push in the background. Either one is displayed if the other is unavailable.
 */
export function useNotificationDelivery(appName: AppName): void {
  const { services, queryClient } = useAppRuntime();
  const { notifications, errorReporter } = services;
  const { isLive: isSocketLive } = useUserSocket();
  const isPermitted = usePermission('notifications').status === 'granted';
  const isPushRegistered = usePushRegistrationQuery(appName).data === true;
  useNotificationPrompt();

  function shouldDisplayNotification({ target }: Notification): boolean {
    return isPermitted && isTargetForApp(target, appName) && (focusManager.isFocused() || !isPushRegistered);
  }

  useUserMessages((message) => {
    if (message.type !== 'notification') return;
    void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
    if (shouldDisplayNotification(message.notification))
      notifications.showNotification(message.notification).catch(errorReporter.reportError);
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
