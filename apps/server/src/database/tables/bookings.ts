import type { BookingEventType, BookingStatus } from '@campus-ride/domain/bookings/booking-machine';
import type { RatingReason } from '@campus-ride/domain/bookings/rating';
import type { CancellationReason, ChargeStatus, DropOffOutcome, MatchKind } from '@campus-ride/domain/bookings/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import type { DiscountKind, PaymentMethod, RemainderMethod, ServerTariff } from '@campus-ride/domain/fares/schemas';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

export interface BookingsTable {
  id: string;
  supportReference: GeneratedAlways<string>;
  /** The booker, who is not the passenger of a guest booking. */
  riderId: string;
  campusId: string;
  status: Generated<BookingStatus>;
  version: Generated<number>;
  /** Holds the public name of a pin. Only the booker may see `pickupLabel` and `dropOffLabel`. */
  pickup: JSONColumnType<TripLocation>;
  pickupLabel: string | null;
  dropOff: JSONColumnType<TripLocation>;
  dropOffLabel: string | null;
  distanceMeters: number;
  durationSeconds: number;
  routePolyline: string;
  /** The prices at booking time. A re-quote uses them, so later fare-table edits never change a booking. */
  tariff: JSONColumnType<ServerTariff>;
  commissionBasisPoints: number;
  /** The most that the driver earns for a pass seat. Null stands for the tariff's `sharedSoloPesewas`. */
  passSeatEarningsPesewas: number | null;
  seatCount: number;
  /** False when the booking is priced as an own car, which is never pooled. */
  isShared: boolean;
  baseFarePesewas: number;
  farePesewas: number;
  discountKind: DiscountKind | null;
  pickupCode: string;
  guestName: string | null;
  guestPhone: string | null;
  /** The latest SMS to the guest was dropped by a cap, refused or reported as undelivered. */
  hasGuestSmsFailed: Generated<boolean>;
  routineId: string | null;
  isGroup: Generated<boolean>;
  isAwaitingGroup: Generated<boolean>;
  /** The riders whose earlier ride is postponing this booking's dispatch. */
  lateRiderIds: Generated<string[]>;
  driverId: string | null;
  rideId: string | null;
  matchKind: MatchKind | null;
  rematchCount: Generated<number>;
  cancellationReason: CancellationReason | null;
  createdAt: Date;
  scheduledFor: Date | null;
  remindedAt: Date | null;
  /** When the riders were warned that a scheduled pickup has no driver yet. */
  warnedAt: Date | null;
  searchStartedAt: Date | null;
  searchDeadlineAt: Date | null;
  /** Set while the car is coming no closer to a pickup that is due. It names who has been told. */
  stallStatus: 'driverPrompted' | 'riderNotified' | null;
  arrivedAt: Date | null;
  isArrivalVerified: Generated<boolean>;
  noShowAllowedAt: Date | null;
  pickedUpAt: Date | null;
  /** Staff started the trip, so the driver entered no pickup code. */
  isStartedByStaff: Generated<boolean>;
  endedAt: Date | null;
  /** Where the car was when the trip ended. An SOS link shows it instead of following the driver. */
  endPosition: JSONColumnType<CarPosition | null, string | null, string | null>;
  dropOffOutcome: DropOffOutcome | null;
  endLocationText: string | null;
}
export type BookingRow = Selectable<BookingsTable>;

interface BookingEventsTable {
  id: GeneratedAlways<string>;
  bookingId: string;
  type: BookingEventType | 'create';
  /** The status after the event. */
  status: BookingStatus;
  driverId: string | null;
  createdAt: Date;
}

/** One row per payer. It is also what gives that user access to the booking. */
interface BookingChargesTable {
  bookingId: string;
  userId: string;
  /** Identifies the charge to the driver, who must not receive `userId`. */
  chargeId: Generated<string>;
  status: Generated<ChargeStatus>;
  paymentMethod: PaymentMethod;
  remainderMethod: RemainderMethod;
  sharePesewas: number;
  passCoverPesewas: number;
  amountDuePesewas: GeneratedAlways<number>;
  /** The payer was told that the wallet will not cover this open charge. */
  isCashExpected: Generated<boolean>;
  isCashFallback: Generated<boolean>;
  walletBalanceAfterPesewas: number | null;
  /** A copy of the booking's `endedAt`, so that one index pages a user's history. */
  closedAt: Date | null;
  refundedPesewas: Generated<number>;
  isBundleRideRestored: Generated<boolean>;
  /** Set once nothing is left to refund. */
  refundedAt: Date | null;
}
export type BookingChargeRow = Selectable<BookingChargesTable>;

interface BookingRatingsTable {
  bookingId: string;
  userId: string;
  starCount: number;
  /** Only a low rating has one. */
  reason: RatingReason | null;
  createdAt: Date;
}

export interface BookingTables {
  bookings: BookingsTable;
  bookingEvents: BookingEventsTable;
  bookingCharges: BookingChargesTable;
  bookingRatings: BookingRatingsTable;
}
