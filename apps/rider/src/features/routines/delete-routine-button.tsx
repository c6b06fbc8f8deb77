import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDeleteRoutineMutation } from './queries';

export function DeleteRoutineButton({
  routineId,
  onDeleted,
}: {
  routineId: string;
  onDeleted: () => void;
}): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deleteMutation = useDeleteRoutineMutation(routineId);

  function handleDeleted(): void {
    setIsDialogOpen(false);
    onDeleted();
  }

  return (
    <>
      <IconButton icon={Trash} accessibilityLabel="Delete this routine" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this routine?"
          message="Its next ride is cancelled for free, unless we’re already finding a driver."
          confirmLabel="Delete routine"
          cancelLabel="Keep routine"
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
          onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleDeleted })}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
