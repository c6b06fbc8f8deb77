import { SignInScreen } from '@campus-ride/client/sign-in/sign-in-screen';
import type { WelcomeContent } from '@campus-ride/client/sign-in/welcome-screen';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

const WELCOME_CONTENT: WelcomeContent = {
  appName: 'Campus Ride Driver',
  headline: 'Fill your seats on campus',
  benefits: [
    { icon: Route, title: 'Less empty driving', subtitle: 'Pick up riders along your way.' },
    { icon: ChartColumn, title: 'Know what you earn', subtitle: 'See the fare before you accept.' },
    { icon: ShieldCheck, title: 'Safe on every trip', subtitle: 'Pickup codes and an SOS button.' },
  ],
};

export function DriverSignInScreen(): ReactElement {
  return <SignInScreen welcomeContent={WELCOME_CONTENT} />;
}
