import { SECOND_MS } from '@campus-ride/domain/time/durations';
import {
  BackgroundSessionState,
  Location,
  LocationProfile,
  type BackgroundSessionOptions,
  type Position,
  type PositionWatchHandle,
} from 'expo-location/next';

type WatchPurpose = 'sos' | 'duty';

interface WatchOptions {
  intervalMs: number;
  onPosition: (position: Position) => void;
}

const SOS_NOTIFICATION: BackgroundSessionOptions = {
  notificationTitle: 'Sharing your location',
  notificationBody: 'Your trusted contact and campus staff can see where you are.',
};
const DUTY_NOTIFICATION: BackgroundSessionOptions = {
  notificationTitle: 'You’re on duty',
  notificationBody: 'Your location is shared until you go off duty.',
};

const STATUS_POLL_INTERVAL_MS = 100;
const MAX_STATUS_POLL_COUNT = 40;

// expo-location has one background session for the process, which must run while any watch does.
const watchByPurpose = new Map<WatchPurpose, PositionWatchHandle>();
let lastSessionUpdate = Promise.resolve();

/** `stopBackgroundSession` resolves before Android has destroyed the service, and a start is rejected until then. */
async function waitForSessionTransition(): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_STATUS_POLL_COUNT; pollCount += 1) {
    if (Location.getBackgroundSessionStatus().state !== BackgroundSessionState.PENDING) return;
    await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
  }
}

async function updateSession(): Promise<void> {
  if (watchByPurpose.size === 0) return Location.stopBackgroundSession();
  await waitForSessionTransition();
  await Location.ensureBackgroundSessionStarted(watchByPurpose.has('sos') ? SOS_NOTIFICATION : DUTY_NOTIFICATION);
}

/** Updates run in order. A failure rejects only its own caller's promise. */
function enqueueSessionUpdate(): Promise<void> {
  lastSessionUpdate = lastSessionUpdate.then(updateSession, updateSession);
  return lastSessionUpdate;
}

/**
 * Delivers GPS positions from a foreground service, also on a locked phone. A location task would deliver each as a
 * job, and Android 16 applies a quota to those. Call it in the foreground. It replaces any watch for `purpose`.
 */
export async function startPositionWatch(
  purpose: WatchPurpose,
  { intervalMs, onPosition }: WatchOptions,
): Promise<void> {
  const watch = Location.watchPosition({ profile: LocationProfile.AUTOMOTIVE_NAVIGATION, onPosition });
  watch.withInterval(intervalMs / SECOND_MS).restart();
  watchByPurpose.get(purpose)?.dispose();
  watchByPurpose.set(purpose, watch);
  await enqueueSessionUpdate();
}

/** With no other watch, it also stops a session that expo-location restored at launch. */
export async function stopPositionWatch(purpose: WatchPurpose): Promise<void> {
  watchByPurpose.get(purpose)?.dispose();
  watchByPurpose.delete(purpose);
  await enqueueSessionUpdate();
}
