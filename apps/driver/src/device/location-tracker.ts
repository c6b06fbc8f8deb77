import { startPositionWatch, stopPositionWatch } from '@campus-ride/client/device/android-position-watch';
import * as Location from 'expo-location';
import { Location as NextLocation, type Position } from 'expo-location/next';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createGpsReading } from './create-gps-reading';
import { READING_INTERVAL_MS, type LocationTracker, type ReadingListener } from './driver-services';

const IOS_TASK_NAME = 'report-driver-position';

// Updates that start in the foreground continue with the screen locked under the "while using the app" permission,
// as long as iOS shows its indicator.
const IOS_TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function createAndroidTracker(): LocationTracker {
  let listener: ReadingListener | undefined;

  function deliverPosition({ coordinates, horizontalAccuracy, heading, speed, timestamp }: Position): void {
    const coords = { ...coordinates, accuracy: horizontalAccuracy, heading, speed };
    void listener?.([createGpsReading({ coords, timestamp })]);
  }

  return {
    setListener(nextListener): void {
      listener = nextListener;
    },
    async startUpdates(): Promise<boolean> {
      if (!NextLocation.hasLocationServicesEnabled()) return false;
      await startPositionWatch('duty', { intervalMs: READING_INTERVAL_MS, onPosition: deliverPosition });
      return true;
    },
    stopUpdates: () => stopPositionWatch('duty'),
  };
}

function createIosTracker(): LocationTracker {
  return {
    setListener(listener): void {
      // `data` is null when the system has no fix. The Drive screen reports the resulting gap in readings.
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(IOS_TASK_NAME, async ({ data }) => {
        if (data?.locations) await listener(data.locations.map(createGpsReading));
      });
    },
    async startUpdates(): Promise<boolean> {
      if (!NextLocation.hasLocationServicesEnabled()) return false;
      await Location.startLocationUpdatesAsync(IOS_TASK_NAME, IOS_TASK_OPTIONS);
      return true;
    },
    async stopUpdates(): Promise<void> {
      const isStarted = await Location.hasStartedLocationUpdatesAsync(IOS_TASK_NAME);
      if (isStarted) await Location.stopLocationUpdatesAsync(IOS_TASK_NAME);
    },
  };
}

export function createLocationTracker(): LocationTracker {
  return Platform.OS === 'android' ? createAndroidTracker() : createIosTracker();
}
