import type {
  DeviceServices,
  ShareResult,
  SmsComposer,
  TokenStorage,
} from '@campus-ride/client/device-types/device-services';
import { createKeyValueCache } from '@campus-ride/client/device/key-value-cache';
import { FakeCallMedia } from './fake-call-media';
import { FakeContacts } from './fake-contacts';
import { FakeLocation } from './fake-location';
import { FakeNetwork } from './fake-network';
import { FakeNotifications } from './fake-notifications';
import { FakeSosBackgroundService } from './fake-sos-background-service';

class FakeTokenStorage implements TokenStorage {
  #token: string | null = null;

  readToken() {
    return this.#token;
  }

  writeToken(token: string) {
    this.#token = token;
  }

  deleteToken() {
    this.#token = null;
  }
}

class FakeSmsComposer implements SmsComposer {
  isAvailable = true;
  readonly messages: { phone: string; text: string }[] = [];

  openComposer(message: { phone: string; text: string }) {
    if (this.isAvailable) this.messages.push(message);
    return Promise.resolve(this.isAvailable);
  }
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Rendering an app again with the same device is a cold start: only the token and the cache remain. */
export function createFakeDevice() {
  return {
    tokenStorage: new FakeTokenStorage(),
    cache: createKeyValueCache('test'),
    network: new FakeNetwork(),
    location: new FakeLocation(),
    sosBackgroundService: new FakeSosBackgroundService(),
    smsComposer: new FakeSmsComposer(),
    shareSheet: { shareText: jest.fn<Promise<ShareResult>, [string]>().mockResolvedValue('shared') },
    callMedia: new FakeCallMedia(),
    contacts: new FakeContacts(),
    notifications: new FakeNotifications(),
    appUpdater: { bundleId: 'test', installUpdate: jest.fn<Promise<void>, []>().mockResolvedValue() },
    errorReporter: { reportError: jest.fn((error: unknown) => console.error(error)) },
  } satisfies DeviceServices;
}
