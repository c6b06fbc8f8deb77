import 'react-native-gesture-handler/jestSetup';
import type { Ref } from 'react';
import type { MapViewProps, Region } from 'react-native-maps';

// React Native sets this at launch. Without it, expo-router runs its layout effects late, as it would on a server.
Object.assign(navigator, { product: 'ReactNative' });

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => true,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

// Runs real SQL. op-sqlite's own Node build needs better-sqlite3, for which `npm ci` invokes node-gyp.
jest.mock('@op-engineering/op-sqlite', () => ({
  open: ({ name }: { name: string }) => {
    const { rmSync } = jest.requireActual<typeof import('node:fs')>('node:fs');
    const { isAbsolute } = jest.requireActual<typeof import('node:path')>('node:path');
    const { DatabaseSync } = jest.requireActual<typeof import('node:sqlite')>('node:sqlite');
    const database = new DatabaseSync(isAbsolute(name) ? name : ':memory:');
    return {
      executeSync: (sql: string, values: string[] = []) => ({ rows: database.prepare(sql).all(...values) }),
      delete() {
        database.close();
        if (isAbsolute(name)) for (const suffix of ['', '-wal', '-shm']) rmSync(name + suffix, { force: true });
      },
    };
  },
}));

jest.mock('@react-native-community/datetimepicker', () => {
  const { Platform } = jest.requireActual<typeof import('react-native')>('react-native');
  if (Platform.OS === 'android') return { DateTimePickerAndroid: { open: jest.fn() } };
  return jest.requireActual<object>('@react-native-community/datetimepicker');
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'campusride',
      ios: { appStoreUrl: 'https://store.example' },
      android: { playStoreUrl: 'https://store.example' },
      extra: { hasGoogleMapsApiKey: true },
    },
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock('react-native-background-actions', () => ({ isRunning: jest.fn(), start: jest.fn(), stop: jest.fn() }));

jest.mock('expo-location/next', () => ({
  Location: {
    getForegroundPermissions: jest.fn(),
    hasLocationServicesEnabled: jest.fn(),
    enableLocationServices: jest.fn(),
    watchPosition: jest.fn(),
    getBackgroundSessionStatus: jest.fn(),
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
  },
  BackgroundSessionState: { PENDING: 'PENDING' },
  LocationProfile: { AUTOMOTIVE_NAVIGATION: 'automotiveNavigation' },
  defineLocationTask: jest.fn(),
  LocationUpdatesHandle: class {
    hasStarted() {
      return Promise.resolve(false);
    }

    start() {
      return Promise.resolve();
    }
  },
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(() => Promise.resolve()) }));

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  deleteNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn(), setKeepScreenOn: jest.fn() }));

jest.mock('react-native-webrtc', () => {
  const mediaDevices = { getUserMedia: jest.fn() };
  return { mediaDevices, MediaStream: jest.fn(), registerGlobals: () => Object.assign(navigator, { mediaDevices }) };
});

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(() => Promise.resolve({ type: 'dismiss' })) }));

jest.mock('react-native-maps', () => {
  const { useEffect, useEffectEvent, useImperativeHandle, useRef } =
    jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');

  function MapView({ ref, ...props }: MapViewProps & { ref?: Ref<object> }) {
    const regionRef = useRef(props.initialRegion);
    function moveToRegion(region: Region) {
      regionRef.current = region;
      props.onRegionChangeComplete?.(region, {});
    }
    useImperativeHandle(ref, () => ({
      animateToRegion: moveToRegion,
      coordinateForPoint: () => Promise.resolve(regionRef.current),
    }));

    const handleMount = useEffectEvent(() => props.onMapReady?.());
    useEffect(() => void handleMount(), []);
    return <View testID="map-view" {...{ ...props, onRegionChangeComplete: moveToRegion }} />;
  }
  // A campus has hundreds of shapes, and a host component renders faster than the preset's `View`.
  return { __esModule: true, default: MapView, Marker: View, Polyline: 'Polyline', Polygon: 'Polygon', Circle: View };
});

// Each icon has several shapes, and a host component renders faster than the library's classes.
jest.mock('react-native-svg', () => {
  const names = ['Svg', 'Circle', 'Defs', 'Ellipse', 'G', 'Line', 'Path', 'Pattern', 'Polygon', 'Polyline', 'Rect'];
  return { __esModule: true, default: 'Svg', ...Object.fromEntries(names.map((name) => [name, name])) };
});

jest.mock('expo-updates', () => ({
  isEnabled: true,
  updateId: null,
  checkForUpdateAsync: jest.fn(),
  fetchUpdateAsync: jest.fn(),
  reloadAsync: jest.fn(),
}));
