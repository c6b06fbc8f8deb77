import { lightColors } from '@campus-ride/ui/theme/colors';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createGpsReading } from './create-gps-reading';
import { READING_INTERVAL_MS, type LocationTracker } from './driver-services';

const TASK_NAME = 'report-driver-position';

// Updates that start in the foreground continue with the screen locked under the "while using the app" permission,
// as long as iOS shows its indicator and Android runs a foreground service.
const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: READING_INTERVAL_MS,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'You’re on duty',
    notificationBody: 'Your location is shared until you go off duty.',
    notificationColor: lightColors.primary,
  },
};

export function createLocationTracker(): LocationTracker {
  return {
    setListener(listener): void {
      // `data` is null when the system has no fix. The Drive screen reports the resulting gap in readings.
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
        if (data?.locations) await listener(data.locations.map(createGpsReading));
      });
    },
    async startUpdates(): Promise<boolean> {
      // With location turned off, Android registers the task without an error and never requests updates.
      if (!(await Location.hasServicesEnabledAsync())) return false;
      await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
      return true;
    },
    async stopUpdates(): Promise<void> {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
