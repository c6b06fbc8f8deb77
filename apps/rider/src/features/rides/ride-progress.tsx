import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { ProgressSegments } from '@campus-ride/ui/components/states/progress-segments';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function RideProgress({ booking }: { booking: Booking }): ReactElement {
  const milestones = [booking.createdAt, booking.driver, booking.pickedUpAt, booking.endedAt];

  return (
    <View style={styles.container}>
      <ProgressSegments
        accessibilityLabel="Ride progress"
        segmentCount={milestones.length}
        filledCount={milestones.filter((milestone) => milestone !== null).length}
        isPending={booking.driver === null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
