import {
  addStaffEndpoint,
  editStaffEndpoint,
  staffDetailsSchema,
  type StaffDetails,
  type StaffMember,
} from '@campus-ride/domain/console/staff';
import { Checkbox, Radio, Stack, TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { validateEmail, validateName, validatePhone, validateWith } from '../../components/field-rules';
import { useCampus, useStaff } from '../../session/session-context';
import { ROLE_LABELS } from './role-labels';

const VALIDATION_RULES = {
  name: validateName,
  email: validateEmail,
  phone: validatePhone,
  campusIds: validateWith(staffDetailsSchema.shape.campusIds, 'Choose at least one campus.'),
};

function StaffFields({ form }: { form: UseFormReturnType<StaffDetails> }): ReactElement {
  const { campuses } = useStaff();

  return (
    <>
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <TextInput label="Email" type="email" autoComplete="off" {...form.getInputProps('email')} />
      <TextInput label="Mobile number" type="tel" autoComplete="off" {...form.getInputProps('phone')} />
      <Radio.Group label="Role" {...form.getInputProps('role')}>
        <Stack gap="xs">
          <Radio
            value="dispatcher"
            label={ROLE_LABELS.dispatcher}
            description="Handles live rides and incidents, refunds fares and suspends drivers."
          />
          <Radio
            value="admin"
            label={ROLE_LABELS.admin}
            description="Also manages money, accounts, settings and staff."
          />
        </Stack>
      </Radio.Group>
      <Checkbox.Group label="Campuses" {...form.getInputProps('campusIds')}>
        <Stack gap="xs" mb={4}>
          {campuses.map(({ id, name }) => (
            <Checkbox key={id} value={id} label={name} />
          ))}
        </Stack>
      </Checkbox.Group>
    </>
  );
}

/** Edits `member`, or adds a staff member if there is none. */
export function StaffDialog({ member, onClose }: { member?: StaffMember; onClose: () => void }): ReactElement {
  const campus = useCampus();
  const addStaff = useApiMutation(addStaffEndpoint);
  const editStaff = useApiMutation(editStaffEndpoint);
  const form = useForm<StaffDetails>({
    initialValues: member ?? { name: '', email: '', phone: '', role: 'dispatcher', campusIds: [campus.id] },
    validate: VALIDATION_RULES,
  });

  return (
    <ActionDialog
      title={member ? `Edit ${member.name}` : 'Add a staff member'}
      description="They sign in with one code sent to this email and one to this number."
      confirmLabel={member ? 'Save' : 'Add'}
      successMessage={`Saved ${form.values.name}.`}
      validateFields={() => !form.validate().hasErrors}
      onConfirm={({ id, reason }) =>
        member
          ? editStaff.mutateAsync({ params: { id: member.id }, body: { ...form.values, reason } })
          : addStaff.mutateAsync({ body: { ...form.values, id, reason } })
      }
      onClose={onClose}
    >
      <StaffFields form={form} />
    </ActionDialog>
  );
}
