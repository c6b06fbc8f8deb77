import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { isSameTrip } from '@campus-ride/domain/bookings/is-same-trip';
import type { TripRequest } from '@campus-ride/domain/bookings/trip-schemas';
import { Banner } from '@campus-ride/ui/components/banner';
import { Button } from '@campus-ride/ui/components/button';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useSavedTripsQuery, useSaveTripMutation } from './queries';

export function SaveTripButton({ trip }: { trip: TripRequest }): ReactElement {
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
