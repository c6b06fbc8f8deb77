import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeFormScreen } from '../forms/code-form-screen';
import type { SentCode } from '../forms/request-code';
import { formatSignInError } from './format-sign-in-error';
import { useSendEmailCodeMutation, useVerifyEmailCodeMutation } from './queries';
import { returnToStep } from './return-to-step';
import { SignInHelpButton } from './sign-in-help-button';
import { getStepPath } from './sign-in-progress';
import { SignInProgressBar } from './sign-in-progress-bar';

export function EmailCodeScreen({ sentCode }: { sentCode: SentCode }): ReactElement {
  const resendMutation = useSendEmailCodeMutation();
  const verifyMutation = useVerifyEmailCodeMutation(sentCode.recipient);

  return (
    <CodeFormScreen
      channel="email"
      progressIndicator={<SignInProgressBar step="email-code" />}
      recipient={sentCode.recipient}
      resendAt={sentCode.resendAt}
      resendMutation={resendMutation}
      verifyMutation={verifyMutation}
      formatError={formatSignInError}
      headerAction={<SignInHelpButton />}
      // The code is single use, so this screen leaves the history.
      onVerified={() => router.replace(getStepPath('phone'))}
      onBack={() => returnToStep('email')}
    />
  );
}
