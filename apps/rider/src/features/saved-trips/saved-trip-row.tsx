import { formatRideOptions, formatRideType } from '@campus-ride/domain/fares/format-ride-options';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSavedTrip } from './use-open-saved-trip';

interface SavedTripRowProps {
  trip: SavedTrip;
  /** A sibling of the pressable row, since screen readers cannot reach a nested control. */
  action: ReactElement;
  hasDivider: boolean;
}

export function SavedTripRow({ trip, action, hasDivider }: SavedTripRowProps): ReactElement {
  const openTrip = useOpenSavedTrip(trip);
  const { isNarrow, isTextLarge: isStacked } = useLayout();
  const options = trip.seatCount > 1 ? formatRideOptions(trip) : formatRideType(trip.isShared);

  return (
    <View>
      <View style={!isStacked && styles.row}>
        <View style={!isStacked && styles.summary}>
          <ListRow
            icon={isNarrow ? undefined : Star}
            title={trip.dropOff.name}
            subtitle={[`From ${trip.pickup.name}`, options].join(isNarrow ? '\n' : '\u00a0· ')}
            onPress={openTrip}
          />
        </View>
        <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>
      </View>
      {hasDivider && <Divider isInset={!isNarrow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  action: { maxWidth: '45%' },
  stackedAction: { marginBottom: spacing.md },
});
