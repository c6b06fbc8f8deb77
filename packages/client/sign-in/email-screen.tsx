import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormHeading } from '../forms/form-heading';
import { EMAIL_FIELD } from '../forms/text-fields';
import { TextFormScreen } from '../forms/text-form-screen';
import { formatSignInError } from './format-sign-in-error';
import { useSendEmailCodeMutation } from './queries';
import { returnToStep } from './return-to-step';
import { getStepPath } from './sign-in-progress';
import { SignInProgressBar } from './sign-in-progress-bar';

export function EmailScreen({ initialEmail }: { initialEmail: string | undefined }): ReactElement {
  const sendCodeMutation = useSendEmailCodeMutation();

  return (
    <TextFormScreen
      heading={
        <>
          <SignInProgressBar step="email" />
          <FormHeading title="What’s your email?">We’ll send you a code. There’s no password to remember.</FormHeading>
        </>
      }
      field={EMAIL_FIELD}
      initialValue={initialEmail}
      submitLabel="Email me a code"
      mutation={sendCodeMutation}
      formatError={formatSignInError}
      onSubmit={(email) => sendCodeMutation.mutate(email, { onSuccess: () => router.push(getStepPath('email-code')) })}
      onBack={() => returnToStep('welcome')}
    />
  );
}
