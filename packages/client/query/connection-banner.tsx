import { OfflineBanner } from '@campus-ride/ui/components/states/offline-banner';
import type { ReactElement } from 'react';
import { useIsOnline } from './use-is-online';

/** Shows the offline banner while the device has no connection. */
export function ConnectionBanner({ message }: { message?: string }): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : <OfflineBanner message={message} />;
}
