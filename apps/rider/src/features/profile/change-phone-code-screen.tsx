import type { SentCode } from '@campus-ride/client/forms/request-code';
import { VerifyNumberScreen } from '@campus-ride/client/forms/verify-number-screen';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PENDING_PHONE_CHANGE } from './pending-phone-change';
import { useChangePhoneMutation, useSendPhoneChangeCodeMutation } from './queries';

const NUMBER_PATH = '/account/phone';

export function ChangePhoneCodeScreen(): ReactElement {
  const [sentCode] = useStoredValue(PENDING_PHONE_CHANGE);
  return sentCode ? <ChangePhoneCodeForm sentCode={sentCode} /> : <Redirect href={NUMBER_PATH} />;
}

function ChangePhoneCodeForm({ sentCode }: { sentCode: SentCode }): ReactElement {
  const resendMutation = useSendPhoneChangeCodeMutation();
  const changePhoneMutation = useChangePhoneMutation(sentCode.recipient);

  return (
    <VerifyNumberScreen
      sentCode={sentCode}
      resendMutation={resendMutation}
      verifyMutation={changePhoneMutation}
      numberPath={NUMBER_PATH}
      successPath="/account"
      successMessage="Number changed"
    />
  );
}
