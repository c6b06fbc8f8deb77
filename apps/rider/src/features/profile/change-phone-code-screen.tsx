import { CodeFormScreen } from '@campus-ride/client/forms/code-form-screen';
import type { SentCode } from '@campus-ride/client/forms/request-code';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { PENDING_PHONE_CHANGE } from './pending-phone-change';
import { useChangePhoneMutation, useSendPhoneChangeCodeMutation } from './queries';

export function ChangePhoneCodeScreen(): ReactElement {
  const [sentCode] = useStoredValue(PENDING_PHONE_CHANGE);
  return sentCode ? <ChangePhoneCodeForm sentCode={sentCode} /> : <Redirect href="/account/phone" />;
}

function ChangePhoneCodeForm({ sentCode }: { sentCode: SentCode }): ReactElement {
  const resendMutation = useSendPhoneChangeCodeMutation();
  const changePhoneMutation = useChangePhoneMutation(sentCode.recipient);
  const showToast = useToast();

  function handleVerified(): void {
    showToast('Number changed');
    router.dismissTo('/account');
  }

  return (
    <CodeFormScreen
      channel="sms"
      recipient={formatPhoneNumber(sentCode.recipient)}
      resendAt={sentCode.resendAt}
      resendMutation={resendMutation}
      verifyMutation={changePhoneMutation}
      onVerified={handleVerified}
      onBack={() => router.dismissTo('/account/phone')}
    />
  );
}
