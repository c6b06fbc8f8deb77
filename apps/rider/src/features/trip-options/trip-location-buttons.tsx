import { waypointKindSchema, type WaypointKind } from '@campus-ride/domain/rides/schemas';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { WaypointSymbol } from '@campus-ride/ui/components/trips/waypoint-symbol';
import { labelGap, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftTrip } from './use-booking-draft';

const FIELD_NAMES = { pickup: 'pickup', dropOff: 'destination' };

interface TripLocationButtonsProps {
  trip: DraftTrip;
  onPress: (field: WaypointKind) => void;
}

/** Names both ends of the trip. Each is a button that changes that end. */
export function TripLocationButtons({ trip, onPress }: TripLocationButtonsProps): ReactElement {
  const { isShort, isTextLarge } = useLayout();

  return (
    <View style={!isTextLarge && [styles.row, isShort && styles.shortRow]}>
      {waypointKindSchema.options.map((field) => (
        <Touchable
          key={field}
          accessibilityLabel={`Change ${FIELD_NAMES[field]}: ${trip[field].name}`}
          onPress={() => onPress(field)}
          style={styles.button}
        >
          <WaypointSymbol kind={field} />
          <Text variant="captionStrong" numberOfLines={2} style={styles.name}>
            {trip[field].name}
          </Text>
          <Icon icon={ChevronDown} color="textSecondary" size={size.smallIcon} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the gaps above and below.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  shortRow: { flexWrap: 'nowrap', marginTop: -spacing.md },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: labelGap,
    minHeight: size.minTouchTarget,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
