import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from './banner';

export function OfflineBanner({
  message = 'You’re offline. This may be out of date.',
}: {
  message?: string;
}): ReactElement {
  return <Banner tone="warning" icon={WifiOff} title={message} />;
}
