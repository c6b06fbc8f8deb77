import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { isSameTrip } from '@campus-ride/domain/bookings/is-same-trip';
import type { TripRequest } from '@campus-ride/domain/bookings/trip-schemas';
import { isErasedLocation } from '@campus-ride/domain/campuses/erased-location';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useSavedTripsQuery, useSaveTripMutation } from './queries';

export function SaveTripButton({ trip }: { trip: TripRequest }): ReactElement | null {
  const { data: savedTrips = [] } = useSavedTripsQuery();
  const saveMutation = useSaveTripMutation();
  const showToast = useToast();
  const isSaved = saveMutation.isSuccess || savedTrips.some((savedTrip) => isSameTrip(savedTrip, trip));
  const { isNarrow } = useLayout();
  const icon = isSaved ? Check : Star;

  if (isErasedLocation(trip.pickup)) return null;
  return (
    <Button
      label={isSaved ? 'Trip saved' : 'Save this trip'}
      icon={isNarrow ? undefined : icon}
      variant="secondary"
      isDisabled={isSaved}
      isLoading={saveMutation.isPending}
      onPress={() => saveMutation.mutate(trip, { onError: (error) => showToast(getErrorMessage(error)) })}
    />
  );
}
