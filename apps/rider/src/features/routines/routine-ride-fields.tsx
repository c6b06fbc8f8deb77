import { formatRideType } from '@campus-ride/domain/fares/format-ride-options';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeatStepper } from '../bookings/seat-stepper';
import { PaymentRow } from '../payments/payment-row';
import type { PaymentSources } from '../payments/price-trip';
import type { RoutineDraft } from './use-routine-draft';

export function RoutineRideFields({ draft, sources }: { draft: RoutineDraft; sources: PaymentSources }): ReactElement {
  const { settings, updateSettings } = draft;
  const { seatCount, paymentMethod, remainderMethod } = settings;
  const isFullCar = seatCount === MAX_SEAT_COUNT;
  const isPassMissing = paymentMethod === 'pass' && sources.pass === null;

  return (
    <View style={styles.fields}>
      <SectionHeader title="Ride" />
      <View style={styles.options}>
        <View role="radiogroup" aria-label="Ride type" style={styles.rideTypes}>
          {[true, false].map((isShared) => (
            <Chip
              key={formatRideType(isShared)}
              label={formatRideType(isShared)}
              isSelected={isShared === (settings.isShared && !isFullCar)}
              isDisabled={isShared && isFullCar}
              onPress={() => updateSettings({ isShared })}
            />
          ))}
        </View>
        <SeatStepper seatCount={seatCount} onChange={(nextSeatCount) => updateSettings({ seatCount: nextSeatCount })} />
      </View>
      <PaymentRow
        choice={{ paymentMethod, remainderMethod }}
        sources={sources}
        subtitle={isPassMissing ? 'You have no pass, so rides are booked as cash' : 'Paid at each drop-off'}
        subtitleColor={isPassMissing ? 'warning' : 'textSecondary'}
        onChange={updateSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginTop: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  rideTypes: { flexDirection: 'row', gap: spacing.sm },
});
