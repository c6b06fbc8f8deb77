import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import type { AppName } from '../device-types/device-services';
import { useHasUnreadNotifications } from './use-has-unread-notifications';

/** Opens the route `account/notifications`. */
export function NotificationsLinkRow({ appName }: { appName: AppName }): ReactElement {
  const hasUnread = useHasUnreadNotifications(appName);

  return (
    <ListRow
      icon={Bell}
      title="Notifications"
      accessibilityLabel={hasUnread ? 'Notifications, new' : 'Notifications'}
      trailing={hasUnread && <Badge label="New" tone="primary" />}
      hasChevron
      hasDivider
      onPress={() => router.navigate('/account/notifications')}
    />
  );
}
