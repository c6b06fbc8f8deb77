import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { ReactElement } from 'react';
import { CodeFormScreen } from '../forms/code-form-screen';
import type { SentCode } from '../forms/request-code';
import { formatSignInError } from './format-sign-in-error';
import { useSendPhoneCodeMutation, useVerifyPhoneCodeMutation } from './queries';
import { returnToStep } from './return-to-step';
import { SignInHelpButton } from './sign-in-help-button';
import { SignInProgressBar } from './sign-in-progress-bar';

export function PhoneCodeScreen({ signInToken, sentCode }: { signInToken: string; sentCode: SentCode }): ReactElement {
  const resendMutation = useSendPhoneCodeMutation(signInToken);
  const verifyMutation = useVerifyPhoneCodeMutation(signInToken, sentCode.recipient);

  return (
    <CodeFormScreen
      channel="sms"
      progressIndicator={<SignInProgressBar step="phone-code" />}
      recipient={formatPhoneNumber(sentCode.recipient)}
      resendAt={sentCode.resendAt}
      resendMutation={resendMutation}
      verifyMutation={verifyMutation}
      formatError={formatSignInError}
      headerAction={<SignInHelpButton />}
      onBack={() => returnToStep('phone')}
    />
  );
}
