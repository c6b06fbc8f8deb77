import { internationalPhoneSchema } from '@campus-ride/domain/phone/phone-number';
import type { TrustedContact } from '@campus-ride/domain/profile/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../errors/get-error-message';
import { ContactFields } from '../forms/contact-fields';
import { DiscardChangesGuard } from '../forms/discard-changes-guard';
import { FormHeading } from '../forms/form-heading';
import type { TextFieldDefinition } from '../forms/text-fields';
import { useContactForm } from '../forms/use-contact-form';
import { useUpdateProfileMutation } from '../profile/queries';
import { useProfile } from '../profile/use-profile';
import { RemoveContactButton } from './remove-contact-button';

const CONTACT_PHONE_FIELD: TextFieldDefinition = {
  schema: internationalPhoneSchema,
  invalidMessage: 'Enter a mobile number, like 024 123 4567 or +234 803 123 4567.',
  inputProps: {
    label: 'Mobile number',
    placeholder: '024 123 4567',
    hint: 'For a number outside Ghana, start with + and the country code.',
    inputMode: 'tel',
  },
};

export function TrustedContactScreen(): ReactElement {
  const { trustedContact, phone: ownPhone } = useProfile();
  const updateMutation = useUpdateProfileMutation();
  const showToast = useToast();
  const form = useContactForm(trustedContact, CONTACT_PHONE_FIELD);
  const isOwnPhone = form.phone.parsedValue === ownPhone;

  function saveContact(contact: TrustedContact): void {
    updateMutation.mutate(
      { trustedContact: contact },
      {
        onSuccess() {
          showToast(`${contact.name} is your trusted contact`);
          navigateBack();
        },
      },
    );
  }

  function submitForm(): void {
    if (!updateMutation.isPending && !isOwnPhone) form.submitForm(saveContact);
  }

  const footer = <Button label="Save contact" isLoading={updateMutation.isPending} onPress={submitForm} />;
  return (
    <Screen navigation="back" footer={footer}>
      <FormHeading title="Trusted contact">
        We text them only if you send an SOS. Let them know you’ve picked them.
      </FormHeading>
      <ContactFields
        form={form}
        nameLabel="Name"
        phoneLabel="Mobile number"
        phoneError={isOwnPhone ? 'That’s your own number. Enter theirs.' : null}
        onSubmit={submitForm}
      />
      {updateMutation.error && <Banner tone="danger" title={getErrorMessage(updateMutation.error)} />}
      {!form.isDirty && <RemoveContactButton />}
      <DiscardChangesGuard
        hasChanges={form.isDirty && !updateMutation.isPending && !updateMutation.isSuccess}
        mutation={updateMutation}
      />
    </Screen>
  );
}
