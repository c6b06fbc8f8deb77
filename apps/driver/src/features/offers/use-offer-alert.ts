import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';

/** Opens the Drive tab for each offer. During an SOS, an offer neither opens it nor plays the alert. */
export function useOfferAlert(offerId: string | null): void {
  const { offerMonitor } = useDriverRuntime();
  const pathname = usePathname();
  const isSosOpen = pathname === '/sos';

  const openDriveTab = useEffectEvent(() => {
    if (pathname !== '/') router.dismissTo('/');
  });

  useEffect(() => {
    if (offerId !== null && !isSosOpen) openDriveTab();
  }, [offerId, isSosOpen]);

  useEffect(() => {
    offerMonitor.setMuted(isSosOpen);
    return (): void => offerMonitor.setMuted(false);
  }, [offerMonitor, isSosOpen]);
}
