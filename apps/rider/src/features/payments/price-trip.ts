import { calculateFare, type Fare, type FareOptions } from '@campus-ride/domain/fares/calculate-fare';
import { calculatePassCover } from '@campus-ride/domain/fares/calculate-pass-cover';
import { getRemainderMethod } from '@campus-ride/domain/fares/get-remainder-method';
import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import type { PaymentChoice, Tariff } from '@campus-ride/domain/fares/schemas';
import type { Pass } from '@campus-ride/domain/passes/schemas';
import type { Wallet } from '@campus-ride/domain/wallet/schemas';
import { previewWalletCharge, type WalletChargePreview } from './preview-spending';

export interface PaymentSources {
  /** Null until it has loaded. */
  wallet: Wallet | null;
  pickupAt: string;
  /** The pass that would cover this trip. */
  pass: Pass | null;
}

export interface TripPrice extends WalletChargePreview {
  fare: Fare;
  choice: PaymentChoice;
  /** What this rider pays, after any discount, group split and pass cover. */
  amountDuePesewas: number;
  /** The wallet earns the discount, so the server refuses the booking until the balance covers the fare. */
  isTopUpRequired: boolean;
}

interface PricingOptions extends Omit<FareOptions, 'paymentMethod'> {
  /** The rider organises a group of `seatCount` riders and pays one share. */
  isGroup?: boolean;
}

/** The default until the rider chooses: a pass, and their last method for the rest, or if no pass is usable. */
export function preferPass(lastChoice: PaymentChoice): PaymentChoice {
  return { paymentMethod: 'pass', remainderMethod: getRemainderMethod(lastChoice) };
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
  const isReserved = fare.discountKind === 'wallet';
  const preview = previewWalletCharge(sources, { amountDuePesewas: walletDuePesewas, isReserved });
  return { fare, choice, amountDuePesewas, ...preview, isTopUpRequired: isReserved && preview.shortfallPesewas > 0 };
}
