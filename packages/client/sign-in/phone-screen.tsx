import type { EmailVerification } from '@campus-ride/domain/credentials/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormHeading } from '../forms/form-heading';
import { formatPhoneFieldValue, PHONE_FIELD } from '../forms/text-fields';
import { TextFormScreen } from '../forms/text-form-screen';
import { formatSignInError } from './format-sign-in-error';
import { useSendPhoneCodeMutation } from './queries';
import { returnToStep } from './return-to-step';
import { getStepPath } from './sign-in-progress';
import { SignInProgressBar } from './sign-in-progress-bar';

interface PhoneScreenProps {
  emailVerification: EmailVerification;
  initialPhone: string | undefined;
}

export function PhoneScreen({ emailVerification, initialPhone }: PhoneScreenProps): ReactElement {
  const { signInToken, phoneSuffix } = emailVerification;
  const sendCodeMutation = useSendPhoneCodeMutation(signInToken);

  const heading =
    phoneSuffix === null ? (
      <FormHeading title="What’s your number?">
        We’ll text you a code. Your number stays hidden during rides and calls.
      </FormHeading>
    ) : (
      <FormHeading title="Welcome back">Enter the number on your account. It ends in {phoneSuffix}.</FormHeading>
    );

  return (
    <TextFormScreen
      heading={
        <>
          <SignInProgressBar step="phone" />
          {heading}
        </>
      }
      field={PHONE_FIELD}
      initialValue={initialPhone && formatPhoneFieldValue(initialPhone)}
      submitLabel="Text me a code"
      mutation={sendCodeMutation}
      formatError={formatSignInError}
      onSubmit={(phone) => sendCodeMutation.mutate(phone, { onSuccess: () => router.push(getStepPath('phone-code')) })}
      onBack={() => returnToStep('email')}
    />
  );
}
