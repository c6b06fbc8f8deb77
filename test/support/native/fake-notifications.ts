import type { NotificationService, PermissionStatus } from '@campus-ride/client/device-types/device-services';
import type { Notification, NotificationTarget } from '@campus-ride/domain/notifications/schemas';

export class FakeNotifications implements NotificationService {
  permission: PermissionStatus = 'granted';
  pushToken: string | null = null;
  isForegroundPushVisible = false;
  /** The target of a notification whose press launched the app. */
  launchTarget: NotificationTarget | null = null;
  readonly shownNotifications: Notification[] = [];
  /** The tags of the pushes that the system is displaying. */
  readonly displayedTags = new Set<string>();
  readonly #pressListeners = new Set<(target: unknown) => void>();

  pressNotification(target: NotificationTarget) {
    this.#pressListeners.forEach((listener) => listener(target));
  }

  getPermission() {
    return Promise.resolve(this.permission);
  }

  requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.getPermission();
  }

  getPushToken() {
    return Promise.resolve(this.pushToken);
  }

  unregisterPush() {
    this.pushToken = null;
    return Promise.resolve();
  }

  showNotification(notification: Notification) {
    this.shownNotifications.push(notification);
    return Promise.resolve();
  }

  showOfferNotification() {
    return Promise.resolve(false);
  }

  dismissTaggedNotifications(tag: string) {
    this.displayedTags.delete(tag);
    return Promise.resolve();
  }

  dismissNotifications() {
    this.shownNotifications.length = 0;
    this.launchTarget = null;
    return Promise.resolve();
  }

  setForegroundPushVisible(isVisible: boolean) {
    this.isForegroundPushVisible = isVisible;
  }

  watchPresses(listener: (target: unknown) => void) {
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    this.#pressListeners.add(listener);
    return () => void this.#pressListeners.delete(listener);
  }
}
