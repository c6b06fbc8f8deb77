import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline, encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import { compactCarCodec, type EncodedRideServerMessage } from '@campus-ride/domain/rides/schemas';
import type { CoreContext } from '../../context.ts';
import { createVersionQuery } from '../../realtime/create-version-query.ts';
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

const findRideVersion = createVersionQuery((database, rideIds) =>
  database.selectFrom('rides').select(['id', 'version']).where('id', 'in', rideIds).execute(),
);

/** Sends a snapshot now and on each change. Position messages are calculated from the last snapshot, with no query. */
export async function streamRide(
  context: CoreContext,
  connection: SocketConnection<EncodedRideServerMessage>,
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
    const { isOffRoute } = calculateRouteProgress(sentPath, source.router.snapToRoad(position));
    if (isOffRoute) sentPath = calculateVisiblePath(source);
    connection.send({
      type: 'position',
      car: compactCarCodec.encode({ position, etaSeconds: calculateEtaSeconds(source, context.clock.now()) }),
      routePolyline: isOffRoute ? encodePolyline(sentPath) : undefined,
    });
  }

  sendSnapshot();
  connection.subscribe(driverPositionTopic, source.driverId, sendPosition);
  connection.startHeartbeat(() => findRideVersion(context.database, rideId));
}
