import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteRoutineMutation(routineId);

  function handleDeleted(): void {
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <IconButton icon={Trash} accessibilityLabel="Delete this routine" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <MutationDialog
          title="Delete this routine?"
          message="Its next ride is cancelled for free, unless we’re already finding a driver."
          confirmLabel="Delete routine"
          cancelLabel="Keep routine"
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleDeleted })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
