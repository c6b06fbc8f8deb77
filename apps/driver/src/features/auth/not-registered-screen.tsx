import { DeleteAccountScreen } from '@campus-ride/client/account-deletion/delete-account-screen';
import { OperatorContact } from '@campus-ride/client/operator/operator-contact';
import { DownloadDataRow } from '@campus-ride/client/privacy/download-data-row';
import { useProfileQuery } from '@campus-ride/client/profile/queries';
import { SignOutButton } from '@campus-ride/client/session/sign-out-button';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Screen } from '@campus-ride/ui/layout/screen';
import { useState, type ReactElement } from 'react';

export function NotRegisteredScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const profile = useProfileQuery().data;
  const [isDeleting, setIsDeleting] = useState(false);
  const footer = (
    <>
      <Button label="Check again" onPress={onRetry} />
      <SignOutButton />
    </>
  );

  if (isDeleting) return <DeleteAccountScreen onBack={() => setIsDeleting(false)} />;
  return (
    <Screen title="Campus Ride Driver" footer={footer}>
      <EmptyState
        illustration="noDriver"
        title="You’re not registered to drive"
        message="Ask your campus operator to register you and your car with this account."
      />
      {profile && (
        <Card variant="filled">
          <DetailRow variant="muted" label="Email" value={profile.email} />
          <DetailRow variant="muted" label="Phone" value={formatPhoneNumber(profile.phone)} />
        </Card>
      )}
      <OperatorContact smsText={profile && `About driving for Campus Ride as ${profile.email}: `} />
      <DownloadDataRow />
      <Button label="Delete account" variant="dangerText" onPress={() => setIsDeleting(true)} />
    </Screen>
  );
}
