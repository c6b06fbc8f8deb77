import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { FormHeading } from '../forms/form-heading';
import { EMAIL_FIELD } from '../forms/text-fields';
import { TextFormScreen } from '../forms/text-form-screen';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { formatSignInError } from './format-sign-in-error';
import { useSendEmailCodeMutation } from './queries';
import { returnToStep } from './return-to-step';
import { SignInHelpButton } from './sign-in-help-button';
import { getStepPath, SIGN_IN_PROGRESS } from './sign-in-progress';
import { SignInProgressBar } from './sign-in-progress-bar';

export function EmailScreen({ initialEmail }: { initialEmail: string | undefined }): ReactElement {
  const sendCodeMutation = useSendEmailCodeMutation();
  const { localStore } = useAppRuntime();

  // Every way of backing out passes this screen. The next person must not resume with a verified email.
  useFocusEffect(useCallback(() => localStore.delete(SIGN_IN_PROGRESS), [localStore]));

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
      headerAction={<SignInHelpButton />}
      onSubmit={(email) => sendCodeMutation.mutate(email, { onSuccess: () => router.push(getStepPath('email-code')) })}
      onBack={() => returnToStep('welcome')}
    />
  );
}
