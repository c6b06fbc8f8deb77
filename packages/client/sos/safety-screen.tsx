import { Button } from '@campus-ride/ui/components/buttons/button';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../connection/connection-banner';
import { useProfile } from '../profile/use-profile';
import { refreshQueries } from '../query/refresh-queries';
import { CallEmergencyButton } from './call-emergency-button';
import { SosExplanation } from './sos-explanation';
import { SosHistory } from './sos-history';
import { TRUSTED_CONTACT_PATH } from './sos-routes';
import { SosDisabledCard, SosEnabledCard } from './sos-status-card';
import { useOfflineSosNote } from './use-offline-sos-note';

function openContactForm(): void {
  router.navigate(TRUSTED_CONTACT_PATH);
}

export function SafetyScreen(): ReactElement {
  const { trustedContact } = useProfile();
  const offlineSosNote = useOfflineSosNote();
  const queryClient = useQueryClient();
  const footer = (
    <>
      {!trustedContact && <Button label="Add trusted contact" onPress={openContactForm} />}
      <CallEmergencyButton variant={trustedContact ? 'danger' : 'dangerText'} />
    </>
  );

  return (
    <Screen title="Safety" navigation="back" footer={footer} onRefresh={() => refreshQueries(queryClient, ['sos'])}>
      <ConnectionBanner detail={offlineSosNote} />
      {trustedContact ? <SosEnabledCard contact={trustedContact} onEdit={openContactForm} /> : <SosDisabledCard />}
      <View style={styles.explanation}>
        <SectionHeader title="How SOS works" />
        <SosExplanation />
      </View>
      <SosHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: spacing.sm },
});
