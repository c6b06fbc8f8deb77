import { useCampus } from '@campus-ride/client/campuses/use-campus';
import type { Offer, RouteLeg } from '@campus-ride/domain/dispatch/driver-state';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Text } from '@campus-ride/ui/components/text/text';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { spacing } from '@campus-ride/ui/theme/tokens';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCashInstruction } from '../cash/format-cash-instruction';
import { useCashCollections } from '../cash/use-cash-collections';
import { useDriverState } from '../driver-state/use-driver-state';
import { OfferCountdown } from './offer-countdown';

function formatPaymentLabel({ cashDuePesewas, earningsPesewas }: Offer): string {
  if (cashDuePesewas === 0) return 'Paid in app';
  return cashDuePesewas === earningsPesewas ? 'Cash' : `Collect ${formatCedis(cashDuePesewas)} cash`;
}

export function OfferPanel({ offer }: { offer: Offer }): ReactElement {
  const { waypoints } = useDriverState();
  const { dueCollections } = useCashCollections();
  const { shortMaxMeters } = useCampus();
  const earnings = formatCedis(offer.earningsPesewas);

  return (
    <>
      {dueCollections.map((collection) => (
        <Banner key={collection.bookingId} tone="warning" icon={Banknote} title={formatCashInstruction(collection)} />
      ))}
      <View style={styles.header}>
        <LiveRegion
          role="alert"
          announcement={`New ride, ${earnings}, from ${offer.pickup.name}`}
          style={styles.summary}
        >
          <View style={styles.badges}>
            <Badge tone="primary" label={formatRideOptions(offer)} />
            <Badge tone={offer.cashDuePesewas > 0 ? 'warning' : 'primary'} label={formatPaymentLabel(offer)} />
            {waypoints.length > 0 && <Badge label="Adds to your trip" />}
            {offer.scheduledFor !== null && <Badge label={`Booked for ${formatTime(offer.scheduledFor)}`} />}
          </View>
          <Text role="heading" variant="display">
            {earnings}
          </Text>
          {offer.earningsPesewas !== offer.farePesewas && (
            <Text variant="caption" color="textSecondary">
              Your earnings from a {formatCedis(offer.farePesewas)} fare
            </Text>
          )}
        </LiveRegion>
        <OfferCountdown expiresAt={offer.expiresAt} />
      </View>
      <Divider />
      <RouteSummary
        pickupName={offer.pickup.name}
        pickupDetail={offer.pickupLeg && formatPickupDetail(offer.pickupLeg)}
        dropOffName={offer.dropOff.name}
        dropOffDetail={formatTripDetail(offer, shortMaxMeters)}
      />
    </>
  );
}

function formatPickupDetail({ durationSeconds, hasUnmappedPart }: RouteLeg): string {
  return hasUnmappedPart ? `Roughly ${formatEta(durationSeconds)} away` : `${formatEta(durationSeconds)} away`;
}

function formatTripDetail({ tripLeg, tripDistanceMeters }: Offer, shortMaxMeters: number): string {
  const distance = formatDistance(tripDistanceMeters, shortMaxMeters);
  return tripLeg?.hasUnmappedPart ? `Roughly ${distance}, from off campus` : `${distance} trip`;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
