import type { Notification } from '@campus-ride/domain/notifications/schemas';
import { focusManager } from '@tanstack/react-query';
import type { AppName } from '../device-types/device-services';
import { useDeviceServices } from '../device/use-device-services';
import { usePermission } from '../device/use-permission';
import { isTargetForApp } from './notification-target';
import { usePushRegistrationQuery } from './queries';

/** Returns a function that displays a notification from the socket, unless its push is the copy that is displayed. */
export function useShowNotification(appName: AppName): (notification: Notification) => void {
  const { notifications, errorReporter } = useDeviceServices();
  const isPermitted = usePermission('notifications').status === 'granted';
  const isPushRegistered = usePushRegistrationQuery(appName).data === true;

  return (notification) => {
    if (!isPermitted || !isTargetForApp(notification.target, appName)) return;
    if (focusManager.isFocused() || !isPushRegistered)
      notifications.showNotification(notification).catch(errorReporter.reportError);
  };
}
