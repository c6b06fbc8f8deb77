import { useProfile } from '@campus-ride/client/profile/use-profile';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Headline } from '@campus-ride/ui/components/text/headline';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

export function OtherDevicePanel(): ReactElement {
  const sosNote = useProfile().trustedContact ? ' SOS still works on this one.' : '';

  return (
    <>
      <IconCircle icon={Smartphone} tone="warning" size="large" />
      <Headline
        variant="title"
        title="You’re on duty on another phone"
        subtitle={`That phone gets your offers and shares your location.${sosNote}`}
      />
    </>
  );
}
