import type { CampusConfig, ConfigEdit } from '@campus-ride/domain/campus-config/schemas';
import { pickupCapacitySchema, type ServicePeriod } from '@campus-ride/domain/service-calendar/schemas';
import { timeOfDaySchema, WEEKDAY_NAMES } from '@campus-ride/domain/time/calendar-dates';
import { Button, Checkbox, Flex, Group, Stack, Text, TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { Plus, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { IconButton } from './icon-button';
import { parseNumber, validateNumberWith } from './number-fields';
import { SaveBar } from './save-bar';
import { ServiceClosures } from './service-closures';

const DEFAULT_TIMES = { opensAt: '06:00', closesAt: '22:00' };

interface HoursValues {
  isAlwaysOpen: boolean;
  periods: ServicePeriod[];
  pickupCapacity: string;
}

type HoursForm = UseFormReturnType<HoursValues>;

const validateCapacity = validateNumberWith(pickupCapacitySchema, 'Enter a whole number from 1, or leave this empty.');

function validateTime(time: string, { isAlwaysOpen }: HoursValues): string | null {
  return isAlwaysOpen || timeOfDaySchema.safeParse(time).success ? null : 'Enter a time.';
}

function repeatEveryDay(times: Omit<ServicePeriod, 'weekday'>[]): ServicePeriod[] {
  return WEEKDAY_NAMES.flatMap((_, index) => times.map((period) => ({ ...period, weekday: index + 1 })));
}

function buildHoursEdit({ isAlwaysOpen, periods, pickupCapacity }: HoursValues): ConfigEdit {
  return {
    serviceHours: isAlwaysOpen ? [] : periods,
    pickupCapacity: pickupCapacity.trim() ? parseNumber(pickupCapacity) : null,
  };
}

function DayHours({ form, weekday, name }: { form: HoursForm; weekday: number; name: string }): ReactElement {
  const indexes = form.values.periods.flatMap((period, index) => (period.weekday === weekday ? index : []));

  return (
    <Flex role="group" aria-label={name} direction={{ base: 'column', xs: 'row' }} columnGap="md">
      <Group justify="space-between" w={{ xs: 140 }} h="var(--control-height)" wrap="nowrap">
        <Text fw={600}>{name}</Text>
        <IconButton
          icon={Plus}
          label={`Add hours on ${name}`}
          onClick={() => form.insertListItem('periods', { weekday, ...DEFAULT_TIMES })}
        />
      </Group>
      <Stack gap="xs" justify="center" flex={1} maw={420}>
        {indexes.length === 0 && <Text c="dimmed">Closed</Text>}
        {indexes.map((index) => (
          <Group key={index} gap="xs" align="start" wrap="nowrap">
            <TextInput
              aria-label="Opens"
              type="time"
              flex={1}
              miw={0}
              {...form.getInputProps(`periods.${index}.opensAt`)}
            />
            <Text c="dimmed" lh="var(--control-height)" visibleFrom="xs">
              to
            </Text>
            <TextInput
              aria-label="Closes"
              type="time"
              flex={1}
              miw={0}
              {...form.getInputProps(`periods.${index}.closesAt`)}
            />
            <IconButton
              icon={X}
              label={`Remove these hours on ${name}`}
              onClick={() => form.removeListItem('periods', index)}
            />
          </Group>
        ))}
      </Stack>
    </Flex>
  );
}

function WeeklyHours({ form }: { form: HoursForm }): ReactElement {
  const { isAlwaysOpen, periods } = form.values;
  const copyMonday = (): void =>
    form.setFieldValue('periods', repeatEveryDay(periods.filter(({ weekday }) => weekday === 1)));

  return (
    <Section
      title="Weekly hours"
      description="Hours that close before they open run past midnight"
      actions={
        !isAlwaysOpen && (
          <Button variant="default" onClick={copyMonday}>
            Copy Monday to every day
          </Button>
        )
      }
    >
      <Checkbox label="Open all day, every day" {...form.getInputProps('isAlwaysOpen', { type: 'checkbox' })} />
      {!isAlwaysOpen &&
        WEEKDAY_NAMES.map((name, index) => <DayHours key={name} form={form} weekday={index + 1} name={name} />)}
    </Section>
  );
}

export function HoursTab({ config }: { config: CampusConfig }): ReactElement {
  const isAlwaysOpen = config.serviceHours.length === 0;
  const form = useForm<HoursValues>({
    initialValues: {
      isAlwaysOpen,
      periods: isAlwaysOpen ? repeatEveryDay([DEFAULT_TIMES]) : config.serviceHours,
      pickupCapacity: String(config.pickupCapacity ?? ''),
    },
    validate: {
      isAlwaysOpen: (isChecked, { periods }) =>
        isChecked || periods.length > 0 ? null : 'Tick this, or add hours to at least one day.',
      periods: { opensAt: validateTime, closesAt: validateTime },
      pickupCapacity: (text) => (text.trim() ? validateCapacity(text) : null),
    },
  });

  const aside = (
    <>
      <ServiceClosures />
      <Section title="Capacity" description="Riders can’t book ahead into a full quarter hour">
        <TextInput
          label="Booked pickups each quarter hour"
          placeholder="Two for each driver, and at least 10"
          inputMode="numeric"
          {...form.getInputProps('pickupCapacity')}
        />
      </Section>
    </>
  );

  return (
    <>
      <RecordColumns aside={aside}>
        <WeeklyHours form={form} />
      </RecordColumns>
      <SaveBar config={config} form={form} buildEdit={buildHoursEdit} />
    </>
  );
}
