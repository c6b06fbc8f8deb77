import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { PaymentChoice, Tariff } from '@campus-ride/domain/fares/schemas';
import { findPickupTimeRefusal } from '@campus-ride/domain/service-calendar/alternative-times';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { preferPass, priceTrip, type PaymentSources, type TripPrice } from '../payments/price-trip';
import { STORED_PAYMENT_CHOICE } from '../payments/stored-payment-choice';
import { usePickupAvailability } from '../service-calendar/queries';
import { usePaymentSources } from '../wallet/use-payment-sources';
import { useDraftOptions, type DraftOptions } from './use-draft-options';

export interface DraftTrip {
  draftId: string;
  pickup: TripLocation;
  dropOff: TripLocation;
}

/** The rider's choices, the values derived from them, and the functions that change them. */
export interface BookingDraft extends DraftTrip, DraftOptions {
  isGroup: boolean;
  campusId: string;
  now: Date;
  pickupTimeRefusal: ApiError | null;
  paymentChoice: PaymentChoice;
  paymentSources: PaymentSources;
  updateOptions: (changes: Partial<DraftOptions>) => void;
  setPaymentChoice: (choice: PaymentChoice) => void;
}

export function useBookingDraft(trip: DraftTrip, initialOptions: DraftOptions): BookingDraft {
  const { id: campusId } = useCampus();
  const [options, updateOptions] = useDraftOptions(trip.draftId, initialOptions);
  const [storedChoice, setStoredChoice] = useStoredValue(STORED_PAYMENT_CHOICE);
  const { scheduledFor, guest, invitees } = options;
  const isGroup = invitees.length > 0;
  // A scheduled pickup can lose its discount, or leave the booking window, while the screen is open.
  const now = useServerTime(scheduledFor ? SECOND_MS : MINUTE_MS);
  const availability = usePickupAvailability({ isScheduling: scheduledFor !== null });
  const paymentSources = usePaymentSources({ campusId, pickupAt: scheduledFor ?? now, isForGuest: guest !== null });

  function setPaymentChoice(choice: PaymentChoice): void {
    setStoredChoice(choice);
    updateOptions({ hasChosenPayment: true });
  }

  return {
    ...trip,
    ...options,
    seatCount: isGroup ? invitees.length + 1 : options.seatCount,
    isGroup,
    campusId,
    now,
    pickupTimeRefusal: findPickupTimeRefusal(availability, scheduledFor, now),
    paymentChoice: options.hasChosenPayment ? storedChoice : preferPass(storedChoice),
    paymentSources,
    updateOptions,
    setPaymentChoice,
  };
}

export function priceDraft(tariff: Tariff, draft: BookingDraft): TripPrice {
  const { seatCount, isShared, isGroup, scheduledFor, now } = draft;
  const options = { seatCount, isShared, isGroup, leadTimeMs: calculateLeadTimeMs(scheduledFor, now) };
  return priceTrip(tariff, options, draft.paymentChoice, draft.paymentSources);
}
