import { lookUpPassengerEndpoint } from '@campus-ride/domain/console/staff-bookings';
import { parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MAX_NAME_LENGTH } from '@campus-ride/domain/text/text-schema';
import { Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import type { BookingForm } from './booking-form';

function describeDelivery(accountName: string | null | undefined, isAccountIgnored: boolean): string {
  if (accountName === undefined) return 'They don’t need an account.';
  if (accountName === null || isAccountIgnored) return 'No account. We’ll text them the car and the pickup code.';
  return `This is ${accountName}’s number. The ride will show in their app.`;
}

export function PassengerSection({ form }: { form: BookingForm }): ReactElement {
  const params = { campusId: useCampus().id };
  const phone = parsePhoneNumber(form.values.phone);
  const lookupQuery = useApiQuery(lookUpPassengerEndpoint, phone ? { params, body: { phone } } : null);
  const accountName = lookupQuery.data?.accountName;
  form.watch('phone', () => form.setFieldValue('isAccountIgnored', false));

  return (
    <Section title="Passenger">
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput label="Mobile number" type="tel" autoComplete="off" {...form.getInputProps('phone')} />
        <TextInput label="Name" autoComplete="off" maxLength={MAX_NAME_LENGTH} {...form.getInputProps('name')} />
      </SimpleGrid>
      <Text c="dimmed" role="status">
        {describeDelivery(accountName, form.values.isAccountIgnored)}
      </Text>
      {accountName && (
        <Checkbox
          label={`The caller isn’t ${accountName}`}
          {...form.getInputProps('isAccountIgnored', { type: 'checkbox' })}
        />
      )}
    </Section>
  );
}
