import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Text } from '@campus-ride/ui/components/text/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeRide, formatNextStop } from './describe-ride';
import { LiveHeadline } from './live-headline';
import { useRideSelector } from './queries';
import { useIsEtaCurrent } from './use-is-eta-current';

export function RideHeadline({ booking }: { booking: Booking }): ReactElement {
  const isEtaCurrent = useIsEtaCurrent(booking);
  const liveDescription = useRideSelector(booking, (ride) =>
    describeRide(booking, isEtaCurrent ? ride : { ...ride, etaSeconds: null }),
  );
  const { title, subtitle, canOthersJoin } = liveDescription ?? describeRide(booking, undefined);

  return (
    <View>
      <LiveHeadline title={title} subtitle={subtitle} detail={formatNextStop(booking)} />
      {canOthersJoin && (
        <Text variant="caption" color="textSecondary">
          Others may join later. Your fare is fixed.
        </Text>
      )}
    </View>
  );
}
