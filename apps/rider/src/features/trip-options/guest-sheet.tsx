import type { Guest } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/button';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { GuestField } from './guest-field';

interface GuestSheetProps {
  form: UseFormReturn<Guest>;
  onConfirm: (guest: Guest) => void;
  onClose: () => void;
}

export function GuestSheet({ form, onConfirm, onClose }: GuestSheetProps): ReactElement {
  function submitForm(): void {
    void form.handleSubmit(onConfirm)();
  }

  return (
    <ModalSheet
      title="For someone else"
      message="We’ll text them the driver’s details and a tracking link. They don’t need an account."
      onClose={onClose}
      footer={<Button label="Confirm passenger" onPress={submitForm} />}
    >
      <GuestField form={form} name="name" onSubmit={() => form.setFocus('phone')} />
      <GuestField form={form} name="phone" onSubmit={submitForm} />
    </ModalSheet>
  );
}
