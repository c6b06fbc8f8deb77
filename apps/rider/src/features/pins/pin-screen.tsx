import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { createPinLocation } from '@campus-ride/domain/pins/pin-location';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Redirect, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useLocationPrompt } from '../trip-plan/use-location-prompt';
import { usePlannedTrip } from '../trip-plan/use-planned-trip';
import { OPPOSITE_FIELDS, useSelectLocation } from '../trip-plan/use-select-location';
import { isTooClose } from './is-too-close';
import { PinLabelSheet } from './pin-label-sheet';
import { PinStatus } from './pin-status';
import { useCreatePinMutation, useResolvedPinQuery } from './queries';
import { usePinPosition } from './use-pin-position';

const TITLES = { pickup: 'Set your pickup', dropOff: 'Set your destination' };
const TOO_CLOSE_REASONS = {
  pickup: 'The pin is too close to your destination.',
  dropOff: 'The pin is too close to your pickup.',
};

const MAP_FALLBACK = <ListRow title="Choose a stop instead" hasChevron onPress={navigateBack} />;

export function PinScreen(): ReactElement {
  const { boundary, stops } = useCampus();
  const trip = usePlannedTrip();
  const { field = 'dropOff' } = trip.params;
  const { isDenied } = useLocationPrompt();
  const [isLabelSheetOpen, setIsLabelSheetOpen] = useState(false);
  const [isMapVisible, setIsMapVisible] = useState(true);
  const selectLocation = useSelectLocation({ ...trip.params, field }, (params) =>
    router.dismissTo({ pathname: '/plan', params }),
  );

  const { position, isAtDefault, mapProps, pinProps, moveToUser } = usePinPosition(trip[field]);
  const isPinOnCampus = isOnCampus(boundary, position);
  const pinQuery = useResolvedPinQuery(position, { isEnabled: isPinOnCampus });
  const oppositeLocation = trip[OPPOSITE_FIELDS[field]];
  const isPinTooClose = oppositeLocation !== null && isTooClose({ position, isAtDefault }, oppositeLocation, stops);
  const pin = { ...pinProps, isValid: isPinOnCampus && !pinQuery.isError };

  if (isDenied) return <Redirect href={{ pathname: '/plan', params: trip.params }} />;
  return (
    <>
      <MapSheetLayout
        renderMap={(padding) => (
          <ConnectedMap
            padding={padding}
            pin={pin}
            fallback={MAP_FALLBACK}
            onVisibilityChange={setIsMapVisible}
            {...mapProps}
          />
        )}
        topLeft={<IconButton icon={ArrowLeft} variant="floating" accessibilityLabel="Back" onPress={navigateBack} />}
        topRight={
          moveToUser && (
            <IconButton
              icon={LocateFixed}
              variant="floating"
              accessibilityLabel="Move the pin to me"
              onPress={moveToUser}
            />
          )
        }
        footer={
          <Button
            label="Confirm pin"
            disabledReason={isPinTooClose ? TOO_CLOSE_REASONS[field] : null}
            isDisabled={pin.isMoving || !pinQuery.isSuccess}
            onPress={() => pinQuery.data && selectLocation(pinQuery.data)}
          />
        }
      >
        <Headline
          title={TITLES[field]}
          subtitle={isMapVisible ? 'Drag the map to move the pin' : 'The pin can’t be moved without the map'}
        />
        <PinStatus
          position={position}
          isPinOnCampus={isPinOnCampus}
          pinQuery={pinQuery}
          onAddLabel={isPinTooClose ? null : (): void => setIsLabelSheetOpen(true)}
        />
      </MapSheetLayout>
      {isLabelSheetOpen && (
        <SavePinSheet position={position} onSelect={selectLocation} onClose={() => setIsLabelSheetOpen(false)} />
      )}
    </>
  );
}

interface SavePinSheetProps {
  position: Coordinates;
  onSelect: (location: TripLocation) => void;
  onClose: () => void;
}

function SavePinSheet({ position, onSelect, onClose }: SavePinSheetProps): ReactElement {
  const createMutation = useCreatePinMutation(position);

  function handleSaved(pin: Pin): void {
    onClose();
    onSelect(createPinLocation(pin));
  }

  return (
    <PinLabelSheet
      title="Save this pin"
      submitLabel="Save and confirm"
      mutation={createMutation}
      onSaved={handleSaved}
      onClose={onClose}
    />
  );
}
