import {
  cancelAnyBookingEndpoint,
  completeTripEndpoint,
  rematchBookingEndpoint,
  startTripEndpoint,
} from '@campus-ride/domain/console/bookings';
import type { BookingSummary } from '@campus-ride/domain/console/records';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Checkbox } from '@mantine/core';
import { useField } from '@mantine/form';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import type { SelectedAction } from './booking-actions';
import { OfferDialog } from './offer-dialog';

interface BookingDialogProps {
  booking: BookingSummary;
  onClose: () => void;
}

function RematchDialog({ booking: { id, driver, passengerName }, onClose }: BookingDialogProps): ReactElement | null {
  const rematch = useApiMutation(rematchBookingEndpoint);
  if (!driver) return null;

  return (
    <ActionDialog
      title={`Find ${passengerName} another car?`}
      description={`${driver.name} loses the pickup, and the fare stays the same. If no other driver accepts, the ride ends without a car.`}
      confirmLabel="Rematch"
      successMessage={`${driver.name} no longer has this ride.`}
      onConfirm={({ reason }) => rematch.mutateAsync({ params: { id }, body: { driverId: driver.id, reason } })}
      onClose={onClose}
    />
  );
}

function StartDialog({ booking: { id, passengerName }, onClose }: BookingDialogProps): ReactElement {
  const startTrip = useApiMutation(startTripEndpoint);
  const confirmation = useField({ initialValue: false, type: 'checkbox' });

  function validateConfirmation(): boolean {
    if (!confirmation.getValue()) confirmation.setError('Speak to the rider first. The driver’s word isn’t enough.');
    return confirmation.getValue();
  }

  return (
    <ActionDialog
      title={`Start ${passengerName}’s trip?`}
      description="For a rider who can’t show their pickup code, as when their phone has died. Their receipt will say that staff started the trip."
      confirmLabel="Start trip"
      successMessage="The trip has started."
      validateFields={validateConfirmation}
      onConfirm={({ reason }) => startTrip.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    >
      <Checkbox
        label={`I’ve spoken to ${passengerName}, who is at the car`}
        data-autofocus
        {...confirmation.getInputProps()}
      />
    </ActionDialog>
  );
}

function CompleteDialog({ booking: { id, passengerName, farePesewas }, onClose }: BookingDialogProps): ReactElement {
  const completeTrip = useApiMutation(completeTripEndpoint);

  return (
    <ActionDialog
      title={`Complete ${passengerName}’s ride?`}
      description={`It counts as a drop-off, and the full fare of ${formatCedis(farePesewas)} is charged.`}
      confirmLabel="Complete"
      successMessage="The ride is completed."
      onConfirm={({ reason }) => completeTrip.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

function CancelDialog({ booking: { id, passengerName, status }, onClose }: BookingDialogProps): ReactElement {
  const cancelBooking = useApiMutation(cancelAnyBookingEndpoint);
  const outcome =
    status === 'onTrip' ? 'The driver is told to let the rider out somewhere safe.' : 'Everyone on the ride is told.';

  return (
    <ActionDialog
      title={`Cancel ${passengerName}’s ride?`}
      description={`Nothing is charged. ${outcome}`}
      confirmLabel="Cancel ride"
      successMessage="The ride is cancelled."
      isDestructive
      onConfirm={({ reason }) => cancelBooking.mutateAsync({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

const DIALOG_BY_ACTION = {
  offer: OfferDialog,
  start: StartDialog,
  rematch: RematchDialog,
  complete: CompleteDialog,
  cancel: CancelDialog,
};

export function BookingActionDialog({ action, ...props }: SelectedAction & BookingDialogProps): ReactElement {
  const SelectedDialog = DIALOG_BY_ACTION[action];
  return <SelectedDialog {...props} />;
}
