import { ApiError } from '@campus-ride/domain/api/api-error';
import { payDriverEndpoint, type DriverTotals } from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import type { PayoutMethod } from '@campus-ride/domain/payouts/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { SimpleGrid } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { getChangeErrorMessage } from '../../api/get-error-message';
import { queryClient } from '../../api/query-client';
import { requestApi } from '../../api/request-api';
import { ActionDialog } from '../../components/action-dialog';
import { CedisInput } from '../../components/cedis-input';
import { formatAmountInput } from '../../components/format-numbers';
import { getDriverName } from './driver-totals';

const WORDING_BY_METHOD = {
  transfer: {
    title: 'Pay',
    description:
      'The money goes to their mobile money now, and can’t be called back. Drivers without a usable number are left out.',
    verb: 'Send',
    successMessage: 'The payouts are on their way.',
  },
  manualPayment: {
    title: 'Record payments to',
    description: 'This sends nothing. It records money that you have already given them.',
    verb: 'Record',
    successMessage: 'Recorded the payments.',
  },
  manualReceipt: {
    title: 'Record money from',
    description: 'This records money that they have already given you.',
    verb: 'Record',
    successMessage: 'Recorded the money received.',
  },
};

interface PayoutDraft {
  /** The same for each attempt, so that a retry pays nobody twice. */
  id: string;
  driver: DriverTotals;
  amount: string;
  isDone: boolean;
}

interface PayoutDialogProps {
  method: PayoutMethod;
  /** Read once, so that a ride which ends meanwhile cannot change what staff confirm. */
  drivers: DriverTotals[];
  onSuccess: () => void;
  onClose: () => void;
}

function createDraft(driver: DriverTotals): PayoutDraft {
  return { id: crypto.randomUUID(), driver, amount: formatAmountInput(Math.abs(driver.balancePesewas)), isDone: false };
}

function parseDraftAmount({ amount }: PayoutDraft): number {
  return parseCedis(amount) ?? 0;
}

function validateDraft(draft: PayoutDraft): string | null {
  const maxPesewas = Math.abs(draft.driver.balancePesewas);
  const amountPesewas = parseDraftAmount(draft);
  return amountPesewas > 0 && amountPesewas <= maxPesewas ? null : `Enter up to ${formatCedis(maxPesewas)}.`;
}

export function PayoutDialog({ method, drivers, onSuccess, onClose }: PayoutDialogProps): ReactElement {
  const form = useForm<{ drafts: PayoutDraft[] }>({
    initialValues: { drafts: drivers.map(createDraft) },
    validate: (values) =>
      Object.fromEntries(values.drafts.map((draft, index) => [`drafts.${index}.amount`, validateDraft(draft)])),
  });
  const { drafts } = form.values;
  const { title, verb, ...wording } = WORDING_BY_METHOD[method];
  const remainingPesewas = drafts.reduce((sum, draft) => sum + (draft.isDone ? 0 : parseDraftAmount(draft)), 0);

  /** One driver's refusal does not hold back the others. A lost connection stops the run. */
  async function sendPayouts(reason: string): Promise<void> {
    let refusal: ApiError | undefined;
    for (const [index, draft] of drafts.entries()) {
      if (draft.isDone) continue;
      try {
        const body = { id: draft.id, method, amountPesewas: parseDraftAmount(draft), reason };
        await requestApi(payDriverEndpoint, { params: { id: draft.driver.driverId }, body });
        form.setFieldValue(`drafts.${index}.isDone`, true);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        form.setFieldError(`drafts.${index}.amount`, getChangeErrorMessage(error));
        refusal = error;
      }
    }
    if (refusal) throw refusal;
    onSuccess();
  }

  return (
    <ActionDialog
      {...wording}
      title={`${title} ${formatCount(drafts.length, 'driver')}`}
      size="lg"
      confirmLabel={`${verb} ${formatCedis(remainingPesewas)}`}
      validateFields={() => !form.validate().hasErrors}
      onConfirm={({ reason }) => sendPayouts(reason).finally(() => void queryClient.invalidateQueries())}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        {drafts.map(({ id, driver, isDone }, index) => (
          <CedisInput
            key={id}
            label={getDriverName(driver)}
            readOnly={isDone}
            rightSection={isDone && <Check role="img" aria-label="Done" size={18} color="var(--color-primary)" />}
            {...form.getInputProps(`drafts.${index}.amount`)}
          />
        ))}
      </SimpleGrid>
    </ActionDialog>
  );
}
