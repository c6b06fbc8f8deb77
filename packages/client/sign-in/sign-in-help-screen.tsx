import { Headline } from '@campus-ride/ui/components/text/headline';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement } from 'react';
import { AnswerList } from '../help/answer-list';
import { SIGN_IN_ANSWERS } from '../help/help-answers';
import { OperatorContact } from '../operator/operator-contact';

export function SignInHelpScreen({ email }: { email: string | undefined }): ReactElement {
  return (
    <Screen navigation="back">
      <Headline
        variant="title"
        title="Can’t sign in?"
        subtitle="The operator can help. Never tell anyone your codes."
      />
      <OperatorContact smsText={email && `I can’t sign in to Campus Ride as ${email}. `} />
      <AnswerList answers={SIGN_IN_ANSWERS} />
    </Screen>
  );
}
