import { useAccountTab } from '@campus-ride/client/navigation/use-account-tab';
import { TabNavigator } from '@campus-ride/ui/layout/tab-navigator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'rides', label: 'Rides', icon: CalendarClock },
  { name: 'wallet', label: 'Wallet', icon: Wallet },
];

export function TabLayout(): ReactElement {
  const accountTab = useAccountTab('rider');
  return <TabNavigator tabs={[...TABS, accountTab]} />;
}
