import type { NotificationService, PermissionStatus } from '../device-types/device-services';

function getPermissionStatus(): PermissionStatus {
  // Android browsers define Notification, but its constructor throws outside a service worker.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotificationService(): NotificationService {
  const pressListeners = new Set<(target: unknown) => void>();
  const shownNotifications: Notification[] = [];

  return {
    getPermission: () => Promise.resolve(getPermissionStatus()),
    async requestPermission(): Promise<PermissionStatus> {
      if (getPermissionStatus() === 'undetermined') await Notification.requestPermission();
      return getPermissionStatus();
    },
    getPushToken: () => Promise.resolve(null),
    unregisterPush: () => Promise.resolve(),
    setForegroundPushVisible: () => undefined,
    showNotification({ id, title, body, target }): Promise<void> {
      // Tabs that show the same `tag` produce one notification.
      const notification = new Notification(title, { body, tag: id });
      shownNotifications.push(notification);
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        pressListeners.forEach((listener) => listener(target));
      });
      return Promise.resolve();
    },
    showOfferNotification: () => Promise.resolve(false),
    dismissTaggedNotifications: () => Promise.resolve(),
    dismissNotifications(): Promise<void> {
      for (const notification of shownNotifications.splice(0)) notification.close();
      return Promise.resolve();
    },
    watchPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
