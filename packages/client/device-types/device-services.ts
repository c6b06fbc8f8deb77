import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { NotificationTag } from '@campus-ride/domain/notifications/channels';
import type { Notification, NotificationText } from '@campus-ride/domain/notifications/schemas';
import type { CallMediaService } from './call-media-types';

export type AppName = 'rider' | 'driver';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface TokenStorage {
  readToken(): string | null;
  writeToken(token: string): Promise<void> | void;
  deleteToken(): Promise<void> | void;
}

/** Any method may throw. Features use `LocalStore`, which does not. */
export interface KeyValueCache {
  readAll(): Record<string, string>;
  write(key: string, value: string): void;
  delete(key: string): void;
  clear(): void;
}

export type SocketConnection = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export interface NetworkService {
  fetch(url: string, options: RequestInit): Promise<Response>;
  openSocket(url: string): SocketConnection;
  /** Calls `listener` with the current state, then on each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Positions that are too inaccurate to identify a stop are discarded. */
export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Whether location is turned on for the whole device. A browser cannot tell, and returns true. */
  isDeviceLocationOn(): boolean;
  /** Shows Android's dialog, or opens the system settings on iOS. */
  requestDeviceLocation(): Promise<void>;
  /** Does not wait for a GPS fix. Null without permission or a cached position within `maxAgeMs`. */
  getLastKnownPosition(maxAgeMs: number): Promise<Coordinates | null>;
  watchPosition(listener: (position: Coordinates) => void): Promise<Unsubscribe>;
}

export type PositionListener = (position: Coordinates) => void;

/** Keeps the app's timers running, and its position arriving, while the phone is locked. */
export interface SosBackgroundService {
  /** Call it in the foreground. A repeat replaces `listener`, and starts any part that could not start before. */
  start(listener: PositionListener): Promise<void>;
  stop(): Promise<void>;
}

export interface SmsComposer {
  /** Resolves to false when the device cannot send SMS. */
  openComposer(message: { phone: string; text: string }): Promise<boolean>;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Null where push is unavailable: on the web, and in a build without an EAS project. */
  getPushToken(): Promise<string | null>;
  unregisterPush(): Promise<void>;
  showNotification(notification: Notification): Promise<void>;
  /** Android only: plays the offer's chime and vibration. Resolves to false, and shows nothing, if it cannot. */
  showOfferNotification(text: NotificationText): Promise<boolean>;
  /** Also stops their sound and vibration. */
  dismissTaggedNotifications(tag: NotificationTag): Promise<void>;
  /** Removes the displayed notifications, and discards any press that has not been handled. */
  dismissNotifications(): Promise<void>;
  /** Whether a push that arrives while the app is in the foreground is displayed. */
  setForegroundPushVisible(isVisible: boolean): void;
  /** Calls `listener` with the unvalidated target of each pressed notification, including one that launched the app. */
  watchPresses(listener: (target: unknown) => void): Unsubscribe;
}

export type ShareResult = 'shared' | 'copied' | 'dismissed';

export interface ShareSheet {
  /** Copies `text` where the platform has no share sheet. */
  shareText(text: string): Promise<ShareResult>;
}

export interface ContactsService {
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the platform's picker. Resolves to the chosen contact's phone numbers as stored, or null if dismissed. */
  pickPhoneNumbers(): Promise<string[] | null>;
}

export interface AppUpdater {
  /** Differs for each build of the JavaScript bundle, even within one app version. */
  bundleId: string;
  /** Restarts the app with a newer bundle, or opens its store page if there is none. */
  installUpdate(): Promise<void>;
}

export interface ErrorReporter {
  reportError: (error: unknown) => void;
}

export interface DeviceServices {
  tokenStorage: TokenStorage;
  cache: KeyValueCache;
  network: NetworkService;
  location: LocationService;
  sosBackgroundService: SosBackgroundService;
  smsComposer: SmsComposer;
  shareSheet: ShareSheet;
  callMedia: CallMediaService;
  /** Null on the web and in the driver app. */
  contacts: ContactsService | null;
  notifications: NotificationService;
  appUpdater: AppUpdater;
  errorReporter: ErrorReporter;
}
