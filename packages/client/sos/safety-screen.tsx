import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Banner } from '@campus-ride/ui/components/banner';
import { Button } from '@campus-ride/ui/components/button';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { SectionHeader } from '@campus-ride/ui/components/section-header';
import { Screen } from '@campus-ride/ui/layout/screen';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../profile/use-profile';
import { ConnectionBanner } from '../query/connection-banner';
import { refreshQueries } from '../query/refresh-queries';
import { CallEmergencyButton } from './call-emergency-button';
import { SosExplanation } from './sos-explanation';
import { SosHistory } from './sos-history';
import { TRUSTED_CONTACT_PATH } from './sos-routes';

function openContactForm(): void {
  router.navigate(TRUSTED_CONTACT_PATH);
}

export function SafetyScreen(): ReactElement {
  const { trustedContact } = useProfile();
  const queryClient = useQueryClient();
  const footer = (
    <>
      {!trustedContact && <Button label="Add trusted contact" onPress={openContactForm} />}
      <CallEmergencyButton variant={trustedContact ? 'danger' : 'dangerText'} />
    </>
  );

  return (
    <Screen title="Safety" navigation="back" footer={footer} onRefresh={() => refreshQueries(queryClient, ['sos'])}>
      <ConnectionBanner message={trustedContact ? 'You’re offline. SOS still works by text.' : undefined} />
      {trustedContact ? (
        <View>
          <SectionHeader title="Trusted contact" />
          <ListRow
            icon={UserRound}
            iconTone="primary"
            title={trustedContact.name}
            subtitle={formatPhoneNumber(trustedContact.phone)}
            hasChevron
            onPress={openContactForm}
          />
        </View>
      ) : (
        <Banner tone="warning" icon={ShieldOff} title="SOS is off" message="Add a trusted contact to turn it on." />
      )}
      <View>
        <SectionHeader title="How SOS works" />
        <SosExplanation />
      </View>
      <SosHistory />
    </Screen>
  );
}
