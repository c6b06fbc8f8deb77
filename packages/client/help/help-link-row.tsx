import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

export function HelpLinkRow(): ReactElement {
  return (
    <ListRow
      hasChevron
      hasDivider
      icon={LifeBuoy}
      title="Help"
      subtitle="Contact the operator, see your reports"
      onPress={() => router.navigate('/account/help')}
    />
  );
}
