import { useDeviceServices } from '@campus-ride/client/device/use-device-services';
import { Banner } from '@campus-ride/ui/components/states/banner';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

export function LocationDeniedBanner(): ReactElement {
  const { errorReporter } = useDeviceServices();
  const isWeb = Platform.OS === 'web';

  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title="Location is off"
      message={`Choose a listed stop, or allow location in ${isWeb ? 'your browser' : 'Settings'} to use pins.`}
      onPress={isWeb ? undefined : (): void => void Linking.openSettings().catch(errorReporter.reportError)}
    />
  );
}
