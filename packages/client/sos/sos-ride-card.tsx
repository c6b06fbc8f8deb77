import { Card } from '@campus-ride/ui/components/containers/card';
import { Text } from '@campus-ride/ui/components/text/text';
import { DriverSummary } from '@campus-ride/ui/components/trips/driver-summary';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StoredSosEvent } from './stored-sos-events';

/** Who the user was with: a rider's driver, or a driver's riders. */
export function SosRideCard({ event }: { event: StoredSosEvent }): ReactElement | null {
  const { car, riderNames } = event.details;

  if (event.report.actorType === 'driver') {
    if (riderNames.length === 0) return null;
    return (
      <Card variant="filled" style={styles.riders}>
        <Text variant="caption" color="textSecondary">
          In your car when you pressed SOS
        </Text>
        <Text variant="label">{riderNames.join(', ')}</Text>
      </Card>
    );
  }
  if (!car) return null;
  return (
    <Card variant="filled">
      <DriverSummary name={car.driverName} rating={null} vehicle={car.vehicle} plate={car.plate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  riders: { gap: spacing.xxs },
});
