import { guestSchema, type Guest } from '@campus-ride/domain/bookings/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Button } from '@campus-ride/ui/components/button';
import { Chip } from '@campus-ride/ui/components/chip';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { GuestField } from './guest-field';
import type { BookingDraft } from './use-booking-draft';

type PassengerKind = 'self' | 'guest';

export function PassengerChip({ draft }: { draft: BookingDraft }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Held outside the sheet, so that closing the sheet loses no typed text.
  const guestForm = useForm({ defaultValues: { name: '', phone: '' }, resolver: zodResolver(guestSchema) });
  const label = draft.guest ? `For ${getFirstName(draft.guest.name)}` : 'For me';

  return (
    <>
      <Chip variant="floating" icon={UserRound} label={label} hasChevron onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <PassengerSheet draft={draft} guestForm={guestForm} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface PassengerSheetProps {
  draft: BookingDraft;
  guestForm: UseFormReturn<Guest>;
  onClose: () => void;
}

function PassengerSheet({ draft, guestForm, onClose }: PassengerSheetProps): ReactElement {
  const [isEditingGuest, setIsEditingGuest] = useState(false);
  const selectedKind: PassengerKind = draft.guest ? 'guest' : 'self';

  function selectGuest(guest: Guest | null): void {
    draft.updateOptions({ guest });
    onClose();
  }

  function submitGuest(): void {
    void guestForm.handleSubmit(selectGuest)();
  }

  if (isEditingGuest) {
    return (
      <ModalSheet
        title="For someone else"
        message="We’ll text them the driver’s details and a tracking link. They don’t need an account."
        onClose={onClose}
        footer={<Button label="Confirm passenger" onPress={submitGuest} />}
      >
        <GuestField form={guestForm} name="name" onSubmit={() => guestForm.setFocus('phone')} />
        <GuestField form={guestForm} name="phone" onSubmit={submitGuest} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title="Who’s riding?" onClose={onClose}>
      <View role="radiogroup" aria-label="Passenger">
        <ListRow
          icon={UserRound}
          title="For me"
          isSelected={selectedKind === 'self'}
          hasDivider
          onPress={() => selectGuest(null)}
        />
        <ListRow
          icon={MessageSquareText}
          title="For someone else"
          subtitle={draft.guest?.name ?? 'They get the ride’s details by text'}
          isSelected={selectedKind === 'guest'}
          onPress={() => setIsEditingGuest(true)}
        />
      </View>
    </ModalSheet>
  );
}
