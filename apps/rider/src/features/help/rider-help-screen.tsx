import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { SAFETY_ANSWER, type HelpAnswer } from '@campus-ride/client/help/help-answers';
import { HelpScreen } from '@campus-ride/client/help/help-screen';
import type { Features } from '@campus-ride/domain/deployment/schemas';
import type { ReactElement } from 'react';

const TOP_UP_ANSWER: HelpAnswer = {
  question: 'My top-up hasn’t arrived',
  answer:
    'Open it in Wallet to see where it is. It’s added as soon as your network confirms it, even late. If you were charged and it’s still missing, contact the operator.',
};

function listAnswers({ hasCalls, hasMobileMoney }: Features): HelpAnswer[] {
  return [
    {
      question: 'I can’t find my driver',
      answer: `Open your ride and ${hasCalls ? 'message or call' : 'message'} them. A pickup note, like “Back gate”, tells them where to look. Check the number plate before you get in.`,
    },
    {
      question: 'I left something in the car',
      answer: 'Open the ride in Rides, tap Report a problem and choose Lost item. The operator’s reply appears here.',
    },
    {
      question: 'I was charged the wrong amount',
      answer:
        'A driver can’t ask for more than the app shows. Open the ride in Rides, tap Report a problem and choose Fare or payment.',
    },
    {
      question: 'Does cancelling cost anything?',
      answer:
        'No. You can cancel until you’re picked up. If you keep cancelling after drivers accept, you may have to wait before you book again.',
    },
    ...(hasMobileMoney ? [TOP_UP_ANSWER] : []),
    SAFETY_ANSWER,
  ];
}

export function RiderHelpScreen(): ReactElement {
  return <HelpScreen answers={listAnswers(useFeatures())} />;
}
