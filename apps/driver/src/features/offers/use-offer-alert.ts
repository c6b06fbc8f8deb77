import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';

/** Sounds the alert and opens the Drive tab for each offer. An offer never interrupts an SOS. */
export function useOfferAlert(offerId: string | null): void {
  const { offerAlert } = useDriverRuntime();
  const pathname = usePathname();
  const isSosOpen = pathname === '/sos';

  const openDriveTab = useEffectEvent(() => {
    if (pathname !== '/') router.dismissTo('/');
  });

  useEffect(() => {
    if (offerId === null || isSosOpen) return undefined;
    openDriveTab();
    offerAlert.startAlert();
    return (): void => offerAlert.stopAlert();
  }, [offerAlert, offerId, isSosOpen]);
}
