import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { PHONE_FIELD } from '@campus-ride/client/forms/text-fields';
import { TextFormScreen } from '@campus-ride/client/forms/text-form-screen';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSendPhoneChangeCodeMutation } from './queries';

export function ChangePhoneScreen(): ReactElement {
  const profile = useProfile();
  const sendCodeMutation = useSendPhoneChangeCodeMutation();

  return (
    <TextFormScreen
      heading={
        <FormHeading title="What’s your new number?">
          You sign in with {formatPhoneNumber(profile.phone)} now. We’ll text a code to the new one.
        </FormHeading>
      }
      field={PHONE_FIELD}
      submitLabel="Text me a code"
      mutation={sendCodeMutation}
      onSubmit={(phone) => sendCodeMutation.mutate(phone, { onSuccess: () => router.navigate('/account/phone-code') })}
      onBack={navigateBack}
      confirmsDiscard
    />
  );
}
