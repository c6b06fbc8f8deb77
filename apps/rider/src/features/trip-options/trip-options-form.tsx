import { useFeatures } from '@campus-ride/client/deployment/use-features';
import type { Quote } from '@campus-ride/domain/bookings/trip-schemas';
import type { PickupEstimate } from '@campus-ride/domain/dispatch/schemas';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import type { ColorName } from '@campus-ride/ui/theme/colors';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeatStepper } from '../bookings/seat-stepper';
import { formatLowWalletWarning, METHOD_DESCRIPTIONS } from '../payments/describe-payment-method';
import { PaymentRow } from '../payments/payment-row';
import type { PaymentSources, TripPrice } from '../payments/price-trip';
import { PickupTimeChip } from './pickup-time-chip';
import { RideTypePicker } from './ride-type-picker';
import { TripLocationButtons } from './trip-location-buttons';
import { priceDraft, type BookingDraft } from './use-booking-draft';

const BAND_NAMES = { short: 'Short trip', long: 'Long trip', unknown: 'Campus trip' };

interface TripOptionsFormProps {
  draft: BookingDraft;
  quote: Quote;
  estimate: PickupEstimate | undefined;
  isBookingAhead: boolean;
  onChangeLocation: (field: WaypointKind) => void;
}

export function TripOptionsForm({
  draft,
  quote,
  estimate,
  isBookingAhead,
  onChangeLocation,
}: TripOptionsFormProps): ReactElement {
  const { tariff, distanceMeters } = quote;
  const price = priceDraft(tariff, draft);
  const { hasMobileMoney } = useFeatures();
  const { isShort } = useLayout();

  return (
    <>
      <View>
        <SectionHeader
          title="Choose a ride"
          detail={`${formatDistance(distanceMeters, tariff.shortMaxMeters)} · ${BAND_NAMES[tariff.band]}`}
        />
        <TripLocationButtons trip={draft} onPress={onChangeLocation} />
      </View>
      <View style={styles.sections}>
        <RideTypePicker draft={draft} tariff={tariff} estimate={estimate} />
        {!isShort && <Divider />}
        <View style={styles.chips}>
          <SeatControl draft={draft} />
          <PickupTimeChip draft={draft} quote={quote} isInitiallyOpen={isBookingAhead} />
        </View>
      </View>
      <View style={styles.payment}>
        <PaymentRow
          {...describePayment(price, draft.paymentSources, hasMobileMoney)}
          choice={price.choice}
          sources={draft.paymentSources}
          calculateAmountDue={(paymentChoice) => priceDraft(tariff, { ...draft, paymentChoice }).amountDuePesewas}
          onChange={draft.setPaymentChoice}
        />
      </View>
    </>
  );
}

function SeatControl({ draft }: { draft: BookingDraft }): ReactElement {
  if (draft.isGroup) return <Chip icon={UsersRound} label={formatCount(draft.seatCount, 'seat')} />;
  return <SeatStepper seatCount={draft.seatCount} onChange={(seatCount) => draft.updateOptions({ seatCount })} />;
}

function describePayment(
  price: TripPrice,
  { wallet }: PaymentSources,
  canTopUp: boolean,
): { subtitle: string; subtitleColor?: ColorName } {
  const { fare, choice, amountDuePesewas, shortfallPesewas } = price;
  const amountDue = formatCedis(amountDuePesewas);
  const saving = formatCedis(fare.baseFarePesewas - fare.farePesewas);

  if (price.isTopUpRequired) {
    const reason = wallet?.availablePesewas === wallet?.balancePesewas ? '' : 'Other bookings use your balance. ';
    const shortfall = formatCedis(shortfallPesewas);
    const advice = canTopUp ? `Add ${shortfall} to get the wallet price` : `${shortfall} short of the wallet price`;
    return { subtitle: reason + advice, subtitleColor: 'warning' };
  }
  if (shortfallPesewas > 0) {
    return { subtitle: formatLowWalletWarning(`pay ${amountDue} in cash`, canTopUp), subtitleColor: 'warning' };
  }
  if (choice.paymentMethod === 'pass') {
    const remainder = amountDuePesewas > 0 ? ` · ${amountDue} by ${choice.remainderMethod}` : '';
    return { subtitle: `Covers your seat${remainder}`, subtitleColor: 'primary' };
  }
  if (fare.discountKind === 'wallet')
    return { subtitle: `You save ${saving} paying by wallet`, subtitleColor: 'primary' };
  if (fare.discountKind === 'advance')
    return { subtitle: `You save ${saving} booking ahead`, subtitleColor: 'primary' };
  return { subtitle: METHOD_DESCRIPTIONS[choice.paymentMethod] };
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  // The row has vertical padding of its own.
  payment: { marginVertical: -spacing.sm },
});
