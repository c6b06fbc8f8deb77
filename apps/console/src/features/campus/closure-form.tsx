import type { ClosureRequest } from '@campus-ride/domain/console/campus-calendar';
import { closureMessageSchema } from '@campus-ride/domain/service-calendar/schemas';
import { TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import {
  buildDateTimeValue,
  convertToTimestamp,
  validateDateTime,
  validateEndTime,
} from '../../components/date-time-field';
import { validateWith } from '../../components/field-rules';

const DEFAULT_HOUR_COUNT = 4;

export type ClosureForm = UseFormReturnType<ClosureRequest>;

interface ClosureFormState {
  form: ClosureForm;
  period: Omit<ClosureRequest, 'message'>;
  isPeriodValid: boolean;
}

export function useClosureForm(): ClosureFormState {
  const form = useForm<ClosureRequest>({
    initialValues: { startsAt: buildDateTimeValue(0), endsAt: buildDateTimeValue(DEFAULT_HOUR_COUNT), message: '' },
    validate: {
      startsAt: validateDateTime,
      endsAt: (endsAt, { startsAt }) =>
        validateEndTime(endsAt) ?? (endsAt > startsAt ? null : 'This must be after the start.'),
      message: validateWith(
        closureMessageSchema,
        `Tell riders why, in up to ${closureMessageSchema.maxLength} characters.`,
      ),
    },
  });
  const period = { startsAt: convertToTimestamp(form.values.startsAt), endsAt: convertToTimestamp(form.values.endsAt) };
  return { form, period, isPeriodValid: form.isValid('startsAt') && form.isValid('endsAt') };
}

export function ClosureFields({ form }: { form: ClosureForm }): ReactElement {
  return (
    <>
      <TextInput label="From" type="datetime-local" data-autofocus {...form.getInputProps('startsAt')} />
      <TextInput label="Until" type="datetime-local" {...form.getInputProps('endsAt')} />
      <TextInput label="Message to riders" {...form.getInputProps('message')} />
    </>
  );
}
