import type { DeviceServices } from '../device-types/device-services';
import type { UserSocket } from '../realtime/create-user-socket';
import { watchAppFocus } from '../runtime/app-focus';

/** Removes a call's push when the call stops ringing, or when the app comes to the foreground and rings by itself. */
export function startCallNotificationDismissal(
  { notifications, errorReporter }: DeviceServices,
  userSocket: UserSocket,
): void {
  function dismissNotification(): void {
    notifications.dismissTaggedNotifications('calls').catch(errorReporter.reportError);
  }

  userSocket.watchMessages(({ type }) => {
    if (type === 'callAnswered' || type === 'callEnded') dismissNotification();
  });
  watchAppFocus((isFocused) => {
    if (isFocused) dismissNotification();
  });
}
