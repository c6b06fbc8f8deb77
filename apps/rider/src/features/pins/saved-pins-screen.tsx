import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import { Banner } from '@campus-ride/ui/components/banner';
import { EmptyState } from '@campus-ride/ui/components/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePinsQuery } from './queries';
import { SavedPinRow } from './saved-pin-row';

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
      <Banner icon={Lock} title="Only you can see your saved pins." />
      <View>
        {pins.map((pin, index) => (
          <SavedPinRow key={pin.id} pin={pin} hasDivider={index < pins.length - 1} />
        ))}
      </View>
    </>
  );
}
