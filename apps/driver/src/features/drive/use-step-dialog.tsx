import { useState, type ReactElement } from 'react';
import { UnpaidCashDialog } from '../cash/unpaid-cash-dialog';
import { EndDutyDialog } from '../duty/end-duty-dialog';
import { getStepKey, type DriveStep } from './use-drive-step';

interface StepDialog {
  dialog: ReactElement | null;
  openDialog: () => void;
}

function renderDialog(step: DriveStep, onClose: () => void): ReactElement | null {
  if (step.kind === 'cash') return <UnpaidCashDialog collection={step.collection} onClose={onClose} />;
  return step.kind === 'idle' ? <EndDutyDialog onClose={onClose} /> : null;
}

/** The confirmation dialog of `step`. It stays open while an offer interrupts that step, and closes for any other. */
export function useStepDialog(step: DriveStep): StepDialog {
  const [dialogStep, setDialogStep] = useState<DriveStep | null>(null);
  const closeDialog = (): void => setDialogStep(null);
  if (dialogStep && step.kind !== 'offer' && getStepKey(step) !== getStepKey(dialogStep)) closeDialog();

  return { dialog: dialogStep && renderDialog(dialogStep, closeDialog), openDialog: () => setDialogStep(step) };
}
