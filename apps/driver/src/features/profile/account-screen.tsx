import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { NotificationsLinkRow } from '@campus-ride/client/notifications/notifications-link-row';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import { SignOutButton } from '@campus-ride/client/session/sign-out-button';
import { SaveDataRow } from '@campus-ride/client/settings/save-data-row';
import { SafetyLinkRow } from '@campus-ride/client/sos/safety-link-row';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Avatar } from '@campus-ride/ui/components/avatar';
import { Button } from '@campus-ride/ui/components/button';
import { Card } from '@campus-ride/ui/components/card';
import { DetailRow } from '@campus-ride/ui/components/detail-row';
import { Text } from '@campus-ride/ui/components/text';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDriverState } from '../driver-state/use-driver-state';
import { OperatorRow } from './operator-row';
import { VehicleRow } from './vehicle-row';

export function AccountScreen(): ReactElement {
  const { name, email, phone } = useProfile();
  const { averageRating, isOnDuty } = useDriverState();
  const campus = useCampus();

  return (
    <Screen title="Account">
      <ConnectionBanner />
      <View style={styles.summary}>
        <Avatar name={name} tone="primary" size="large" />
        <View style={styles.summaryText}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {averageRating === null ? 'No ratings yet' : `Rated ${averageRating.toFixed(1)} out of 5`}
          </Text>
        </View>
      </View>
      <VehicleRow />
      <Card>
        <DetailRow variant="muted" label="Campus" value={campus.name} />
        <DetailRow variant="muted" label="Phone" value={formatPhoneNumber(phone)} />
        <DetailRow variant="muted" label="Email" value={email} />
      </Card>
      <View>
        <SafetyLinkRow />
        <NotificationsLinkRow appName="driver" />
        <OperatorRow />
        <SaveDataRow />
      </View>
      {isOnDuty ? (
        <Button variant="secondary" label="Go off duty to sign out" onPress={() => router.navigate('/')} />
      ) : (
        <SignOutButton variant="secondary" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
});
