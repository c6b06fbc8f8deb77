import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeFormScreen } from './code-form-screen';
import type { SentCode } from './request-code';
import type { CodeFormOptions } from './use-code-form';

interface VerifyNumberScreenProps extends Pick<CodeFormOptions, 'resendMutation' | 'verifyMutation'> {
  sentCode: SentCode;
  /** The screen that asks for the number. */
  numberPath: string;
  /** The screen that started the change. */
  successPath: string;
  successMessage: string;
}

/** Asks a signed-in user for the SMS code that saves a number. */
export function VerifyNumberScreen(props: VerifyNumberScreenProps): ReactElement {
  const { sentCode, resendMutation, verifyMutation, numberPath, successPath, successMessage } = props;
  const showToast = useToast();

  function handleVerified(): void {
    showToast(successMessage);
    router.dismissTo(successPath);
  }

  return (
    <CodeFormScreen
      channel="sms"
      recipient={formatPhoneNumber(sentCode.recipient)}
      resendAt={sentCode.resendAt}
      resendMutation={resendMutation}
      verifyMutation={verifyMutation}
      onVerified={handleVerified}
      onBack={() => router.dismissTo(numberPath)}
    />
  );
}
