import { setTimeout } from 'node:timers/promises';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { OfferRow } from '../../database/tables/dispatch.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import type { Assignment, Vehicle } from '../ranking/assignment.ts';
import { createRideRequest, listVehicles } from '../ranking/fleet.ts';
import { getPlanningContext, type PlanningContext, type PlanningSource } from '../ranking/planning-context.ts';
import { rankAssignments } from '../ranking/rank-assignments.ts';

const REPEAT_OFFER_DELAY_MS = 30 * SECOND_MS;

export interface Match {
  booking: BookingRow;
  assignment: Assignment;
}

/** The campus's cars on one router. */
interface Fleet {
  planning: PlanningContext;
  vehicles: Vehicle[];
}

/** The returned function loads the fleet once for each set of road closures. */
function createFleetLoader(source: PlanningSource): (booking: BookingRow) => Promise<Fleet> {
  const fleets: Fleet[] = [];

  return async (booking) => {
    const routingTime = getRoutingTime(booking, source.now);
    const campus = fleets[0]?.planning.campus;
    const router = campus && (await source.routerProvider.getRouter(campus, routingTime));
    const loadedFleet = fleets.find(({ planning }) => planning.router === router);
    if (loadedFleet) return loadedFleet;

    const planning = await getPlanningContext(source, booking.campusId, routingTime);
    const fleet = { planning, vehicles: await listVehicles(source.database, planning) };
    fleets.push(fleet);
    return fleet;
  };
}

/** Lists every open offer, and the closed offers of `bookingIds`. */
function listRelevantOffers(database: Database, bookingIds: string[]): Promise<OfferRow[]> {
  return database
    .selectFrom('offers')
    .selectAll()
    .where((builder) => builder('status', '=', 'open').or('bookingId', 'in', bookingIds))
    .execute();
}

function listPayers(database: Database, bookingIds: string[]): Promise<{ bookingId: string; userId: string }[]> {
  return database
    .selectFrom('bookingCharges')
    .select(['bookingId', 'userId'])
    .where('bookingId', 'in', bookingIds)
    .execute();
}

function canRepeatOffer({ status, expiresAt }: OfferRow, now: Date): boolean {
  return status !== 'declined' && status !== 'cancelled' && addMilliseconds(expiresAt, REPEAT_OFFER_DELAY_MS) <= now;
}

/**
 * Returns the best driver who has not been offered the booking. When there is none, a driver who missed its offer, or
 * lost it through a gap in positions, gets it again after a delay. A driver who declined or cancelled it never does.
 */
function selectAssignment(ranking: Assignment[], previousOffers: OfferRow[], now: Date): Assignment | undefined {
  const listDriverOffers = ({ vehicle }: Assignment): OfferRow[] =>
    previousOffers.filter((offer) => offer.driverId === vehicle.driverId);

  return (
    ranking.find((assignment) => listDriverOffers(assignment).length === 0) ??
    ranking.find((assignment) => listDriverOffers(assignment).every((offer) => canRepeatOffer(offer, now)))
  );
}

/**
 * Gives each of one campus's `bookings` in turn its best car that has no open offer, and each car at most one booking.
 * It stores nothing. It leaves the event loop idle for `pauseMs` after each ranking.
 */
export async function matchBookings(source: PlanningSource, bookings: BookingRow[], pauseMs = 0): Promise<Match[]> {
  if (bookings.length === 0) return [];

  const { database, now } = source;
  const bookingIds = bookings.map((booking) => booking.id);
  const offers = await listRelevantOffers(database, bookingIds);
  const offersByBookingId = Map.groupBy(offers, (offer) => offer.bookingId);
  const payersByBookingId = Map.groupBy(await listPayers(database, bookingIds), (payer) => payer.bookingId);
  const offeredDriverIds = new Set(offers.filter(({ status }) => status === 'open').map(({ driverId }) => driverId));
  const loadFleet = createFleetLoader(source);

  const matches: Match[] = [];
  for (const booking of bookings) {
    const { planning, vehicles } = await loadFleet(booking);
    // A driver's account can also book rides.
    const payerIds = payersByBookingId.get(booking.id)?.map((payer) => payer.userId) ?? [];
    const candidates = vehicles.filter(
      ({ driverId }) =>
        !offeredDriverIds.has(driverId) && !payerIds.includes(driverId) && driverId !== booking.driverId,
    );
    if (candidates.length === 0) continue;

    const ranking = rankAssignments(createRideRequest(planning, booking), candidates, planning);
    if (pauseMs > 0) await setTimeout(pauseMs);
    const assignment = selectAssignment(ranking, offersByBookingId.get(booking.id) ?? [], now);
    if (!assignment) continue;

    matches.push({ booking, assignment });
    offeredDriverIds.add(assignment.vehicle.driverId);
  }
  return matches;
}
