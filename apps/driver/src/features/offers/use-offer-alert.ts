import { SAFETY_PATH, SOS_PATH } from '@campus-ride/client/sos/sos-routes';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';

/** Leaving any other screen could discard what the driver has typed. */
const PATHS_WITHOUT_INPUT = ['/', '/earnings', '/account', '/account/help', '/account/notifications', SAFETY_PATH];

/**
 * Opens the Drive tab for each offer, or else asks the caller to show an `OfferBar` over the current screen. During an
 * SOS, an offer is not shown and plays no alert.
 */
export function useOfferAlert(offerId: string | null): { needsOfferBar: boolean } {
  const { offerMonitor } = useDriverRuntime();
  const pathname = usePathname();
  const isSosOpen = pathname === SOS_PATH;
  const canLeaveScreen = PATHS_WITHOUT_INPUT.includes(pathname);

  const openDriveTab = useEffectEvent(() => {
    if (canLeaveScreen && pathname !== '/') router.dismissTo('/');
  });

  useEffect(() => {
    if (offerId !== null && !isSosOpen) openDriveTab();
  }, [offerId, isSosOpen]);

  useEffect(() => {
    offerMonitor.setMuted(isSosOpen);
    return (): void => offerMonitor.setMuted(false);
  }, [offerMonitor, isSosOpen]);

  return { needsOfferBar: !canLeaveScreen && !isSosOpen };
}
