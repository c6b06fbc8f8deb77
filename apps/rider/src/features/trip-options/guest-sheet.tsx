import { ContactFields } from '@campus-ride/client/forms/contact-fields';
import type { ContactForm } from '@campus-ride/client/forms/use-contact-form';
import type { Guest } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import type { ReactElement } from 'react';

interface GuestSheetProps {
  form: ContactForm;
  onConfirm: (guest: Guest) => void;
  onClose: () => void;
}

export function GuestSheet({ form, onConfirm, onClose }: GuestSheetProps): ReactElement {
  function submitForm(): void {
    form.submitForm(onConfirm);
  }

  return (
    <ModalSheet
      title="For someone else"
      message="We’ll text them the driver’s details and a tracking link. They don’t need an account."
      onClose={onClose}
      footer={<Button label="Confirm passenger" onPress={submitForm} />}
    >
      <ContactFields
        form={form}
        nameLabel="Their name"
        phoneLabel="Their mobile number"
        autoFocus
        onSubmit={submitForm}
      />
    </ModalSheet>
  );
}
