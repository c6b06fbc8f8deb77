import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import type { EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { sendEmailCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import {
  sendStaffPhoneCodeEndpoint,
  verifyStaffEmailCodeEndpoint,
  verifyStaffPhoneCodeEndpoint,
} from '@campus-ride/domain/console/session';
import type { CodeSubmission } from '@campus-ride/domain/credentials/schemas';
import type { ReactElement } from 'react';
import { requestApi } from '../../api/request-api';
import { saveSessionToken } from '../../api/session-token';
import { CodeForm } from './code-form';

export type VerifiedEmail = EndpointResponse<typeof verifyStaffEmailCodeEndpoint>;

interface EmailCodeStepProps {
  email: string;
  /** Called once the phone code has been sent. */
  onVerified: (verifiedEmail: VerifiedEmail) => void;
  onRestart: () => void;
}

export function EmailCodeStep({ email, onVerified, onRestart }: EmailCodeStepProps): ReactElement {
  async function verifyCode(submission: CodeSubmission): Promise<void> {
    const verifiedEmail = await requestApi(verifyStaffEmailCodeEndpoint, { body: { email, ...submission } });
    try {
      await requestApi(sendStaffPhoneCodeEndpoint, { body: { signInToken: verifiedEmail.signInToken } });
    } catch (error) {
      // After CODE_RESEND_TOO_SOON, the code that was just sent still works.
      if (!hasErrorCode(error, 'CODE_RESEND_TOO_SOON')) throw error;
    }
    onVerified(verifiedEmail);
  }

  return (
    <CodeForm
      title="Check your email"
      description={`We sent a code to ${email}.`}
      label="Email code"
      verifyCode={verifyCode}
      resendCode={() => requestApi(sendEmailCodeEndpoint, { body: { email } })}
      onRestart={onRestart}
    />
  );
}

export function PhoneCodeStep({
  signInToken,
  phoneSuffix,
  onRestart,
}: VerifiedEmail & { onRestart: () => void }): ReactElement {
  async function verifyCode(submission: CodeSubmission): Promise<void> {
    const { sessionToken } = await requestApi(verifyStaffPhoneCodeEndpoint, { body: { signInToken, ...submission } });
    saveSessionToken(sessionToken);
  }

  return (
    <CodeForm
      title="Check your phone"
      description={`We texted a code to your number ending in ${phoneSuffix}.`}
      label="Phone code"
      verifyCode={verifyCode}
      resendCode={() => requestApi(sendStaffPhoneCodeEndpoint, { body: { signInToken } })}
      onRestart={onRestart}
    />
  );
}
