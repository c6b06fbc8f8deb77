import { SignInScreen } from '@campus-ride/client/sign-in/sign-in-screen';
import type { WelcomeContent } from '@campus-ride/client/sign-in/welcome-screen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

const WELCOME_CONTENT: WelcomeContent = {
  appName: 'Campus Ride',
  headline: 'Across campus in minutes',
  benefits: [
    { icon: Tag, title: 'Fixed fares', subtitle: 'See the exact price first. It never surges.' },
    { icon: Users, title: 'Share and save', subtitle: 'Ride with students going your way.' },
    { icon: ShieldCheck, title: 'Safe on every ride', subtitle: 'Live tracking and an SOS button.' },
  ],
};

export function RiderSignInScreen(): ReactElement {
  return <SignInScreen welcomeContent={WELCOME_CONTENT} />;
}
