import { useAccountTab } from '@campus-ride/client/navigation/use-account-tab';
import { TabNavigator } from '@campus-ride/ui/layout/tab-navigator';
import { usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDriveStep } from '../drive/use-drive-step';

const TABS = [
  { name: 'index', label: 'Drive', icon: Navigation },
  { name: 'earnings', label: 'Earnings', icon: ChartColumn },
];

export function TabLayout(): ReactElement {
  const step = useDriveStep();
  const accountTab = useAccountTab('driver');
  const isDriveTab = usePathname() === '/';

  const isBusy = step.kind !== 'idle' && step.kind !== 'offDuty';
  return <TabNavigator tabs={[...TABS, accountTab]} isBarHidden={isDriveTab && isBusy} />;
}
