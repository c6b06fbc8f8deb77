import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { DiscardChangesGuard } from '@campus-ride/client/forms/discard-changes-guard';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { randomUUID } from 'expo-crypto';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useState, type ReactElement } from 'react';
import { usePaymentSources } from '../wallet/use-payment-sources';
import { DeleteRoutineButton } from './delete-routine-button';
import { describeSavedRoutine } from './describe-routine';
import { useSaveRoutineMutation } from './queries';
import { RoutineRideFields } from './routine-ride-fields';
import { openRoutineDates } from './routine-routes';
import { RoutineScheduleFields } from './routine-schedule-fields';
import { RoutineTripField } from './routine-trip-field';
import { SaveRoutineFooter } from './save-routine-footer';
import { useRoutineDraft } from './use-routine-draft';

/** Creates a routine when `routine` is null. */
export function RoutineEditor({ routine }: { routine: Routine | null }): ReactElement {
  const campus = useCampus();
  const now = useServerTime(MINUTE_MS);
  const showToast = useToast();
  const draft = useRoutineDraft(routine);
  const sources = usePaymentSources({ campusId: draft.trip?.campusId ?? campus.id, pickupAt: now });
  const [routineId] = useState(() => routine?.id ?? randomUUID());
  const saveMutation = useSaveRoutineMutation(routineId);
  const [isFinished, setIsFinished] = useState(false);

  // Navigating in an effect lets the guard see first that nothing is left to discard.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function finishEditing(message: string): void {
    showToast(message);
    setIsFinished(true);
  }

  const footer = draft.trip ? (
    <SaveRoutineFooter
      saveMutation={saveMutation}
      trip={draft.trip}
      settings={draft.settings}
      sources={sources}
      onSaved={(savedRoutine) => finishEditing(describeSavedRoutine(savedRoutine, now))}
    />
  ) : (
    <Button label="Choose stops" onPress={draft.openStopChooser} />
  );

  return (
    <Screen
      title={routine ? 'Edit routine' : 'New routine'}
      navigation="back"
      headerAction={
        routine && (
          <DeleteRoutineButton routine={routine} now={now} onDeleted={() => finishEditing('Routine deleted')} />
        )
      }
      footer={footer}
    >
      {routine && routine.dates.length > 0 && <RoutineDatesLink routine={routine} now={now} />}
      <RoutineTripField trip={draft.trip} onPress={draft.openStopChooser} />
      <RoutineScheduleFields draft={draft} now={now} />
      <RoutineRideFields draft={draft} sources={sources} />
      <DiscardChangesGuard hasChanges={draft.hasChanges && !isFinished} mutation={saveMutation} />
    </Screen>
  );
}

function RoutineDatesLink({ routine, now }: { routine: Routine; now: Date }): ReactElement {
  return (
    <Banner
      tone="primary"
      icon={CalendarDays}
      title={routine.nextRideAt ? `Next: ${formatDayAndTime(routine.nextRideAt, now)}` : 'No ride for two weeks'}
      message="See or skip dates"
      onPress={() => openRoutineDates(routine.id)}
    />
  );
}
