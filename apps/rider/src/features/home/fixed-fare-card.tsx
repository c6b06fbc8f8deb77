import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Text } from '@campus-ride/ui/components/text/text';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLowestFare } from '../bookings/format-booking';

export function FixedFareCard(): ReactElement {
  const campus = useCampus();
  const { isNarrow } = useLayout();

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="label">Shared rides from {formatLowestFare(campus)}</Text>
        <Text variant="caption" color="textSecondary">
          See the exact fare before you book. No surge, rain or shine.
        </Text>
      </View>
      {!isNarrow && <CarIllustration width={96} passengerCount={3} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xxs },
});
