import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { HelpLinkRow } from '@campus-ride/client/help/help-link-row';
import { NotificationsLinkRow } from '@campus-ride/client/notifications/notifications-link-row';
import { DownloadDataRow } from '@campus-ride/client/privacy/download-data-row';
import { LegalLinks } from '@campus-ride/client/privacy/legal-links';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { SignOutButton } from '@campus-ride/client/session/sign-out-button';
import { SaveDataRow } from '@campus-ride/client/settings/save-data-row';
import { SafetyLinkRow } from '@campus-ride/client/sos/safety-link-row';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isDutyDevice } from '../../runtime/is-duty-device';
import { useDriverState } from '../driver-state/use-driver-state';
import { DriverCard } from './driver-card';

export function AccountScreen(): ReactElement {
  const { email, phone } = useProfile();
  const driverState = useDriverState();
  const campus = useCampus();

  return (
    <Screen title="Account">
      <ConnectionBanner />
      <DriverCard />
      <Card>
        <DetailRow variant="muted" label="Campus" value={campus.name} />
        <DetailRow variant="muted" label="Phone" value={formatPhoneNumber(phone)} />
        <DetailRow variant="muted" label="Email" value={email} />
      </Card>
      <View>
        <SafetyLinkRow />
        <NotificationsLinkRow appName="driver" />
        <HelpLinkRow />
        <DownloadDataRow hasDivider />
        <SaveDataRow />
      </View>
      {isDutyDevice(driverState) ? (
        <Button variant="secondary" label="Go off duty to sign out" onPress={() => router.navigate('/')} />
      ) : (
        <SignOutButton variant="secondary" />
      )}
      <Button label="Delete account" variant="dangerText" onPress={() => router.navigate('/account/delete')} />
      <LegalLinks />
    </Screen>
  );
}
