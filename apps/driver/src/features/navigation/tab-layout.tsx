import { TabNavigator } from '@campus-ride/ui/layout/tab-navigator';
import { usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDriveStep } from '../drive/use-drive-step';

const TABS = [
  { name: 'index', label: 'Drive', icon: Navigation },
  { name: 'earnings', label: 'Earnings', icon: ChartColumn },
  { name: 'account', label: 'Account', icon: CircleUserRound },
];

export function TabLayout(): ReactElement {
  const step = useDriveStep();
  const isDriveTab = usePathname() === '/';

  const isBusy = step.kind !== 'idle' && step.kind !== 'offDuty';
  return <TabNavigator tabs={TABS} isBarHidden={isDriveTab && isBusy} />;
}
