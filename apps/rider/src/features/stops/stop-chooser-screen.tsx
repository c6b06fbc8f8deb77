import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { DeviceLocationBanner } from '@campus-ride/client/device/device-location-banner';
import { useIsDeviceLocationOn } from '@campus-ride/client/device/use-is-device-location-on';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripParams } from '../trip-plan/trip-params';
import { useLocationPrompt } from '../trip-plan/use-location-prompt';
import { useSelectLocation } from '../trip-plan/use-select-location';
import { formatWalkTime } from './format-walk-time';
import { LocationDeniedBanner } from './location-denied-banner';
import { LocationList } from './location-list';
import { TripFields } from './trip-fields';
import { useLocationItems } from './use-location-items';
import { useStopChooser } from './use-stop-chooser';

export function StopChooserScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const arePinsEnabled = !useLocationPrompt().isDenied;
  const { params, locations, position, formatDetail } = useStopChooser();
  const items = useLocationItems({ field: params.field, query: query.trim(), position, arePinsEnabled });
  const selectLocation = useSelectLocation(params, updateParams);

  function updateParams(nextParams: TripParams): void {
    setQuery('');
    router.setParams(nextParams);
  }

  /** Selects the best match, or for an empty query the location that the field shows as its placeholder. */
  function submitSearch(): void {
    const bestMatch = items[0]?.type === 'option' ? items[0].option.location : null;
    const location = query.trim() ? bestMatch : locations[params.field];
    if (location) selectLocation(location);
  }

  return (
    <Screen title={params.routineId ? 'Plan your routine' : 'Plan your ride'} navigation="close" isScrollable={false}>
      <TripFields
        locations={locations}
        activeField={params.field}
        pickupDetail={position && locations.pickup && formatWalkTime(position, locations.pickup)}
        query={query}
        onQueryChange={setQuery}
        onSubmit={submitSearch}
        onActivate={(field) => updateParams({ field })}
      />
      <LocationList
        items={items}
        header={<ChooserHeader params={params} arePinsEnabled={arePinsEnabled} />}
        emptyState={
          <EmptyState
            illustration="search"
            title={`No stops match “${query.trim()}”`}
            message={
              arePinsEnabled ? 'Check the spelling, or drop a pin.' : 'Check the spelling, or try a nearby building.'
            }
          />
        }
        formatDetail={formatDetail}
        onSelect={selectLocation}
        scrollKey={params.field + query}
      />
    </Screen>
  );
}

function ChooserHeader({ params, arePinsEnabled }: { params: TripParams; arePinsEnabled: boolean }): ReactElement {
  const isDeviceLocationOn = useIsDeviceLocationOn();

  return (
    <View style={styles.header}>
      <ConnectionBanner detail="Reconnect to book." />
      {!isDeviceLocationOn && <DeviceLocationBanner tone="warning" message="It finds your nearest stop." />}
      {isDeviceLocationOn && !arePinsEnabled && <LocationDeniedBanner />}
      <ListRow
        icon={MapPin}
        iconTone={arePinsEnabled ? 'primary' : 'neutral'}
        title="Drop pin"
        subtitle={arePinsEnabled ? 'Anywhere on campus' : 'Needs your location'}
        hasChevron={arePinsEnabled}
        hasDivider
        isDisabled={!arePinsEnabled}
        onPress={() => router.navigate({ pathname: '/pin', params })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
});
