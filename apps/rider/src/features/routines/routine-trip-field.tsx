import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RoutineTrip } from './use-routine-draft';

export function RoutineTripField({ trip, onPress }: { trip: RoutineTrip | null; onPress: () => void }): ReactElement {
  const pickupName = trip?.pickup.name ?? 'Choose a pickup';
  const dropOffName = trip?.dropOff.name ?? 'Choose a destination';

  return (
    <Touchable accessibilityLabel={`Change the trip: ${pickupName}, ${dropOffName}`} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <RouteSummary pickupName={pickupName} dropOffName={dropOffName} />
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
