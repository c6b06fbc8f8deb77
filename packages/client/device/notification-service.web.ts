import type { NotificationService, PermissionStatus } from './device-services';

function getPermissionStatus(): PermissionStatus {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotificationService(): NotificationService {
  const pressListeners = new Set<(data: unknown) => void>();

  return {
    getPermission: () => Promise.resolve(getPermissionStatus()),
    async requestPermission() {
      if (getPermissionStatus() === 'undetermined') await Notification.requestPermission();
      return getPermissionStatus();
    },
    getPushToken: () => Promise.resolve(null),
    showNotification({ id, title, body, data }) {
      // Tabs that show the same `tag` produce one notification.
      const notification = new Notification(title, { body, tag: id });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        pressListeners.forEach((listener) => listener(data));
      });
      return Promise.resolve();
    },
    watchPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
