import { useCampus } from '@campus-ride/client/campuses/use-campus';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePickupEstimate } from '../drivers/queries';
import { createStopOption } from '../stops/location-options';
import { LocationRow } from '../stops/location-row';
import { useSelectLocation } from '../trip-plan/use-select-location';

// This list is not virtualised and re-renders with each GPS fix, so the stop chooser shows the other stops.
const MAX_LISTED_STOP_COUNT = 12;

interface StopListFallbackProps {
  carCount: number;
  nearestStop: Stop | null;
}

/** Home without a map: the cars and their ETA as text, and the stops as destinations. */
export function StopListFallback({ carCount, nearestStop }: StopListFallbackProps): ReactElement {
  const { stops } = useCampus();
  const options = stops.slice(0, MAX_LISTED_STOP_COUNT).map(createStopOption);
  const selectDestination = useSelectLocation({ field: 'dropOff', pickup: nearestStop?.id }, (params) =>
    router.navigate({ pathname: '/plan', params }),
  );

  return (
    <View style={styles.container}>
      {carCount > 0 && <NearbyCarsBanner carCount={carCount} nearestStop={nearestStop} />}
      <View>
        {options.map((option) => (
          <LocationRow key={option.id} option={option} hasDivider onPress={() => selectDestination(option.location)} />
        ))}
        <ListRow
          icon={Search}
          title={`Search all ${formatCount(stops.length, 'stop')}`}
          hasChevron
          onPress={() => router.navigate('/plan')}
        />
      </View>
    </View>
  );
}

function NearbyCarsBanner({ carCount, nearestStop }: StopListFallbackProps): ReactElement {
  const campusId = useCampus().id;
  // The destination is not known yet, and an idle car's pickup time does not depend on it.
  const estimate = usePickupEstimate(
    nearestStop && { campusId, pickup: nearestStop, dropOff: nearestStop, seatCount: 1 },
  );
  const etaText = estimate?.ownCar ? ` · Pickup in ${formatEta(estimate.ownCar.pickupEtaSeconds)}` : '';

  return <Banner tone="primary" icon={CarFront} title={`${formatCount(carCount, 'car')} nearby${etaText}`} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.xs },
});
