import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDeleteRoutineMutation } from './queries';

interface DeleteRoutineButtonProps {
  routine: Routine;
  now: Date;
  onDeleted: () => void;
}

function describeDeletion({ dates }: Routine, now: Date): string {
  const consequences = dates.flatMap(({ rideAt, status }) => {
    const time = formatDayAndTime(rideAt, now);
    if (status === 'booked') return `${time} will be cancelled for free.`;
    return status === 'dispatched' ? `${time} stays booked, because we’re already getting your car.` : [];
  });
  return [...consequences, 'No more rides will be booked.'].join(' ');
}

export function DeleteRoutineButton({ routine, now, onDeleted }: DeleteRoutineButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteRoutineMutation(routine.id);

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
          message={describeDeletion(routine, now)}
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
