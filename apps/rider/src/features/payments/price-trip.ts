import { calculateFare, type Fare, type FareOptions } from '@campus-ride/domain/fares/calculate-fare';
import { calculatePassCover } from '@campus-ride/domain/fares/calculate-pass-cover';
import { getRemainderMethod } from '@campus-ride/domain/fares/get-remainder-method';
import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import type { PaymentChoice, Tariff } from '@campus-ride/domain/fares/schemas';
import type { Pass } from '@campus-ride/domain/passes/schemas';

export interface PaymentSources {
  /** Null until the wallet has loaded. */
  balancePesewas: number | null;
  /** The balance less the fares of open bookings that have the wallet discount. */
  availablePesewas: number | null;
  /** The pass that would cover this trip. */
  pass: Pass | null;
}

export interface TripPrice {
  fare: Fare;
  choice: PaymentChoice;
  /** What this rider pays, after any discount, group split and pass cover. */
  amountDuePesewas: number;
  /** How far the wallet balance is below an amount that is due from the wallet. */
  shortfallPesewas: number;
  /** The wallet earns the discount, so the server refuses the booking until the balance covers the fare. */
  isTopUpRequired: boolean;
}

interface PricingOptions extends Omit<FareOptions, 'paymentMethod'> {
  /** The rider organises a group of `seatCount` riders and pays one share. */
  isGroup?: boolean;
}

/** Falls back to `remainderMethod` when the choice is a pass and none is usable. */
export function resolvePaymentChoice(choice: PaymentChoice, { pass }: PaymentSources): PaymentChoice {
  return pass ? choice : { ...choice, paymentMethod: getRemainderMethod(choice) };
}

export function calculateAmountDue(
  { tariff, sharePesewas }: { tariff: Tariff; sharePesewas: number },
  { paymentMethod }: PaymentChoice,
): number {
  return paymentMethod === 'pass' ? sharePesewas - calculatePassCover(tariff, sharePesewas) : sharePesewas;
}

export function priceTrip(
  tariff: Tariff,
  options: PricingOptions,
  preferredChoice: PaymentChoice,
  sources: PaymentSources,
): TripPrice {
  const choice = resolvePaymentChoice(preferredChoice, sources);
  const fare = calculateFare(tariff, { ...options, paymentMethod: choice.paymentMethod });

  const payerCount = options.isGroup ? options.seatCount : 1;
  const sharePesewas = calculateGroupShares(fare.farePesewas, payerCount).organiserSharePesewas;
  const amountDuePesewas = calculateAmountDue({ tariff, sharePesewas }, choice);

  const walletDuePesewas = getRemainderMethod(choice) === 'wallet' ? amountDuePesewas : 0;
  const usableBalancePesewas = fare.discountKind === 'wallet' ? sources.availablePesewas : sources.balancePesewas;
  const shortfallPesewas = usableBalancePesewas === null ? 0 : Math.max(0, walletDuePesewas - usableBalancePesewas);
  const isTopUpRequired = shortfallPesewas > 0 && fare.discountKind === 'wallet';
  return { fare, choice, amountDuePesewas, shortfallPesewas, isTopUpRequired };
}
