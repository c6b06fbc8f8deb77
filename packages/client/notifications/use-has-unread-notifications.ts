import type { AppName } from '../device-types/device-services';
import { useNotificationsQuery } from './queries';

export function useHasUnreadNotifications(appName: AppName): boolean {
  const { data: notifications = [] } = useNotificationsQuery(appName);
  return notifications.some(({ isRead }) => !isRead);
}
