import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  quoteTripEndpoint,
} from '@campus-ride/domain/bookings/endpoints';
import type { Booking, BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { createStopLocation } from '@campus-ride/domain/campuses/trip-location';
import { calculateFare } from '@campus-ride/domain/fares/calculate-fare';
import { listPassProductsEndpoint, purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { createTestIdentity, type TestUser } from '@campus-ride/test-support/users';
import { BACKDATING_MS } from './backdated-api.ts';
import { createRoutineBooking, createScheduledBooking } from './scheduled-rides.ts';
import type { SeededRandom } from './seeded-random.ts';
import { sendSos } from './send-sos.ts';
import { assembleGroup, createInvitees } from './simulated-group.ts';
import { catchExpectedError, type Simulation } from './simulation.ts';
import { topUpWallet } from './top-up-wallet.ts';
import { waitForBookingEnd } from './wait-for-booking-end.ts';
import { waitForGuestSms } from './wait-for-guest-sms.ts';

const MAX_CANCELLATION_DELAY_MS = 1000;
const PROBABILITIES = { topUp: 0.4, passPurchase: 0.3, shared: 0.7, cancellation: 0.1, sos: 0.15 };
const WEIGHTED_BOOKING_KINDS = ['solo', 'solo', 'solo', 'group', 'guest', 'scheduled', 'routine'] as const;

type BookingKind = (typeof WEIGHTED_BOOKING_KINDS)[number];
type Passengers = Pick<BookingRequest, 'guest' | 'inviteeIds'>;

export class SimulatedRider {
  readonly #simulation: Simulation;
  readonly #random: SeededRandom;
  readonly #user: TestUser;
  #hasBundle = false;

  constructor(simulation: Simulation, random: SeededRandom, user: TestUser) {
    this.#simulation = simulation;
    this.#random = random;
    this.#user = user;
  }

  /** Resolves when a booking is completed or cancelled. */
  async takeRide() {
    if (this.#random.drawBoolean(PROBABILITIES.topUp)) await topUpWallet(this.#simulation, this.#user, this.#random);
    if (this.#random.drawBoolean(PROBABILITIES.passPurchase)) await this.#purchaseBundle();

    // On a slow machine, a search can reach its deadline before a driver accepts.
    let booking: Booking;
    do {
      booking = await this.#followBooking(await this.#requestRide());
    } while (booking.status === 'noDriver');
  }

  /** Resolves when dispatch has started and the passenger has the pickup code. */
  async #requestRide() {
    const kind = this.#random.drawItem(WEIGHTED_BOOKING_KINDS);
    const guest = kind === 'guest' ? { name: 'Akos', phone: createTestIdentity().phone } : null;
    const invitees = kind === 'group' ? await createInvitees(this.#simulation, this.#random) : [];

    const booking = await this.#createBooking(kind, { guest, inviteeIds: invitees.map(({ id }) => id) });
    this.#simulation.acknowledged.bookingIds.push(booking.id);

    if (booking.isGroup) await assembleGroup(this.#simulation, this.#user, invitees, booking.id);
    if (guest) await waitForGuestSms(this.#simulation, guest.phone);
    this.#simulation.pickupCodeByBookingId.set(booking.id, booking.pickupCode);
    return booking;
  }

  async #followBooking(booking: Booking) {
    if (!booking.guest && this.#random.drawBoolean(PROBABILITIES.sos))
      await sendSos(this.#simulation, this.#user, booking);
    if (this.#random.drawBoolean(PROBABILITIES.cancellation)) await this.#cancelBooking(booking);
    return waitForBookingEnd(this.#simulation, this.#user.sessionToken, booking.id);
  }

  async #createBooking(kind: BookingKind, passengers: Passengers) {
    const isBackdated = kind === 'scheduled' || kind === 'routine';
    const request = await this.#buildBookingRequest(passengers, isBackdated ? BACKDATING_MS : 0);
    if (kind === 'scheduled') return createScheduledBooking(this.#simulation, this.#user, request);
    if (kind === 'routine') return createRoutineBooking(this.#simulation, this.#user, request);
    return this.#user.api.request(createBookingEndpoint, { body: request });
  }

  async #buildBookingRequest({ guest, inviteeIds }: Passengers, leadTimeMs: number) {
    const { campusId, stops } = this.#simulation;
    const pickupStop = this.#random.drawItem(stops);
    const paymentMethod = this.#random.drawItem(['wallet', this.#hasBundle && !guest ? 'pass' : 'cash'] as const);
    // Two seats earn no wallet discount, so a low balance can book, and falls back to cash.
    const minSeatCount = paymentMethod === 'wallet' ? 2 : 1;
    const request: Omit<BookingRequest, 'expectedFarePesewas'> = {
      id: randomUUID(),
      campusId,
      pickup: createStopLocation(pickupStop),
      dropOff: createStopLocation(this.#random.drawItem(stops.filter((stop) => stop !== pickupStop))),
      seatCount: Math.max(minSeatCount, inviteeIds.length + 1),
      isShared: this.#random.drawBoolean(PROBABILITIES.shared),
      paymentMethod,
      remainderMethod: 'wallet',
      scheduledFor: null,
      guest,
      inviteeIds,
    };

    const { tariff } = await this.#user.api.request(quoteTripEndpoint, { body: request });
    const { farePesewas } = calculateFare(tariff, { ...request, leadTimeMs });
    return { ...request, expectedFarePesewas: farePesewas };
  }

  /** The server refuses the cancellation if the pickup precedes it. */
  async #cancelBooking({ id }: Booking) {
    await setTimeout(this.#random.drawInteger(0, MAX_CANCELLATION_DELAY_MS));
    const cancellation = this.#user.api.request(cancelBookingEndpoint, { params: { id } });
    const booking = await catchExpectedError(cancellation, ['BOOKING_STATUS_CONFLICT']);
    if (booking?.status === 'cancelled') this.#simulation.acknowledged.cancelledBookingIds.push(id);
  }

  async #purchaseBundle() {
    const { api } = this.#user;
    const [product] = (await api.request(listPassProductsEndpoint, {})).products;
    if (!product) throw new Error('the campus sells no pass product');

    const body = { id: randomUUID(), productId: product.id, expectedPricePesewas: product.pricePesewas };
    const response = await catchExpectedError(api.request(purchasePassEndpoint, { body }), ['INSUFFICIENT_BALANCE']);
    this.#hasBundle ||= response !== null;
  }
}
