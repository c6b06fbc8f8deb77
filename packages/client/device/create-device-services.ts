import type { AppName, ContactsService, DeviceServices } from '../device-types/device-services';
import { createAppUpdater } from './app-updater';
import { createCallMediaService } from './call-media-service';
import { createErrorReporter } from './error-reporter';
import { createKeyValueCache } from './key-value-cache';
import { createLocationService } from './location-service';
import { createNetworkService } from './network-service';
import { createNotificationService } from './notification-service';
import { createShareSheet } from './share-sheet';
import { createSmsComposer } from './sms-composer';
import { createSosBackgroundService } from './sos-background-service';
import { createTokenStorage } from './token-storage';

interface DeviceServicesOptions {
  /** Separates the storage of the two web apps, which share an origin. */
  appName: AppName;
  sentryDsn: string | undefined;
  /** The rider app passes it, so that the driver app does not link expo-contacts. */
  contacts?: ContactsService | null;
}

export function createDeviceServices({ appName, sentryDsn, contacts = null }: DeviceServicesOptions): DeviceServices {
  return {
    errorReporter: createErrorReporter(sentryDsn),
    tokenStorage: createTokenStorage(appName),
    cache: createKeyValueCache(appName),
    network: createNetworkService(),
    location: createLocationService(),
    sosBackgroundService: createSosBackgroundService(),
    smsComposer: createSmsComposer(),
    shareSheet: createShareSheet(),
    callMedia: createCallMediaService(appName),
    contacts,
    appUpdater: createAppUpdater(),
    notifications: createNotificationService(appName),
  };
}
