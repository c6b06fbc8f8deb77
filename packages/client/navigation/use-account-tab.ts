import type { TabDefinition } from '@campus-ride/ui/layout/tab-bar';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { AppName } from '../device-types/device-services';
import { useHasUnreadNotifications } from '../notifications/use-has-unread-notifications';

/** The Account tab leads to the notifications, so it has their badge. */
export function useAccountTab(appName: AppName): TabDefinition {
  const badgeLabel = useHasUnreadNotifications(appName) ? 'new notifications' : undefined;
  return { name: 'account', label: 'Account', icon: CircleUserRound, badgeLabel };
}
