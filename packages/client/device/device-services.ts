import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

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

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Does not wait for a GPS fix. Null without permission or a cached position. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  watchPosition(listener: (position: Coordinates) => void): Promise<Unsubscribe>;
}

export interface SmsComposer {
  /** Resolves to false when the device cannot send SMS. */
  openComposer(message: { phone: string; text: string }): Promise<boolean>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  channelId: string;
  data: Record<string, unknown>;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Null where push is unavailable: on the web, and in a build without an EAS project. */
  getPushToken(): Promise<string | null>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Calls `listener` with the `data` of each pressed notification, including one that launched the app. */
  watchPresses(listener: (data: unknown) => void): Unsubscribe;
}

export interface ErrorReporter {
  reportError: (error: unknown) => void;
}

export interface DeviceServices {
  tokenStorage: TokenStorage;
  cache: KeyValueCache;
  network: NetworkService;
  location: LocationService;
  smsComposer: SmsComposer;
  notifications: NotificationService;
  errorReporter: ErrorReporter;
}
