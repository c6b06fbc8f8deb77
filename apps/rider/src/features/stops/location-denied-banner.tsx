import { useOpenSettings } from '@campus-ride/client/device/use-open-settings';
import { Banner } from '@campus-ride/ui/components/states/banner';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

export function LocationDeniedBanner(): ReactElement {
  const openSettings = useOpenSettings();
  const isWeb = Platform.OS === 'web';

  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title="Location is off"
      message={`Choose a listed stop, or allow location in ${isWeb ? 'your browser' : 'Settings'} to use pins.`}
      onPress={isWeb ? undefined : openSettings}
    />
  );
}
