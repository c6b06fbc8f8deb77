import { NotificationsScreen } from '@campus-ride/client/notifications/notifications-screen';
import type { ReactElement } from 'react';

export default function NotificationsRoute(): ReactElement {
  return <NotificationsScreen appName="driver" />;
}
