import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { RoutineDate } from '@campus-ride/domain/routines/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { DATE_STATUS_DESCRIPTIONS } from './describe-routine';
import { useRestoreRoutineRideMutation, useSkipRoutineRideMutation } from './queries';

const ICON_BY_TONE = { neutral: Calendar, primary: CalendarCheck, warning: CalendarX };

interface RoutineDateRowProps {
  routineId: string;
  date: RoutineDate;
  now: Date;
  hasDivider: boolean;
}

export function RoutineDateRow({ routineId, date, now, hasDivider }: RoutineDateRowProps): ReactElement {
  const { rideAt, status } = date;
  const { label, tone, action } = DATE_STATUS_DESCRIPTIONS[status];
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const skipMutation = useSkipRoutineRideMutation(routineId);
  const restoreMutation = useRestoreRoutineRideMutation(routineId);
  const mutation = action === 'Skip' ? skipMutation : restoreMutation;
  const isBooked = status === 'booked' || status === 'dispatched';
  const time = formatDayAndTime(rideAt, now);

  return (
    // Undo replaces Skip under the finger.
    <TapGuard resetKey={status}>
      <ListRow
        icon={status === 'skipped' ? CalendarOff : ICON_BY_TONE[tone]}
        iconTone={tone}
        title={time}
        subtitle={label}
        subtitleColor={tone === 'neutral' ? 'textSecondary' : tone}
        isDisabled={status === 'skipped'}
        hasDivider={hasDivider}
        trailing={
          action && (
            <Chip
              label={action}
              accessibilityLabel={`${action}: ${time}`}
              isDisabled={!isOnline}
              isLoading={mutation.isPending}
              onPress={() => (isBooked ? setIsConfirming(true) : mutation.mutate(rideAt))}
            />
          )
        }
      />
      {mutation.error && !isConfirming && <Banner tone="danger" title={getErrorMessage(mutation.error)} />}
      {isConfirming && (
        <MutationDialog
          title="Skip this ride?"
          message={`${time} is booked, and will be cancelled for free. The routine carries on after that.`}
          confirmLabel="Skip ride"
          cancelLabel="Keep ride"
          mutation={skipMutation}
          onConfirm={() => skipMutation.mutate(rideAt, { onSuccess: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </TapGuard>
  );
}
