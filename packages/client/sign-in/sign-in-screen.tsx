import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoredValue } from '../runtime/use-stored-value';
import { EmailCodeScreen } from './email-code-screen';
import { EmailScreen } from './email-screen';
import { PhoneCodeScreen } from './phone-code-screen';
import { PhoneScreen } from './phone-screen';
import { SignInHelpScreen } from './sign-in-help-screen';
import { getCurrentStep, getStepPath, SIGN_IN_PROGRESS } from './sign-in-progress';
import { WelcomeScreen, type WelcomeContent } from './welcome-screen';

/** The screen of the route `sign-in/[step]`. A step whose predecessor is incomplete redirects to the current step. */
export function SignInScreen({ welcomeContent }: { welcomeContent: WelcomeContent }): ReactElement {
  const { step } = useLocalSearchParams<{ step: string }>();
  const [progress] = useStoredValue(SIGN_IN_PROGRESS);
  const { emailCode, emailVerification, phoneCode } = progress;

  if (step === 'welcome') return <WelcomeScreen {...welcomeContent} />;
  if (step === 'help') return <SignInHelpScreen email={emailCode?.recipient} />;
  if (step === 'email') return <EmailScreen initialEmail={emailCode?.recipient} />;
  if (step === 'email-code' && emailCode) return <EmailCodeScreen sentCode={emailCode} />;
  if (step === 'phone' && emailCode && emailVerification) {
    return (
      <PhoneScreen
        email={emailCode.recipient}
        emailVerification={emailVerification}
        initialPhone={phoneCode?.recipient}
      />
    );
  }
  if (step === 'phone-code' && emailVerification && phoneCode) {
    return <PhoneCodeScreen signInToken={emailVerification.signInToken} sentCode={phoneCode} />;
  }
  return <Redirect href={getStepPath(getCurrentStep(progress))} />;
}
