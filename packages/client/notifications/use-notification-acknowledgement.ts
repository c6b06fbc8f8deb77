import { isTimeCritical } from '@campus-ride/domain/notifications/schemas';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppName } from '../device-types/device-services';
import { usePermission } from '../device/use-permission';
import { useUserMessages, useUserSocket } from '../realtime/user-socket';

/** Tells the server which time-critical notifications the rider can see, so that it sends no SMS for those. */
export function useNotificationAcknowledgement(appName: AppName): void {
  const { isLive, sendMessage } = useUserSocket();
  const isPermitted = usePermission('notifications').status === 'granted';
  const isRiderApp = appName === 'rider';

  useUserMessages((message) => {
    if (!isRiderApp || message.type !== 'notification') return;
    const { id, kind } = message.notification;
    const isVisible = isPermitted || focusManager.isFocused();
    if (isVisible && isTimeCritical(kind)) sendMessage({ type: 'acknowledgeNotification', notificationId: id });
  });

  useEffect(() => {
    if (isRiderApp && isLive && focusManager.isFocused()) sendMessage({ type: 'acknowledgeMissedNotifications' });
  }, [isRiderApp, isLive, sendMessage]);
}
