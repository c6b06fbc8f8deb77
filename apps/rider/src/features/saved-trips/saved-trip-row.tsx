import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { Divider } from '@campus-ride/ui/components/divider';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { spacing } from '@campus-ride/ui/theme/tokens';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatRideOptions, formatRideType } from '../bookings/format-booking';
import { useOpenSavedTrip } from './use-open-saved-trip';

const MIN_WIDTH_FOR_ICON = 360;

interface SavedTripRowProps {
  trip: SavedTrip;
  /** A sibling of the pressable row, since screen readers cannot reach a nested control. */
  action: ReactElement;
  hasDivider: boolean;
}

export function SavedTripRow({ trip, action, hasDivider }: SavedTripRowProps): ReactElement {
  const openTrip = useOpenSavedTrip(trip);
  const { width } = useWindowDimensions();
  const options = trip.seatCount > 1 ? formatRideOptions(trip) : formatRideType(trip.isShared);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            icon={width >= MIN_WIDTH_FOR_ICON ? Star : undefined}
            title={trip.dropOff.name}
            subtitle={`From ${trip.pickup.name} · ${options}`}
            onPress={openTrip}
          />
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {hasDivider && <Divider isInset={width >= MIN_WIDTH_FOR_ICON} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  action: { maxWidth: '45%' },
});
