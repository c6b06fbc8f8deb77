import { useContactForm } from '@campus-ride/client/forms/use-contact-form';
import type { Guest } from '@campus-ride/domain/bookings/schemas';
import type { Invitee } from '@campus-ride/domain/groups/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { ModalHost } from '@campus-ride/ui/layout/modal-host';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { formatFirstNames } from '../groups/format-first-names';
import { InviteeSheet } from '../groups/invitee-sheet';
import { GuestSheet } from './guest-sheet';
import { PassengerKindSheet } from './passenger-kind-sheet';
import type { BookingDraft } from './use-booking-draft';

export function PassengerChip({ draft }: { draft: BookingDraft }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'kind' | 'guest' | 'group' | null>(null);
  // Held outside the sheet, so that closing the sheet loses no typed text.
  const guestForm = useContactForm(draft.guest);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectGuest(guest: Guest | null): void {
    draft.updateOptions({ guest, invitees: [] });
    closeSheet();
  }

  function setInvitees(invitees: Invitee[]): void {
    draft.updateOptions({ invitees, guest: null });
  }

  return (
    <>
      <Chip
        variant="floating"
        icon={draft.isGroup ? UsersRound : UserRound}
        label={formatPassengers(draft)}
        hasChevron
        onPress={() => setOpenSheet('kind')}
      />
      {openSheet && (
        <ModalHost accessibilityLabel="Who’s riding?" onClose={closeSheet}>
          {openSheet === 'kind' && (
            <PassengerKindSheet
              draft={draft}
              onSelect={(kind) => (kind === 'self' ? selectGuest(null) : setOpenSheet(kind))}
              onClose={closeSheet}
            />
          )}
          {openSheet === 'guest' && <GuestSheet form={guestForm} onConfirm={selectGuest} onClose={closeSheet} />}
          {openSheet === 'group' && (
            <InviteeSheet invitees={draft.invitees} onChange={setInvitees} onClose={closeSheet} />
          )}
        </ModalHost>
      )}
    </>
  );
}

function formatPassengers({ isGroup, guest, invitees }: BookingDraft): string {
  if (isGroup) return `With ${formatFirstNames(invitees)}`;
  return guest ? `For ${getFirstName(guest.name)}` : 'For me';
}
