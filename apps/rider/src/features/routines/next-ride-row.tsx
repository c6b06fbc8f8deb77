import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { useState, type ReactElement } from 'react';
import { useSkipRoutineRideMutation } from './queries';

interface NextRideRowProps {
  routineId: string;
  nextRideAt: string;
  now: Date;
}

export function NextRideRow({ routineId, nextRideAt, now }: NextRideRowProps): ReactElement {
  // Held while the dialog is open, so a retry after a lost response does not skip the following ride.
  const [skippedRideAt, setSkippedRideAt] = useState<string | null>(null);
  const skipMutation = useSkipRoutineRideMutation(routineId);

  return (
    <>
      <Banner
        tone="primary"
        title={formatDayAndTime(nextRideAt, now)}
        message="Next ride"
        trailing={
          <Chip
            variant="elevated"
            label="Skip"
            accessibilityLabel="Skip the next ride"
            onPress={() => setSkippedRideAt(nextRideAt)}
          />
        }
      />
      {skippedRideAt !== null && (
        <MutationDialog
          title="Skip the next ride?"
          message={`${formatDayAndTime(skippedRideAt, now)} will be skipped for free. The routine carries on after that.`}
          confirmLabel="Skip ride"
          cancelLabel="Keep ride"
          mutation={skipMutation}
          onConfirm={() => skipMutation.mutate(skippedRideAt, { onSuccess: () => setSkippedRideAt(null) })}
          onCancel={() => setSkippedRideAt(null)}
        />
      )}
    </>
  );
}
