import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import {
  calculateLeadTimeMs,
  findBookingWindowError,
  type BookingWindowError,
} from '@campus-ride/domain/bookings/booking-window';
import type { Guest } from '@campus-ride/domain/bookings/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { PaymentChoice, Tariff } from '@campus-ride/domain/fares/schemas';
import type { Invitee } from '@campus-ride/domain/groups/schemas';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { useState } from 'react';
import { priceTrip, type PaymentSources, type TripPrice } from '../payments/price-trip';
import { STORED_PAYMENT_CHOICE } from '../payments/stored-payment-choice';
import { usePaymentSources } from '../wallet/use-payment-sources';

export interface DraftTrip {
  pickup: TripLocation;
  dropOff: TripLocation;
  seatCount: number;
  isShared: boolean;
  guest: Guest | null;
  invitees: Invitee[];
}

interface TripOptions extends DraftTrip {
  scheduledFor: Date | null;
}

/** The rider's choices, the values derived from them, and the functions that change them. */
export interface BookingDraft extends TripOptions {
  isGroup: boolean;
  campusId: string;
  now: Date;
  windowError: BookingWindowError | null;
  paymentChoice: PaymentChoice;
  paymentSources: PaymentSources;
  updateOptions: (changes: Partial<TripOptions>) => void;
  setPaymentChoice: (choice: PaymentChoice) => void;
}

export function useBookingDraft(trip: DraftTrip): BookingDraft {
  const { id: campusId } = useCampus();
  const [options, setOptions] = useState<TripOptions>({ ...trip, scheduledFor: null });
  const [paymentChoice, setPaymentChoice] = useStoredValue(STORED_PAYMENT_CHOICE);
  const { scheduledFor, guest, invitees } = options;
  const isGroup = invitees.length > 0;
  // A scheduled pickup can lose its discount, or leave the booking window, while the screen is open.
  const now = useServerTime(scheduledFor ? SECOND_MS : MINUTE_MS);
  const paymentSources = usePaymentSources({ campusId, pickupAt: scheduledFor ?? now, isForGuest: guest !== null });

  return {
    ...options,
    seatCount: isGroup ? invitees.length + 1 : options.seatCount,
    isGroup,
    campusId,
    now,
    windowError: scheduledFor && findBookingWindowError(scheduledFor, now),
    paymentChoice,
    paymentSources,
    updateOptions: (changes) => setOptions((currentOptions) => ({ ...currentOptions, ...changes })),
    setPaymentChoice,
  };
}

export function priceDraft(tariff: Tariff, draft: BookingDraft): TripPrice {
  const { seatCount, isShared, isGroup, scheduledFor, now } = draft;
  const options = { seatCount, isShared, isGroup, leadTimeMs: calculateLeadTimeMs(scheduledFor, now) };
  return priceTrip(tariff, options, draft.paymentChoice, draft.paymentSources);
}
