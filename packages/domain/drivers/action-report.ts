import { z } from 'zod';
import { timestampSchema } from '../api/endpoint.ts';
import { calculateDistanceMeters, type Coordinates } from '../geometry/coordinates.ts';
import { SECOND_MS } from '../time/durations.ts';
import { isAccurateFix } from './is-accurate-fix.ts';
import { gpsFixSchema } from './schemas.ts';

export const MAX_WAYPOINT_DISTANCE_METERS = 250;

/** An older fix does not show where the car was at an action. */
export const MAX_ACTION_FIX_AGE_MS = 30 * SECOND_MS;

export const measuredPositionSchema = gpsFixSchema.pick({ lat: true, lng: true, accuracyMeters: true });
export type MeasuredPosition = z.infer<typeof measuredPositionSchema>;

/** When and where a driver performed an action. */
export const actionReportSchema = z.object({
  /** True for an action that waited in the app's queue. Any other is dated by the server. */
  isDeferred: z.boolean().optional(),
  /** By the server's clock. */
  performedAt: timestampSchema.nullish(),
  /** Without an accurate one, the car's last report is used, unless the action is deferred. */
  position: measuredPositionSchema.nullish(),
});
export type ActionReport = z.infer<typeof actionReportSchema>;

export type WaypointProximity = 'near' | 'far' | 'unknown';

/** `roadPoint` is the waypoint's nearest point on a road. Returns `unknown` without an accurate `position`. */
export function getWaypointProximity(position: MeasuredPosition | null, roadPoint: Coordinates): WaypointProximity {
  if (!position || !isAccurateFix(position)) return 'unknown';
  return isNearWaypoint(position, roadPoint) ? 'near' : 'far';
}

export function isNearWaypoint(position: Coordinates, roadPoint: Coordinates): boolean {
  return calculateDistanceMeters(position, roadPoint) <= MAX_WAYPOINT_DISTANCE_METERS;
}
