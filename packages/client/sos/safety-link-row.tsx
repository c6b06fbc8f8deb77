import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useProfile } from '../profile/use-profile';
import { SAFETY_PATH } from './sos-routes';

export function SafetyLinkRow(): ReactElement {
  const { trustedContact } = useProfile();

  return (
    <ListRow
      hasChevron
      hasDivider
      icon={ShieldCheck}
      iconTone={trustedContact ? 'primary' : 'warning'}
      title="Safety"
      subtitle={trustedContact ? `SOS texts ${trustedContact.name}` : 'Add a trusted contact for SOS'}
      onPress={() => router.navigate(SAFETY_PATH)}
    />
  );
}
