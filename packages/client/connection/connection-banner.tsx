import { Banner } from '@campus-ride/ui/components/states/banner';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useConnectionStatus } from './use-connection-status';

/** Renders nothing while connected. `detail` is a sentence on what the lost connection means for this screen. */
export function ConnectionBanner({ detail = 'This may be out of date.' }: { detail?: string }): ReactElement | null {
  const status = useConnectionStatus();

  if (status === 'connected') return null;
  if (status === 'offline') return <Banner tone="warning" icon={WifiOff} title={`You’re offline. ${detail}`} />;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title="No data is getting through"
      message={`Check your data bundle or Wi-Fi. ${detail}`}
    />
  );
}
