import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { waypointKindSchema } from '@campus-ride/domain/rides/schemas';
import { Text } from '@campus-ride/ui/components/text/text';
import { WaypointSymbol } from '@campus-ride/ui/components/trips/waypoint-symbol';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Names the two markers of a route map, on one line if they fit. */
export function RouteCaption({ trip }: { trip: Pick<Booking, 'pickup' | 'dropOff'> }): ReactElement {
  return (
    <View accessible role="group" aria-label={`From ${trip.pickup.name} to ${trip.dropOff.name}`} style={styles.row}>
      {waypointKindSchema.options.map((kind) => (
        <View key={kind} style={styles.waypoint}>
          <WaypointSymbol kind={kind} />
          <Text variant="label" style={styles.name}>
            {trip[kind].name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  waypoint: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
