import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { MAX_NAME_LENGTH } from '@campus-ride/domain/text/text-schema';
import {
  Checkbox,
  NumberInput,
  SegmentedControl,
  Select,
  SimpleGrid,
  Text,
  TextInput,
  type SelectProps,
} from '@mantine/core';
import { clamp } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import { getSeatRange, type BookingForm } from './booking-form';

const PICKUP_KIND_OPTIONS = [
  { value: 'stop', label: 'On campus' },
  { value: 'offCampus', label: 'Off-campus group' },
];

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'scheduled', label: 'Book ahead' },
];

function StopSelect(props: SelectProps): ReactElement {
  const options = useCampus().stops.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      data={options}
      placeholder="Search stops"
      nothingFoundMessage="No stop has that name"
      {...props}
    />
  );
}

function OffCampusFields({ form }: { form: BookingForm }): ReactElement {
  const { seatPricePesewas, minSeatCount } = useCampus().offCampus;

  return (
    <>
      <Text c="dimmed">
        {formatCedis(seatPricePesewas)} a seat, for {minSeatCount} or more. Click the pickup on the map, or paste its
        coordinates from a maps app.
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          label="Pickup name"
          placeholder="What the driver looks for"
          maxLength={MAX_NAME_LENGTH}
          autoComplete="off"
          {...form.getInputProps('pickupName')}
        />
        <TextInput
          label="Coordinates"
          placeholder="Latitude, longitude"
          autoComplete="off"
          {...form.getInputProps('pickupCoordinates')}
        />
      </SimpleGrid>
    </>
  );
}

export function TripSection({ form }: { form: BookingForm }): ReactElement {
  const campus = useCampus();
  const { pickupKind, timing } = form.values;
  const isOnCampus = pickupKind === 'stop';

  form.watch('pickupKind', ({ value }) => {
    const { min, max } = getSeatRange(campus, value);
    form.setFieldValue('seatCount', (seatCount) => clamp(Number(seatCount), min, max));
  });

  return (
    <Section title="Trip">
      <SegmentedControl
        aria-label="Kind of pickup"
        data={PICKUP_KIND_OPTIONS}
        {...form.getInputProps('pickupKind', { withError: false })}
      />
      {isOnCampus ? (
        <StopSelect label="Pickup" {...form.getInputProps('pickupStopId')} />
      ) : (
        <OffCampusFields form={form} />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <StopSelect label="Destination" {...form.getInputProps('dropOffStopId')} />
        <NumberInput
          label="Seats"
          allowDecimal={false}
          allowNegative={false}
          clampBehavior="none"
          {...getSeatRange(campus, pickupKind)}
          {...form.getInputProps('seatCount')}
        />
      </SimpleGrid>
      {isOnCampus && (
        <Checkbox label="Own car, with no other riders" {...form.getInputProps('isOwnCar', { type: 'checkbox' })} />
      )}
      <SegmentedControl
        aria-label="When"
        data={TIMING_OPTIONS}
        {...form.getInputProps('timing', { withError: false })}
      />
      {timing === 'scheduled' && (
        <TextInput label="Pickup time in Ghana" type="datetime-local" {...form.getInputProps('pickupTime')} />
      )}
    </Section>
  );
}
