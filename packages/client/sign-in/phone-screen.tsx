import type { EmailVerification } from '@campus-ride/domain/credentials/schemas';
import { Text } from '@campus-ride/ui/components/text/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormHeading } from '../forms/form-heading';
import { formatPhoneFieldValue, PHONE_FIELD } from '../forms/text-fields';
import { TextFormScreen } from '../forms/text-form-screen';
import { formatSignInError } from './format-sign-in-error';
import { useSendPhoneCodeMutation } from './queries';
import { returnToStep } from './return-to-step';
import { SignInHelpButton } from './sign-in-help-button';
import { getStepPath } from './sign-in-progress';
import { SignInProgressBar } from './sign-in-progress-bar';

interface PhoneScreenProps {
  email: string;
  emailVerification: EmailVerification;
  initialPhone: string | undefined;
}

export function PhoneScreen({ email, emailVerification, initialPhone }: PhoneScreenProps): ReactElement {
  const { signInToken, phoneSuffix } = emailVerification;
  const sendCodeMutation = useSendPhoneCodeMutation(signInToken);

  const heading =
    phoneSuffix === null ? (
      <FormHeading title="What’s your number?">
        We’ll text you a code to add it to <Text variant="label">{email}</Text>. Your number stays hidden during rides
        and calls.
      </FormHeading>
    ) : (
      <FormHeading title="Welcome back">
        Enter the number for <Text variant="label">{email}</Text>. It ends in {phoneSuffix}.
      </FormHeading>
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
      headerAction={<SignInHelpButton />}
      secondaryAction={phoneSuffix !== null && <SignInHelpButton label="I’ve lost that number" />}
      onSubmit={(phone) => sendCodeMutation.mutate(phone, { onSuccess: () => router.push(getStepPath('phone-code')) })}
      onBack={() => returnToStep('email')}
    />
  );
}
