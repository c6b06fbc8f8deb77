import { TabNavigator } from '@campus-ride/ui/layout/tab-navigator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'rides', label: 'Rides', icon: CalendarClock },
  { name: 'wallet', label: 'Wallet', icon: Wallet },
  { name: 'account', label: 'Account', icon: CircleUserRound },
];

export default function TabLayout(): ReactElement {
  return <TabNavigator tabs={TABS} />;
}
