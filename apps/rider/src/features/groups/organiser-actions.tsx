import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Group } from '@campus-ride/domain/groups/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { useState, type ReactElement } from 'react';
import { CancelBookingButton } from '../bookings/cancel-booking-button';
import { DeadlineNote } from './deadline-note';
import { formatFirstNames } from './format-first-names';
import { useConfirmRequoteMutation, useDropAwaitedMembersMutation } from './queries';

interface OrganiserActionsProps {
  booking: Booking;
  group: Group;
}

export function OrganiserActions({ booking, group }: OrganiserActionsProps): ReactElement {
  const awaitedMembers = group.members.filter((member) => member.status === 'pending' || member.isLate);

  return (
    <>
      {group.requote && (
        <>
          <DeadlineNote action="To keep this ride, confirm" deadlineAt={group.requote.deadlineAt} />
          <TapGuard resetKey={String(booking.charge.sharePesewas)}>
            <ConfirmRequoteButton booking={booking} />
          </TapGuard>
        </>
      )}
      {!group.requote && awaitedMembers.length > 0 && (
        <>
          {booking.isAwaitingGroup && <DeadlineNote action="Friends can answer" deadlineAt={group.inviteDeadlineAt} />}
          <DropAwaitedMembersButton bookingId={booking.id} awaitedNames={formatFirstNames(awaitedMembers)} />
        </>
      )}
      <CancelBookingButton booking={booking} label="Cancel for free" />
    </>
  );
}

function ConfirmRequoteButton({ booking }: { booking: Booking }): ReactElement {
  const confirmMutation = useConfirmRequoteMutation(booking.id);
  const { sharePesewas, amountDuePesewas } = booking.charge;

  return (
    <>
      {confirmMutation.error && <Banner tone="danger" title={getErrorMessage(confirmMutation.error)} />}
      <Button
        label={`Confirm ${formatCedis(amountDuePesewas)}`}
        isLoading={confirmMutation.isPending}
        onPress={() => confirmMutation.mutate(sharePesewas)}
      />
    </>
  );
}

function DropAwaitedMembersButton({
  bookingId,
  awaitedNames,
}: {
  bookingId: string;
  awaitedNames: string;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const dropMutation = useDropAwaitedMembersMutation(bookingId);

  return (
    <>
      <Button variant="secondary" label={`Go without ${awaitedNames}`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <MutationDialog
          title={`Go without ${awaitedNames}?`}
          message="We’ll stop waiting, and show you your new share to confirm."
          confirmLabel="Stop waiting"
          cancelLabel="Keep waiting"
          isDestructive={false}
          mutation={dropMutation}
          onConfirm={() => dropMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
