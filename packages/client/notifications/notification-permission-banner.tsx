import { Banner } from '@campus-ride/ui/components/states/banner';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useOpenSettings } from '../device/use-open-settings';
import { usePermission } from '../device/use-permission';

export function NotificationPermissionBanner(): ReactElement | null {
  const { status, requestPermission } = usePermission('notifications');
  const openSettings = useOpenSettings();

  if (status === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon={BellRing}
        title="Turn on notifications"
        message="Hear about your rides as they happen."
        onPress={requestPermission}
      />
    );
  }
  if (status === 'denied' && Platform.OS !== 'web') {
    return (
      <Banner icon={BellOff} title="Notifications are off" message="Turn them on in Settings." onPress={openSettings} />
    );
  }
  return null;
}
