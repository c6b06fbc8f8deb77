import { lightColors } from '@campus-ride/ui/theme/colors';
import {
  defineLocationTask,
  Location,
  LocationUpdatesHandle,
  type Position,
  type PositionWatchHandle,
} from 'expo-location/next';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type { PositionListener, SosBackgroundService } from '../device-types/device-services';
import { convertToCoordinates } from './convert-to-coordinates';

const TASK_NAME = 'report-sos';

function forwardPosition({ coordinates, horizontalAccuracy }: Position, listener: PositionListener | null): void {
  const position = convertToCoordinates({ coords: { ...coordinates, accuracy: horizontalAccuracy } });
  if (position) listener?.(position);
}

async function canReadPosition(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissions();
  return granted && Location.hasLocationServicesEnabled();
}

/** Android runs JavaScript timers on a locked phone only during a headless task. This one needs no location permission. */
function startHeadlessTask(): Promise<void> {
  return BackgroundActions.start(() => new Promise(() => undefined), {
    taskName: TASK_NAME,
    taskTitle: 'Your SOS is on',
    taskDesc: 'It stays on until you tap “I’m safe”.',
    // expo-notifications' config plugin generates this resource.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: lightColors.danger,
    foregroundServiceType: ['dataSync'],
  });
}

function createAndroidService(): SosBackgroundService {
  let positionWatch: PositionWatchHandle | null = null;

  return {
    async start(listener): Promise<void> {
      if (!BackgroundActions.isRunning()) await startHeadlessTask();
      if (!(await canReadPosition())) return;

      positionWatch?.dispose();
      positionWatch = Location.watchPosition({ onPosition: (position) => forwardPosition(position, listener) });
      // expo-location pauses a watch in the background, unless its own foreground service is running.
      await Location.ensureBackgroundSessionStarted({
        notificationTitle: 'Sharing your location',
        notificationBody: 'Your trusted contact and campus staff can see where you are.',
        stopOnTaskRemoved: false,
      });
    },
    async stop(): Promise<void> {
      positionWatch?.dispose();
      positionWatch = null;
      await BackgroundActions.stop();
      await Location.stopBackgroundSession();
    },
  };
}

/** iOS does not suspend an app that is receiving background location updates. */
function createIosService(): SosBackgroundService {
  const locationUpdates = new LocationUpdatesHandle(TASK_NAME);
  let currentListener: PositionListener | null = null;
  defineLocationTask({ taskName: TASK_NAME, onPosition: (position) => forwardPosition(position, currentListener) });

  return {
    async start(listener): Promise<void> {
      currentListener = listener;
      if ((await canReadPosition()) && !(await locationUpdates.hasStarted())) await locationUpdates.start();
    },
    async stop(): Promise<void> {
      if (await locationUpdates.hasStarted()) await locationUpdates.stop();
    },
  };
}

export function createSosBackgroundService(): SosBackgroundService {
  return Platform.OS === 'android' ? createAndroidService() : createIosService();
}
