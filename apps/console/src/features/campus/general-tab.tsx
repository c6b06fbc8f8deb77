import {
  campusConfigSchema,
  MAX_ON_CALL_COUNT,
  type CampusConfig,
  type ConfigEdit,
} from '@campus-ride/domain/campus-config/schemas';
import { formatPhoneNumber, parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button, Checkbox, Flex, Group, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { ArrowUp, Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { validateName, validatePhone, validateWith } from '../../components/field-rules';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { IconButton } from './icon-button';
import { SaveBar } from './save-bar';

interface GeneralValues extends Pick<CampusConfig, 'name' | 'live' | 'operatorSmsNumber' | 'onCall'> {
  emailDomains: string;
}

const { shape } = campusConfigSchema;
const validateDomains = validateWith(
  shape.allowedEmailDomains,
  'Enter domains like ug.edu.gh, with commas between them.',
);

function splitDomains(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

function validateContactPhone(text: string, { onCall }: GeneralValues): string | null {
  const matchCount = onCall.filter(({ phone }) => parsePhoneNumber(phone) === parsePhoneNumber(text)).length;
  return validatePhone(text) ?? (matchCount > 1 ? 'This number is on the list twice.' : null);
}

function buildGeneralEdit({ emailDomains, ...settings }: GeneralValues): ConfigEdit {
  return { ...settings, allowedEmailDomains: splitDomains(emailDomains) };
}

function OnCallList({ form }: { form: UseFormReturnType<GeneralValues> }): ReactElement {
  const { onCall } = form.values;
  const addButton = (
    <Button
      variant="default"
      leftSection={<Plus size={16} />}
      disabled={onCall.length >= MAX_ON_CALL_COUNT}
      onClick={() => form.insertListItem('onCall', { name: '', phone: '' })}
    >
      Add person
    </Button>
  );

  return (
    <Section
      title="On-call list"
      description="An SOS is texted to each person in turn, until someone answers it"
      actions={addButton}
    >
      {onCall.length === 0 && <Text>With nobody on this list, it goes to the operator’s number.</Text>}
      {onCall.map((_, index) => (
        <Group key={index} role="group" aria-label={`Person ${index + 1}`} gap="xs" align="start" wrap="nowrap">
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs" flex={1}>
            <TextInput
              label={`${index + 1}. Name`}
              autoComplete="off"
              {...form.getInputProps(`onCall.${index}.name`)}
            />
            <TextInput
              label="Mobile number"
              type="tel"
              autoComplete="off"
              {...form.getInputProps(`onCall.${index}.phone`)}
            />
          </SimpleGrid>
          <Flex justify="end" w={88} mt={26}>
            {index > 0 && (
              <IconButton
                icon={ArrowUp}
                label="Move up"
                onClick={() => form.reorderListItem('onCall', { from: index, to: index - 1 })}
              />
            )}
            <IconButton icon={Trash2} label="Remove" onClick={() => form.removeListItem('onCall', index)} />
          </Flex>
        </Group>
      ))}
    </Section>
  );
}

export function GeneralTab({ config }: { config: CampusConfig }): ReactElement {
  const form = useForm<GeneralValues>({
    initialValues: {
      name: config.name,
      live: config.live,
      operatorSmsNumber: formatPhoneNumber(config.operatorSmsNumber),
      onCall: config.onCall.map(({ name, phone }) => ({ name, phone: formatPhoneNumber(phone) })),
      emailDomains: config.allowedEmailDomains.join(', '),
    },
    validate: {
      name: validateWith(shape.name, 'Enter the campus’s name.'),
      operatorSmsNumber: validatePhone,
      onCall: { name: validateName, phone: validateContactPhone },
      emailDomains: (text) => validateDomains(splitDomains(text)),
    },
  });

  const aside = (
    <>
      <Section title="New riders" description="People who already ride here can always sign in">
        <TextInput
          label="Allowed email domains"
          description="ug.edu.gh also allows st.ug.edu.gh"
          placeholder="Any email"
          autoCapitalize="none"
          {...form.getInputProps('emailDomains')}
        />
      </Section>
      <Section title="This campus">
        <TextInput label="Campus name" {...form.getInputProps('name')} />
        <TextInput
          label="Operator’s number"
          description="Riders and drivers text this number from the apps"
          type="tel"
          {...form.getInputProps('operatorSmsNumber')}
        />
        <Checkbox label="Taking bookings" {...form.getInputProps('live', { type: 'checkbox' })} />
      </Section>
    </>
  );

  return (
    <>
      <RecordColumns aside={aside}>
        <OnCallList form={form} />
      </RecordColumns>
      <SaveBar config={config} form={form} buildEdit={buildGeneralEdit} />
    </>
  );
}
