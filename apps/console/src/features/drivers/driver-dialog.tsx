import {
  addDriverEndpoint,
  editDriverEndpoint,
  MAX_SEAT_CAPACITY,
  newDriverSchema,
  type DriverRecord,
  type NewDriver,
} from '@campus-ride/domain/console/drivers';
import { parsePlate } from '@campus-ride/domain/drivers/plate';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { enteredDateSchema } from '@campus-ride/domain/time/date-schemas';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { validateEmail, validateName, validatePhone, validateWith } from '../../components/field-rules';
import { useCampus } from '../../session/session-context';

type DriverValues = Record<keyof NewDriver, string>;

const { shape } = newDriverSchema;
const SEAT_OPTIONS = Array.from({ length: MAX_SEAT_CAPACITY }, (_, index) => String(index + 1));
const validateExpiry = validateWith(enteredDateSchema.or(z.literal('')), 'Enter a whole date, or leave this empty.');

function useDriverForm(driver: DriverRecord | undefined): UseFormReturnType<DriverValues> {
  return useForm<DriverValues>({
    initialValues: {
      name: driver?.name ?? '',
      email: driver?.email ?? '',
      phone: driver?.phone ?? '',
      vehicleModel: driver?.vehicleModel ?? '',
      vehicleColor: driver?.vehicleColor ?? '',
      plate: driver?.plate ?? '',
      seatCapacity: String(driver?.seatCapacity ?? MAX_SEAT_COUNT),
      licenseExpiresOn: driver?.licenseExpiresOn ?? '',
      insuranceExpiresOn: driver?.insuranceExpiresOn ?? '',
    },
    validate: {
      name: validateName,
      ...(!driver && {
        email: validateEmail,
        phone: validatePhone,
      }),
      vehicleModel: validateWith(shape.vehicleModel, 'Enter the make and model, like Toyota Vitz.'),
      vehicleColor: validateWith(shape.vehicleColor, 'Enter the colour.'),
      plate: (plate) =>
        plate === driver?.plate || parsePlate(plate) ? null : 'Enter a Ghanaian plate, like GR 1937-25.',
      licenseExpiresOn: validateExpiry,
      insuranceExpiresOn: validateExpiry,
    },
  });
}

/** Edits `driver`, or adds a driver if there is none. */
export function DriverDialog({ driver, onClose }: { driver?: DriverRecord; onClose: () => void }): ReactElement {
  const campusId = useCampus().id;
  const addDriver = useApiMutation(addDriverEndpoint);
  const editDriver = useApiMutation(editDriverEndpoint);
  const form = useDriverForm(driver);

  function saveDriver({ reason }: { reason: string }): Promise<unknown> {
    const { seatCapacity, licenseExpiresOn, insuranceExpiresOn } = form.values;
    const body = {
      ...form.values,
      seatCapacity: Number(seatCapacity),
      licenseExpiresOn: licenseExpiresOn || null,
      insuranceExpiresOn: insuranceExpiresOn || null,
      reason,
    };
    return driver
      ? editDriver.mutateAsync({ params: { id: driver.id }, body })
      : addDriver.mutateAsync({ params: { campusId }, body });
  }

  return (
    <ActionDialog
      title={driver ? `Edit ${driver.name}` : 'Add a driver'}
      size="lg"
      description={
        driver
          ? 'To change their email or number, open their account.'
          : 'They sign in to the driver app with this email and number.'
      }
      confirmLabel={driver ? 'Save' : 'Add'}
      successMessage={`Saved ${form.values.name}.`}
      validateFields={() => !form.validate().hasErrors}
      onConfirm={saveDriver}
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        {!driver && <TextInput label="Email" type="email" autoComplete="off" {...form.getInputProps('email')} />}
        {!driver && <TextInput label="Mobile number" type="tel" autoComplete="off" {...form.getInputProps('phone')} />}
        <TextInput label="Make and model" {...form.getInputProps('vehicleModel')} />
        <TextInput label="Colour" {...form.getInputProps('vehicleColor')} />
        <TextInput label="Number plate" autoCapitalize="characters" {...form.getInputProps('plate')} />
        <NativeSelect label="Passenger seats" data={SEAT_OPTIONS} {...form.getInputProps('seatCapacity')} />
        <TextInput label="Licence valid until (optional)" type="date" {...form.getInputProps('licenseExpiresOn')} />
        <TextInput label="Insurance valid until (optional)" type="date" {...form.getInputProps('insuranceExpiresOn')} />
      </SimpleGrid>
    </ActionDialog>
  );
}
