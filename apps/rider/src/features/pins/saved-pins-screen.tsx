import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { MapPreview } from '@campus-ride/client/map/map-preview';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import { Card } from '@campus-ride/ui/components/containers/card';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Text } from '@campus-ride/ui/components/text/text';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePinsQuery } from './queries';
import { SavedPinRow } from './saved-pin-row';

const MAP_HEIGHT = 200;

export function SavedPinsScreen(): ReactElement {
  const pinsQuery = usePinsQuery();

  return (
    <Screen title="Saved pins" navigation="back" onRefresh={pinsQuery.refetch}>
      <ConnectionBanner />
      {pinsQuery.data ? (
        <PinList pins={pinsQuery.data} />
      ) : (
        <QueryFallback query={pinsQuery} skeleton={<ListSkeleton accessibilityLabel="Loading pins" rowCount={3} />} />
      )}
    </Screen>
  );
}

function PinList({ pins }: { pins: Pin[] }): ReactElement {
  const campus = useCampus();
  const campusPins = pins.filter((pin) => pin.campusId === campus.id);

  if (pins.length === 0) {
    return (
      <EmptyState
        illustration="pin"
        title="No saved pins"
        message="Going somewhere without a stop? Drop a pin and add a label to keep it."
        action={{ label: 'Drop pin', onPress: () => router.navigate('/pin') }}
      />
    );
  }
  return (
    <>
      {campusPins.length > 0 && (
        <Card style={styles.map}>
          <MapPreview height={MAP_HEIGHT} pins={campusPins} />
        </Card>
      )}
      <View>
        {pins.map((pin, index) => (
          <SavedPinRow key={pin.id} pin={pin} hasDivider={index < pins.length - 1} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        Only you can see your saved pins. To add one, choose “Drop pin” when you plan a ride.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: { padding: 0, overflow: 'hidden' },
});
