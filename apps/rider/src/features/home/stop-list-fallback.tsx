import { useCampus } from '@campus-ride/client/campuses/use-campus';
import type { NearbyCar } from '@campus-ride/domain/drivers/schemas';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { Banner } from '@campus-ride/ui/components/banner';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStopOption } from '../stops/location-options';
import { LocationRow } from '../stops/location-row';
import type { CampusPosition } from '../trip-plan/use-campus-position';
import { useSelectLocation } from '../trip-plan/use-select-location';

function describeCars(cars: readonly NearbyCar[], position: Coordinates | null): string {
  const countText = cars.length === 1 ? '1 car nearby' : `${cars.length} cars nearby`;
  if (!position) return countText;

  const nearestMeters = Math.min(...cars.map((car) => calculateDistanceMeters(position, car)));
  return `${countText} · Nearest ${formatDistance(nearestMeters)}`;
}

/** Home without a map: the cars as text, and each stop as a destination. */
export function StopListFallback({
  cars,
  position,
  nearestStop,
}: CampusPosition & { cars: readonly NearbyCar[] }): ReactElement {
  const options = useCampus().stops.map(createStopOption);
  const selectDestination = useSelectLocation({ field: 'dropOff', pickup: nearestStop?.id }, (params) =>
    router.push({ pathname: '/plan', params }),
  );

  return (
    <View style={styles.container}>
      {cars.length > 0 && <Banner tone="primary" icon={CarFront} title={describeCars(cars, position)} />}
      <View>
        {options.map((option, index) => (
          <LocationRow
            key={option.id}
            option={option}
            hasDivider={index < options.length - 1}
            onPress={() => selectDestination(option.location)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.xs },
});
