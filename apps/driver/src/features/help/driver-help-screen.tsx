import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { SAFETY_ANSWER, type HelpAnswer } from '@campus-ride/client/help/help-answers';
import { HelpScreen } from '@campus-ride/client/help/help-screen';
import type { Features } from '@campus-ride/domain/deployment/schemas';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

function listAnswers({ hasCalls, hasMobileMoney }: Features): HelpAnswer[] {
  return [
    {
      question: 'My rider isn’t at the stop',
      answer: `${hasCalls ? 'Message or call' : 'Message'} them, and wait at the stop. When the timer ends, you can report a no-show.`,
    },
    {
      question: 'A rider didn’t pay',
      answer: 'Tap Didn’t pay after the drop-off, or on the trip in Earnings the same day.',
    },
    {
      question: 'How do I get paid?',
      answer: `You keep the cash you collect. Wallet and pass fares, less any commission, add up in your balance in Earnings. The operator pays it ${hasMobileMoney ? 'to your payout number, or in person' : 'to you directly'}.`,
    },
    {
      question: 'I’m not getting offers',
      answer:
        'Check that you’re on duty on this phone, with location and data on. The Drive tab says if something is wrong.',
    },
    {
      question: 'My car or my details have changed',
      answer: 'Tell the operator before you drive. Riders look for the car and the plate that the app shows them.',
    },
    SAFETY_ANSWER,
  ];
}

export function DriverHelpScreen(): ReactElement {
  const { vehicle } = useDriverState();

  return <HelpScreen answers={listAnswers(useFeatures())} smsText={`Driver of ${vehicle.plate}: `} />;
}
