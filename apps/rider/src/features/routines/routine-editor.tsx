import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { DiscardChangesGuard } from '@campus-ride/client/forms/discard-changes-guard';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { usePaymentSources } from '../wallet/use-payment-sources';
import { DeleteRoutineButton } from './delete-routine-button';
import { NextRideRow } from './next-ride-row';
import { RoutineRideFields } from './routine-ride-fields';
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
      routineId={routineId}
      trip={draft.trip}
      settings={draft.settings}
      sources={sources}
      onSaved={() => finishEditing('Routine saved')}
    />
  ) : (
    <Button label="Choose stops" onPress={draft.openStopChooser} />
  );

  return (
    <Screen
      title={routine ? 'Edit routine' : 'New routine'}
      navigation="back"
      headerAction={
        routine && <DeleteRoutineButton routineId={routineId} onDeleted={() => finishEditing('Routine deleted')} />
      }
      footer={footer}
    >
      {routine?.nextRideAt ? <NextRideRow routineId={routineId} nextRideAt={routine.nextRideAt} now={now} /> : null}
      <RoutineTripField trip={draft.trip} onPress={draft.openStopChooser} />
      <RoutineScheduleFields draft={draft} now={now} />
      <RoutineRideFields draft={draft} sources={sources} />
      <DiscardChangesGuard hasChanges={draft.hasChanges && !isFinished} />
    </Screen>
  );
}
