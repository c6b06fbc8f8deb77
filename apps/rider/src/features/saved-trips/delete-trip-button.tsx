import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDeleteSavedTripMutation } from './queries';

export function DeleteTripButton({ trip }: { trip: SavedTrip }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteSavedTripMutation();

  return (
    <>
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Delete the trip to ${trip.dropOff.name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          title="Delete this saved trip?"
          message={`${trip.pickup.name} to ${trip.dropOff.name} will no longer appear on Home.`}
          confirmLabel="Delete trip"
          cancelLabel="Keep trip"
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.mutate(trip.id, { onSuccess: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
