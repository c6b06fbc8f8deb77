import type { Booking, BookingDriver } from '@campus-ride/domain/bookings/schemas';
import { calculateAverageRating } from '@campus-ride/domain/drivers/rating';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { buildMemberLocations, buildOwnerLocations } from '../booking-records/location-views.ts';
import { listUnfundedBookingIds } from '../booking-records/open-wallet-charges.ts';
import { createBookingNotFoundError, pickupNoteSelection, type BookingAccess } from '../booking-records/queries.ts';
import { openRideCheckSelection } from '../ride-checks/queries.ts';

type DriverColumns = BookingDriver['vehicle'] &
  Pick<BookingDriver, 'photoId'> & { name: string | null; ratingSum: number; ratingCount: number };

interface BookingViewRow extends BookingRow, Pick<Booking, 'starCount' | 'ratingReason' | 'rideCheck' | 'pickupNote'> {
  charge: Omit<Booking['charge'], 'isCashExpected'>;
  driver: DriverColumns | null;
}

function listViewRows(database: Database, viewerId: string, bookingIds: string[]): Promise<BookingViewRow[]> {
  return database
    .selectFrom('bookings')
    .innerJoin('bookingCharges as charges', 'charges.bookingId', 'bookings.id')
    .leftJoin('bookingRatings as ratings', (join) =>
      join.onRef('ratings.bookingId', '=', 'bookings.id').on('ratings.userId', '=', viewerId),
    )
    .selectAll('bookings')
    .select([openRideCheckSelection, pickupNoteSelection])
    .select((builder) => [
      'ratings.starCount',
      'ratings.reason as ratingReason',
      jsonBuildObject({
        status: builder.ref('charges.status'),
        paymentMethod: builder.ref('paymentMethod'),
        remainderMethod: builder.ref('remainderMethod'),
        sharePesewas: builder.ref('sharePesewas'),
        passCoverPesewas: builder.ref('passCoverPesewas'),
        amountDuePesewas: builder.ref('amountDuePesewas'),
        isCashFallback: builder.ref('isCashFallback'),
        walletBalanceAfterPesewas: builder.ref('walletBalanceAfterPesewas'),
        refundedPesewas: builder.ref('refundedPesewas'),
        isBundleRideRestored: builder.ref('isBundleRideRestored'),
        isRefunded: builder('refundedAt', 'is not', null).$castTo<boolean>(),
      }).as('charge'),
      builder
        .selectFrom('rides')
        .innerJoin('drivers', 'drivers.userId', 'rides.driverId')
        .innerJoin('users', 'users.id', 'rides.driverId')
        .leftJoin('driverPhotos', 'driverPhotos.driverId', 'rides.driverId')
        .whereRef('rides.id', '=', 'bookings.rideId')
        .select((driverBuilder) =>
          jsonBuildObject({
            name: driverBuilder.ref('users.name'),
            model: driverBuilder.ref('rides.vehicleModel'),
            color: driverBuilder.ref('rides.vehicleColor'),
            plate: driverBuilder.ref('rides.plate'),
            photoId: driverBuilder.ref('driverPhotos.id'),
            ratingSum: driverBuilder.ref('drivers.ratingSum'),
            ratingCount: driverBuilder.ref('drivers.ratingCount'),
          }).as('driver'),
        )
        .as('driver'),
    ])
    .where('bookings.id', 'in', bookingIds)
    .where('charges.userId', '=', viewerId)
    .execute();
}

function buildDriverView(driver: DriverColumns): BookingDriver {
  const { name, model, color, plate, photoId } = driver;
  return {
    name: name ?? 'Driver',
    vehicle: { model, color, plate },
    averageRating: calculateAverageRating(driver),
    photoId,
  };
}

// Socket messages have no response schema to strip private columns, so each field is listed.
function buildBookingView(row: BookingViewRow, viewerId: string, unfundedBookingIds: string[]): Booking {
  const isBooker = row.riderId === viewerId;
  return {
    id: row.id,
    supportReference: row.supportReference,
    version: row.version,
    status: row.status,
    viewerRole: isBooker ? 'booker' : 'member',
    campusId: row.campusId,
    ...(isBooker ? buildOwnerLocations(row) : buildMemberLocations(row)),
    seatCount: row.seatCount,
    isShared: row.isShared,
    distanceMeters: row.distanceMeters,
    durationSeconds: row.durationSeconds,
    routePolyline: row.routePolyline,
    tariff: row.tariff,
    baseFarePesewas: row.baseFarePesewas,
    farePesewas: row.farePesewas,
    discountKind: row.discountKind,
    charge: { ...row.charge, isCashExpected: unfundedBookingIds.includes(row.id) },
    guest: row.guestName !== null && row.guestPhone !== null ? { name: row.guestName, phone: row.guestPhone } : null,
    hasGuestSmsFailed: row.hasGuestSmsFailed,
    routineId: row.routineId,
    isGroup: row.isGroup,
    isAwaitingGroup: row.isAwaitingGroup,
    pickupCode: row.pickupCode,
    pickupNote: row.pickupNote,
    driver: row.driver && buildDriverView(row.driver),
    rideId: row.rideId,
    matchKind: row.matchKind,
    rematchCount: row.rematchCount,
    cancellationReason: row.cancellationReason,
    starCount: row.starCount,
    ratingReason: row.ratingReason,
    createdAt: row.createdAt.toISOString(),
    scheduledFor: row.scheduledFor?.toISOString() ?? null,
    searchStartedAt: row.searchStartedAt?.toISOString() ?? null,
    searchDeadlineAt: row.searchDeadlineAt?.toISOString() ?? null,
    isDriverStalled: row.endedAt === null && row.stallStatus === 'riderNotified',
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    isArrivalVerified: row.isArrivalVerified,
    noShowAllowedAt: row.noShowAllowedAt?.toISOString() ?? null,
    pickedUpAt: row.pickedUpAt?.toISOString() ?? null,
    isStartedByStaff: row.isStartedByStaff,
    endedAt: row.endedAt?.toISOString() ?? null,
    dropOffOutcome: row.dropOffOutcome,
    endLocationText: row.endLocationText,
    rideCheck: row.guestPhone === null ? row.rideCheck : null,
  };
}

/** Keeps the order of `bookingIds`, and omits any booking that `viewerId` does not pay for. */
export async function listBookingViews(database: Database, viewerId: string, bookingIds: string[]): Promise<Booking[]> {
  if (bookingIds.length === 0) return [];

  const rows = await listViewRows(database, viewerId, bookingIds);
  const hasOpenWalletCharge = rows.some(
    ({ charge }) => charge.status === 'pending' && charge.remainderMethod === 'wallet',
  );
  const unfundedBookingIds = hasOpenWalletCharge ? await listUnfundedBookingIds(database, viewerId) : [];
  return rows
    .toSorted((first, second) => bookingIds.indexOf(first.id) - bookingIds.indexOf(second.id))
    .map((row) => buildBookingView(row, viewerId, unfundedBookingIds));
}

export async function getBookingView(database: Database, { bookingId, userId }: BookingAccess): Promise<Booking> {
  const [booking] = await listBookingViews(database, userId, [bookingId]);
  if (!booking) throw createBookingNotFoundError(bookingId);
  return booking;
}
