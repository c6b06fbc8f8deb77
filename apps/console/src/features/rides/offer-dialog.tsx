import {
  listCandidateDriversEndpoint,
  offerBookingEndpoint,
  type CandidateDriver,
} from '@campus-ride/domain/console/bookings';
import type { BookingSummary } from '@campus-ride/domain/console/records';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import { Radio, Stack, Text } from '@mantine/core';
import { useField } from '@mantine/form';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../../api/use-api-query';
import { ActionDialog } from '../../components/action-dialog';
import { QueryState } from '../../components/query-state';
import { formatTrip } from './describe-booking';

function DriverOptions({ drivers }: { drivers: CandidateDriver[] }): ReactElement {
  if (drivers.length === 0)
    return <Text c="dimmed">No car can take this ride right now. Any that can will appear here.</Text>;

  return (
    <Stack gap="sm" p={4} mah={280} style={{ overflowY: 'auto' }}>
      {drivers.map(({ id, name, plate, pickupSeconds, isIdle }) => (
        <Radio
          key={id}
          value={id}
          label={name}
          description={`${formatEta(pickupSeconds)} away · ${isIdle ? 'free' : 'has other riders'} · ${plate}`}
        />
      ))}
    </Stack>
  );
}

export function OfferDialog({ booking, onClose }: { booking: BookingSummary; onClose: () => void }): ReactElement {
  const params = { id: booking.id };
  const driversQuery = useApiQuery(listCandidateDriversEndpoint, { params }, LIVE_QUERY_OPTIONS);
  const offerBooking = useApiMutation(offerBookingEndpoint);
  const driverField = useField({ initialValue: '' });

  function validateDriver(): boolean {
    const isChosen = driverField.getValue() !== '';
    if (!isChosen) driverField.setError('Choose a driver.');
    return isChosen;
  }

  return (
    <ActionDialog
      title={`Offer ${booking.passengerName}’s ride`}
      description={`${formatTrip(booking)}. The driver can still decline.`}
      confirmLabel="Send offer"
      successMessage="The offer is sent."
      validateFields={validateDriver}
      onConfirm={({ reason }) =>
        offerBooking.mutateAsync({ params, body: { driverId: driverField.getValue(), reason } })
      }
      onClose={onClose}
    >
      <Radio.Group label="Driver" {...driverField.getInputProps()}>
        <QueryState query={driversQuery}>{(drivers) => <DriverOptions drivers={drivers} />}</QueryState>
      </Radio.Group>
    </ActionDialog>
  );
}
