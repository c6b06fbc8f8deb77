import { describePosition } from '@campus-ride/domain/sos/sos-texts';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { Text } from '@campus-ride/ui/components/text/text';
import { DriverSummary } from '@campus-ride/ui/components/trips/driver-summary';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../campuses/use-campus';
import type { StoredAlert } from './stored-alerts';

export function AlertDetailsCard({ alert, isOpen }: { alert: StoredAlert; isOpen: boolean }): ReactElement {
  const campus = useCampus();
  const { position } = alert.report;
  const { car, trip } = alert.details;

  function describeLocation(): string {
    if (position)
      return describePosition(campus.stops, position) ?? `GPS ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`;
    return trip ? `Going from ${trip.pickupName} to ${trip.dropOffName}` : campus.name;
  }

  return (
    <Card variant="filled">
      <View style={styles.location}>
        <Text variant="caption" color="textSecondary">
          {isOpen ? 'If you call, tell them' : 'Last location'}
        </Text>
        <Text variant="label">{describeLocation()}</Text>
      </View>
      {car && (
        <>
          <Divider />
          <DriverSummary name={car.driverName} rating={null} vehicle={car.vehicle} plate={car.plate} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  location: { gap: spacing.xxs },
});
