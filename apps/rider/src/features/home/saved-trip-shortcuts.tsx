import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookableTripRow } from '../saved-trips/bookable-trip-row';
import { useSavedTripsQuery } from '../saved-trips/queries';
import { FixedFareCard } from './fixed-fare-card';

const COLLAPSED_TRIP_COUNT = 3;

export function SavedTripShortcuts(): ReactElement {
  const { data: trips = [], isLoading, isLoadingError, refetch } = useSavedTripsQuery();
  const { isWide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTrips = isExpanded ? trips : trips.slice(0, COLLAPSED_TRIP_COUNT);

  if (isLoadingError)
    return <Banner tone="warning" title="Your saved trips didn’t load. Try again." onPress={() => void refetch()} />;
  if (isLoading) {
    return <ListSkeleton accessibilityLabel="Loading saved trips" rowCount={1} />;
  }
  if (trips.length === 0) return <FixedFareCard />;
  return (
    <>
      <View style={styles.list}>
        {visibleTrips.map((trip, index) => (
          <BookableTripRow key={trip.id} trip={trip} hasDivider={index < visibleTrips.length - 1} />
        ))}
        {trips.length > COLLAPSED_TRIP_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : 'Show all saved trips'}
            variant="text"
            size="compact"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isWide && <FixedFareCard />}
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the rows' own vertical padding.
  list: { marginVertical: -spacing.xs },
});
