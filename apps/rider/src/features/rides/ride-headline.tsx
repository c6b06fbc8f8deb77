import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { Text } from '@campus-ride/ui/components/text/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeRide } from './describe-ride';
import { useRideSelector } from './queries';

export function RideHeadline({ booking }: { booking: Booking }): ReactElement {
  const liveDescription = useRideSelector(booking, (ride) => describeRide(booking, ride));
  const { title, subtitle, canOthersJoin } = liveDescription ?? describeRide(booking, undefined);

  return (
    <View>
      <Headline title={title} subtitle={subtitle} />
      {canOthersJoin && (
        <Text variant="caption" color="textSecondary">
          Others may join later. Your fare is fixed.
        </Text>
      )}
    </View>
  );
}
