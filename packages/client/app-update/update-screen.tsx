import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Text } from '@campus-ride/ui/components/text/text';
import { BrandMark } from '@campus-ride/ui/illustrations/brand-mark';
import { Screen } from '@campus-ride/ui/layout/screen';
import { size } from '@campus-ride/ui/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileContext } from '../profile/use-profile';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { OpenSosBanner } from '../sos/open-sos-banner';

interface UpdateScreenProps {
  sosButton?: ReactElement;
  banners?: ReactNode;
}

export function UpdateScreen({ sosButton, banners }: UpdateScreenProps): ReactElement {
  const { appUpdater } = useAppRuntime().services;
  const updateMutation = useMutation({ mutationFn: () => appUpdater.installUpdate() });
  const profile = use(ProfileContext);
  const canRaiseSos = Boolean(sosButton && profile?.trustedContact);

  const footer = (
    <>
      {updateMutation.isError && (
        <Banner tone="danger" title="We couldn’t get the update" message="Check your connection and try again." />
      )}
      <Button label="Update now" isLoading={updateMutation.isPending} onPress={() => updateMutation.mutate()} />
      <Text variant="caption" color="textSecondary" align="center">
        {canRaiseSos ? 'SOS still works without the update.' : `In an emergency, call ${EMERGENCY_NUMBER}.`}
      </Text>
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.header}>
        <BrandMark />
        {sosButton}
      </View>
      <EmptyState
        illustration="update"
        title="Time to update"
        message="This version of Campus Ride is too old to carry on. Your rides and your money are safe."
      />
      {sosButton && <OpenSosBanner />}
      {banners}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.minTouchTarget,
  },
});
