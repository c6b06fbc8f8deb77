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
import { createPaymentEndpoint } from '@campus-ride/domain/payments/endpoints';
import { reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import { signPaystackWebhook } from '@campus-ride/test-support/paystack-server';
import { createTestIdentity, createTestRider } from '@campus-ride/test-support/users';
import type { HttpClient } from '../../dev/server/http-client.ts';
import type { SeededRandom } from './seeded-random.ts';
import { catchExpectedError, type Simulation } from './simulation.ts';
import { waitForBookingEnd } from './wait-for-booking-end.ts';

const MAX_CANCELLATION_DELAY_MS = 1000;
const PROBABILITIES = { topUp: 0.4, webhook: 0.7, passPurchase: 0.3, shared: 0.7, cancellation: 0.1, sos: 0.15 };

export class SimulatedRider {
  readonly #simulation: Simulation;
  readonly #random: SeededRandom;
  readonly #sessionToken: string;
  readonly #api: HttpClient;
  #hasBundle = false;
  #hasSentSos = false;

  private constructor(simulation: Simulation, random: SeededRandom, sessionToken: string) {
    this.#simulation = simulation;
    this.#random = random;
    this.#sessionToken = sessionToken;
    this.#api = simulation.network.createApiClient(sessionToken);
  }

  static async createRider(simulation: Simulation, random: SeededRandom) {
    const trustedContact = { name: 'Mum', phone: createTestIdentity().phone };
    const rider = await createTestRider(
      { ...simulation, url: simulation.context.config.publicUrl },
      { trustedContact },
    );
    return new SimulatedRider(simulation, random, rider.sessionToken);
  }

  /** Resolves when the booking has ended. */
  async takeRide() {
    if (this.#random.drawBoolean(PROBABILITIES.topUp)) await this.#topUpWallet();
    if (this.#random.drawBoolean(PROBABILITIES.passPurchase)) await this.#purchaseBundle();

    const booking = await this.#createBooking();
    const params = { id: booking.id };
    this.#simulation.pickupCodeByBookingId.set(booking.id, booking.pickupCode);

    if (this.#random.drawBoolean(PROBABILITIES.sos)) await this.#sendSos(booking);
    if (this.#random.drawBoolean(PROBABILITIES.cancellation)) {
      await setTimeout(this.#random.drawInteger(0, MAX_CANCELLATION_DELAY_MS));
      await catchExpectedError(this.#api.request(cancelBookingEndpoint, { params }), ['BOOKING_STATUS_CONFLICT']);
    }
    await waitForBookingEnd(this.#simulation, this.#sessionToken, booking);
  }

  async #createBooking() {
    const { campusId, stops } = this.#simulation;
    const pickupStop = this.#random.drawItem(stops);
    const paymentMethod = this.#random.drawItem(['wallet', this.#hasBundle ? 'pass' : 'cash'] as const);
    const request: Omit<BookingRequest, 'expectedFarePesewas'> = {
      id: randomUUID(),
      campusId,
      pickup: createStopLocation(pickupStop),
      dropOff: createStopLocation(this.#random.drawItem(stops.filter((stop) => stop !== pickupStop))),
      // Two seats earn no wallet discount, so a low balance can book, and falls back to cash.
      seatCount: paymentMethod === 'wallet' ? 2 : 1,
      isShared: this.#random.drawBoolean(PROBABILITIES.shared),
      paymentMethod,
      remainderMethod: 'wallet',
      scheduledFor: null,
      guest: null,
      inviteeIds: [],
    };

    const { tariff } = await this.#api.request(quoteTripEndpoint, { body: request });
    const { farePesewas } = calculateFare(tariff, { ...request, leadTimeMs: 0 });
    return this.#api.request(createBookingEndpoint, { body: { ...request, expectedFarePesewas: farePesewas } });
  }

  /** The rider never polls the payment, so without a webhook only reconciliation can credit it. */
  async #topUpWallet() {
    const { network, context, paymentIds } = this.#simulation;
    const payment = await this.#api.request(createPaymentEndpoint, {
      body: {
        id: randomUUID(),
        purpose: 'topUp',
        amountPesewas: this.#random.drawInteger(1000, 9000),
        returnTarget: 'native',
      },
    });
    const form = new URLSearchParams({ network: 'mtn', phone: '0241234567' });
    await network.sendRequest(new URL(payment.pageUrl).pathname, { method: 'POST', body: form });
    paymentIds.push(payment.id);
    if (!this.#random.drawBoolean(PROBABILITIES.webhook)) return;

    const attempt = await context.database
      .selectFrom('paymentAttempts')
      .select('reference')
      .where('paymentId', '=', payment.id)
      .executeTakeFirstOrThrow();
    const body = JSON.stringify({ event: 'charge.success', data: attempt });
    await network.sendRequest('/api/payments/webhook', { method: 'POST', headers: signPaystackWebhook(body), body });
  }

  async #purchaseBundle() {
    const [product] = (await this.#api.request(listPassProductsEndpoint, {})).products;
    if (!product) throw new Error('the campus sells no pass product');

    const body = { id: randomUUID(), productId: product.id, expectedPricePesewas: product.pricePesewas };
    const response = await catchExpectedError(this.#api.request(purchasePassEndpoint, { body }), [
      'INSUFFICIENT_BALANCE',
    ]);
    this.#hasBundle ||= response !== null;
  }

  /** Once per rider, since a repeat within a minute is the same alert. */
  async #sendSos({ id: bookingId, pickup }: Booking) {
    if (this.#hasSentSos) return;
    this.#hasSentSos = true;

    const triggeredAt = new Date().toISOString();
    const position = { ...pickup, reportedAt: triggeredAt };
    const event = await this.#api.request(reportSosEndpoint, {
      params: { id: randomUUID() },
      body: { actorType: 'rider', bookingId, position, triggeredAt, wasComposerOpened: false, isMarkedSafe: false },
    });
    this.#simulation.sosEventIds.push(event.id);
  }
}
