import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';

export interface HelpAnswer {
  question: string;
  answer: string;
}

export const SAFETY_ANSWER: HelpAnswer = {
  question: 'I feel unsafe',
  answer: `SOS needs a trusted contact. Add one in Account, under Safety. Then hold SOS during a ride to alert them and campus staff. If you’re in danger, call ${EMERGENCY_NUMBER}.`,
};

export const SIGN_IN_ANSWERS: HelpAnswer[] = [
  {
    question: 'I lost my SIM or changed my number',
    answer:
      'Give the operator your email and your new number. Once they’ve checked it’s you, they move your account to it. You keep your rides and your balance.',
  },
  {
    question: 'My number belongs to another account',
    answer:
      'A number can be on only one account. If you signed up with another email, sign in with that one. If you didn’t, contact the operator.',
  },
  {
    question: 'My account is suspended',
    answer: 'Only the operator can say why, or lift it. Your balance is kept meanwhile.',
  },
  {
    question: 'My code hasn’t arrived',
    answer: 'Check the email or number you typed, and look in your spam folder. Then go back and ask for a new code.',
  },
  {
    question: 'I can’t open my email',
    answer: 'The operator can put a new email on your account, once they’ve checked it’s you.',
  },
];
