import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline, encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import type { RideServerMessage, RidePositionMessage } from '@campus-ride/domain/rides/schemas';
import type { CoreContext } from '../../context.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import { driverPositionTopic } from '../drivers/position-batcher.ts';
import {
  buildRideView,
  calculateEtaSeconds,
  calculateVisiblePath,
  getRideViewSource,
  getViewerBookingId,
  type RideViewer,
} from './ride-view.ts';
import { rideChangedTopic } from './save-waypoints.ts';

/** Sends a snapshot now and on each change. Position messages are calculated from the last snapshot, with no query. */
export async function streamRide(
  context: CoreContext,
  connection: SocketConnection<RideServerMessage>,
  viewer: RideViewer,
): Promise<void> {
  const { rideId } = viewer;
  const bookingId = await getViewerBookingId(context.database, viewer);
  // The connection runs this handler only after `streamRide` has returned, so `source` is initialised.
  connection.subscribe(rideChangedTopic, rideId, async () => {
    source = await getRideViewSource(context, rideId, bookingId);
    sendSnapshot();
  });
  let source = await getRideViewSource(context, rideId, bookingId);
  let sentPath: Coordinates[] = [];

  function sendSnapshot(): void {
    const ride = buildRideView(source, context.clock.now());
    sentPath = decodePolyline(ride.routePolyline);
    connection.send({ type: 'snapshot', ride });
  }

  function sendPosition(position: CarPosition): void {
    source = { ...source, position };
    const message: RidePositionMessage = {
      type: 'position',
      position,
      etaSeconds: calculateEtaSeconds(source, context.clock.now()),
    };
    if (calculateRouteProgress(sentPath, source.router.snapToRoad(position)).isOffRoute) {
      sentPath = calculateVisiblePath(source);
      message.routePolyline = encodePolyline(sentPath);
    }
    connection.send(message);
  }

  sendSnapshot();
  connection.subscribe(driverPositionTopic, source.driverId, sendPosition);
  connection.startHeartbeat(async () => {
    const ride = await context.database
      .selectFrom('rides')
      .select('version')
      .where('id', '=', rideId)
      .executeTakeFirstOrThrow();
    return ride.version;
  });
}
