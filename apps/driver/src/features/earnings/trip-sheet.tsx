import type { EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { calculateEarnedPesewas } from '@campus-ride/domain/earnings/sum-earnings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { ReportRiderRow } from '../reports/report-rider-row';
import { DeductionRows } from './deduction-rows';
import { TripCashActions } from './trip-cash-actions';
import { UncollectedCashBanners } from './uncollected-cash-banners';

interface TripSheetProps {
  trip: EarningsTrip;
  now: Date;
  onClose: () => void;
}

export function TripSheet({ trip, now, onClose }: TripSheetProps): ReactElement {
  const hasUncollectedCash = trip.unconfirmedCashPesewas + trip.unpaidCashPesewas > 0;
  const payments = [
    { label: 'Cash collected', amountPesewas: trip.cashPesewas },
    { label: 'Paid in app', amountPesewas: trip.walletPesewas },
    { label: 'Pass seat', amountPesewas: trip.passPesewas },
  ].filter(({ amountPesewas }) => amountPesewas > 0);

  return (
    <ModalSheet
      title={trip.destinationName}
      message={`${formatDayAndTime(trip.completedAt, now)} · Reference ${trip.supportReference}`}
      footer={
        hasUncollectedCash && (
          <TapGuard resetKey={String(trip.unpaidCashPesewas)}>
            <TripCashActions trip={trip} now={now} />
          </TapGuard>
        )
      }
      onClose={onClose}
    >
      <View style={styles.content}>
        <Card>
          {payments.map(({ label, amountPesewas }) => (
            <DetailRow key={label} label={label} value={formatCedis(amountPesewas)} />
          ))}
          <DeductionRows amounts={trip} />
          <DetailRow variant="total" label="You earned" value={formatCedis(calculateEarnedPesewas(trip))} />
        </Card>
        <UncollectedCashBanners amounts={trip} />
        {trip.waivedPesewas > 0 && (
          <Banner title={`The operator waived ${formatCedis(trip.waivedPesewas)} that wasn’t paid.`} />
        )}
        <ReportRiderRow bookingId={trip.id} onOpen={onClose} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
