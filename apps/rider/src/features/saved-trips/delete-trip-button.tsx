import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDeleteSavedTripMutation } from './queries';

export function DeleteTripButton({ trip }: { trip: SavedTrip }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deleteMutation = useDeleteSavedTripMutation();

  function closeDialog(): void {
    setIsDialogOpen(false);
    deleteMutation.reset();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Delete the trip to ${trip.dropOff.name}`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this saved trip?"
          message={`${trip.pickup.name} to ${trip.dropOff.name} will no longer appear on Home.`}
          confirmLabel="Delete trip"
          cancelLabel="Keep trip"
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
          onConfirm={() => deleteMutation.mutate(trip.id, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
