import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { lightColors } from '@campus-ride/ui/theme/colors';
import { defineLocationTask, Location, LocationUpdatesHandle, type Position } from 'expo-location/next';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type { PositionListener, SosBackgroundService } from '../device-types/device-services';
import { startPositionWatch, stopPositionWatch } from './android-position-watch';
import { convertToCoordinates } from './convert-to-coordinates';

const TASK_NAME = 'report-sos';
const POSITION_INTERVAL_MS = 5 * SECOND_MS;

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
  let isStarted = false;

  async function startWatch(listener: PositionListener): Promise<void> {
    // `stop` can be called while `start` is still pending.
    if (!(await canReadPosition()) || !isStarted) return;
    await startPositionWatch('sos', {
      intervalMs: POSITION_INTERVAL_MS,
      onPosition: (position) => forwardPosition(position, listener),
    });
  }

  return {
    async start(listener): Promise<void> {
      isStarted = true;
      if (!BackgroundActions.isRunning()) await startHeadlessTask();
      await startWatch(listener);
    },
    async stop(): Promise<void> {
      isStarted = false;
      await Promise.all([stopPositionWatch('sos'), BackgroundActions.stop()]);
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
