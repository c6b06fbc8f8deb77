import { Banner } from '@campus-ride/ui/components/states/banner';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDeviceServices } from './use-device-services';

// iOS lets an app open only its own page of Settings.
const IOS_INSTRUCTION = 'In Settings, go to Privacy & Security, then Location Services.';

interface DeviceLocationBannerProps {
  tone: 'warning' | 'danger';
  /** Says what the screen needs the location for. */
  message: string;
}

/** Offers to turn on location for the whole device. */
export function DeviceLocationBanner({ tone, message }: DeviceLocationBannerProps): ReactElement {
  const { location, errorReporter } = useDeviceServices();

  return (
    <Banner
      tone={tone}
      icon={LocateOff}
      title="Turn on your phone’s location"
      message={Platform.OS === 'ios' ? `${message} ${IOS_INSTRUCTION}` : message}
      onPress={() => void location.requestDeviceLocation().catch(errorReporter.reportError)}
    />
  );
}
