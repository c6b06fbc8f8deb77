import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { CallEmergencyButton } from './call-emergency-button';
import { SosExplanation } from './sos-explanation';
import { TRUSTED_CONTACT_PATH } from './sos-routes';

export function NoContactScreen(): ReactElement {
  const footer = (
    <>
      <CallEmergencyButton />
      <Button label="Add trusted contact" variant="secondary" onPress={() => router.replace(TRUSTED_CONTACT_PATH)} />
    </>
  );

  return (
    <Screen title="SOS" navigation="close" footer={footer}>
      <IconCircle icon={ShieldOff} tone="warning" size="large" />
      <Headline
        variant="title"
        title="SOS needs a trusted contact"
        subtitle={`No one has been alerted. If you’re in danger now, call ${EMERGENCY_NUMBER}.`}
      />
      <SosExplanation />
    </Screen>
  );
}
