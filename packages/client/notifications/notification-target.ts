import { getTargetApp } from '@campus-ride/domain/notifications/get-target-app';
import type { Notification, NotificationTarget } from '@campus-ride/domain/notifications/schemas';
import { router } from 'expo-router';
import type { AppName } from '../device-types/device-services';

/** One account can use both apps, and each app's socket receives all of that account's notifications. */
export function isTargetForApp(target: Notification['target'], appName: AppName): boolean {
  if (target.type === 'unknown') return true;
  return appName === getTargetApp(target);
}

/** A tab is reached by closing the screens above it, since navigating to it would open a second tab bar. */
export function openTarget(target: NotificationTarget): void {
  switch (target.type) {
    case 'booking':
      return router.navigate(`/bookings/${target.id}`);
    case 'groupInvite':
      return router.navigate(`/invites/${target.id}`);
    case 'routines':
      return router.dismissTo('/rides?tab=routines');
    case 'safety':
      return router.navigate('/safety');
    case 'wallet':
      return router.dismissTo('/wallet');
    case 'debts':
      return router.navigate('/debts');
    case 'driverBalance':
      return router.navigate('/balance');
    case 'messages':
    case 'driverMessages':
      return router.navigate(`/messages/${target.id}`);
    case 'report':
    case 'driverReport':
      return router.navigate(`/reports/${target.id}`);
    case 'home':
    case 'drive':
      return router.dismissTo('/');
  }
}
