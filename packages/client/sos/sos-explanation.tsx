import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SosExplanation(): ReactElement {
  return (
    <View>
      <ListRow icon={Pointer} title="Hold SOS for one second" subtitle="It’s on the map during every ride" hasDivider />
      <ListRow
        icon={MapPin}
        title="Your contact gets a text"
        subtitle="So do campus staff, with your location and the car’s details"
        hasDivider
      />
      <ListRow icon={WifiOff} title="It works without data" subtitle="Messages opens with the text ready" />
    </View>
  );
}
