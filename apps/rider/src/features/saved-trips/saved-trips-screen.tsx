import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { Card } from '@campus-ride/ui/components/containers/card';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Text } from '@campus-ride/ui/components/text/text';
import { StateIllustration } from '@campus-ride/ui/illustrations/state-illustration';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteTripButton } from './delete-trip-button';
import { useSavedTripsQuery } from './queries';
import { SavedTripRow } from './saved-trip-row';

const SAVE_HINT = 'Tap “Save this trip” on a receipt, then rebook it from Home in one tap.';

export function SavedTripsScreen(): ReactElement {
  const tripsQuery = useSavedTripsQuery();

  return (
    <Screen title="Saved trips" navigation="back" onRefresh={tripsQuery.refetch}>
      <ConnectionBanner />
      {tripsQuery.data ? (
        <TripList trips={tripsQuery.data} />
      ) : (
        <QueryFallback
          query={tripsQuery}
          skeleton={<ListSkeleton accessibilityLabel="Loading saved trips" rowCount={3} />}
        />
      )}
    </Screen>
  );
}

function TripList({ trips }: { trips: SavedTrip[] }): ReactElement {
  if (trips.length === 0) {
    return (
      <EmptyState
        illustration="savedTrip"
        title="No saved trips"
        message={SAVE_HINT}
        action={{ label: 'Book a ride', onPress: () => router.navigate('/plan') }}
      />
    );
  }
  return (
    <>
      <View>
        {trips.map((trip, index) => (
          <SavedTripRow
            key={trip.id}
            trip={trip}
            action={<DeleteTripButton trip={trip} />}
            hasDivider={index < trips.length - 1}
          />
        ))}
      </View>
      <Card style={styles.hint}>
        <StateIllustration name="savedTrip" />
        <Text variant="caption" color="textSecondary" align="center">
          {SAVE_HINT}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center' },
});
