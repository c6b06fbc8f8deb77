import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import { getCampusRoads, type CampusRoads } from '../routing/campus-roads.ts';
import { createRouter } from '../routing/create-router.ts';
import { createRouterSelector, type RouterSelector } from '../routing/router-selector.ts';
import type { Route } from '../routing/router.ts';
import { previewClosure, type NewClosure } from '../service-calendar/closures.ts';
import { selectStretch } from './select-stretch.ts';

export interface NewRoadClosure extends NewClosure {
  /** The two ends of the stretch, in either order. */
  ends: [Coordinates, Coordinates];
}

export interface RoadClosurePlan {
  stretch: Route;
  /** Without the new closure. */
  roads: CampusRoads;
  /** With the new closure. */
  selectRouter: RouterSelector;
  /** The bookings that await a pickup during the closure, and whose pickup or drop-off is then cut off. */
  bookings: BookingRow[];
}

/** Validates the closure, and stores nothing. */
export async function planRoadClosure(
  transaction: TransactionContext,
  closure: NewRoadClosure,
): Promise<RoadClosurePlan> {
  const { campusId, ends, startsAt, endsAt } = closure;
  const bookingsInPeriod = await previewClosure(transaction, closure);
  const roads = await getCampusRoads(transaction.database, campusId);
  const stretch = selectStretch(createRouter(roads.network), ends);

  const closures = [...roads.closures, { path: stretch.geometry, startsAt, endsAt }];
  const selectRouter = createRouterSelector({ ...roads, closures });
  // This throws if no road stays open, in which case no router could be built once the closure is stored.
  selectRouter(startsAt);

  const bookings = bookingsInPeriod.filter((booking) => {
    const router = selectRouter(getRoutingTime(booking, transaction.now));
    return router.isCutOff(booking.pickup) || router.isCutOff(booking.dropOff);
  });
  return { stretch, roads, selectRouter, bookings };
}
