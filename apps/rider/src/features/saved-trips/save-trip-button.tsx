import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { Banner } from '@campus-ride/ui/components/banner';
import { Button } from '@campus-ride/ui/components/button';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useSavedTripsQuery, useSaveTripMutation } from './queries';

type Trip = Omit<SavedTrip, 'id' | 'tariff'>;

function isSameTrip(first: Trip, second: Trip): boolean {
  return (
    isSameLocation(first.pickup, second.pickup) &&
    isSameLocation(first.dropOff, second.dropOff) &&
    first.seatCount === second.seatCount &&
    first.isShared === second.isShared
  );
}

export function SaveTripButton({ trip }: { trip: Trip }): ReactElement {
  const { data: savedTrips = [] } = useSavedTripsQuery();
  const saveMutation = useSaveTripMutation();
  const isSaved = saveMutation.isSuccess || savedTrips.some((savedTrip) => isSameTrip(savedTrip, trip));

  return (
    <>
      {saveMutation.error && <Banner tone="danger" title={getErrorMessage(saveMutation.error)} />}
      <Button
        label={isSaved ? 'Trip saved' : 'Save this trip'}
        icon={isSaved ? Check : Star}
        variant="secondary"
        isDisabled={isSaved}
        isLoading={saveMutation.isPending}
        onPress={() => saveMutation.mutate(trip)}
      />
    </>
  );
}
