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
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Screen } from '@campus-ride/ui/layout/screen';
import { ScrollColumn, TwoColumnScreen } from '@campus-ride/ui/layout/two-column-screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileSummary } from './profile-summary';
import { ShortcutTiles } from './shortcut-tiles';

export function AccountScreen(): ReactElement {
  const { isWide } = useLayout();

  if (isWide) return <WideAccountScreen />;
  return (
    <Screen title="Account">
      <ConnectionBanner />
      <ProfileSummary />
      <ShortcutTiles />
      <SettingsList />
      <AccountActions />
    </Screen>
  );
}

function WideAccountScreen(): ReactElement {
  return (
    <TwoColumnScreen
      title="Account"
      left={
        <ScrollColumn>
          <ConnectionBanner />
          <Card style={styles.profileCard}>
            <ProfileSummary />
            <ShortcutTiles />
          </Card>
          <AccountActions />
        </ScrollColumn>
      }
      right={
        <ScrollColumn>
          <SettingsList />
        </ScrollColumn>
      }
    />
  );
}

function SettingsList(): ReactElement {
  const { phone } = useProfile();
  const campus = useCampus();

  return (
    <View>
      <SectionHeader title="Settings" />
      <SafetyLinkRow />
      <NotificationsLinkRow appName="rider" />
      <LinkRow href="/account/campus" icon={GraduationCap} title="Campus" subtitle={campus.name} />
      <LinkRow href="/account/phone" icon={Smartphone} title="Phone" subtitle={formatPhoneNumber(phone)} />
      <HelpLinkRow />
      <DownloadDataRow hasDivider />
      <SaveDataRow />
    </View>
  );
}

function AccountActions(): ReactElement {
  return (
    <>
      <SignOutButton variant="secondary" />
      <Button label="Delete account" variant="dangerText" onPress={() => router.navigate('/account/delete')} />
      <LegalLinks />
    </>
  );
}

function LinkRow({ href, ...rowProps }: ComponentProps<typeof ListRow> & { href: string }): ReactElement {
  return <ListRow hasChevron hasDivider onPress={() => router.navigate(href)} {...rowProps} />;
}

const styles = StyleSheet.create({
  profileCard: { gap: spacing.lg, padding: spacing.xl },
});
