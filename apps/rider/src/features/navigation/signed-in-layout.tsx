import { UpdateGate } from '@campus-ride/client/app-update/update-gate';
import { CampusProvider } from '@campus-ride/client/campuses/campus-provider';
import { SignedInNavigator } from '@campus-ride/client/navigation/signed-in-navigator';
import { ProfileProvider } from '@campus-ride/client/profile/profile-provider';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { UserSocketProvider } from '@campus-ride/client/realtime/user-socket';
import type { ReactElement, ReactNode } from 'react';
import { CampusPickerScreen } from '../campuses/campus-picker-screen';
import { ActiveRideRestorer } from '../home/active-ride-restorer';
import { RiderUpdateScreen } from './rider-update-screen';

export function SignedInLayout(): ReactElement {
  return (
    <UserSocketProvider>
      <ProfileProvider>
        <SelectedCampusProvider>
          {/* It navigates first, so that a notification that launched the app decides the final screen. */}
          <ActiveRideRestorer />
          <SignedInNavigator appName="rider" updateScreen={<RiderUpdateScreen />} />
        </SelectedCampusProvider>
      </ProfileProvider>
    </UserSocketProvider>
  );
}

function SelectedCampusProvider({ children }: { children: ReactNode }): ReactElement {
  const { campusId } = useProfile();

  if (campusId === null) {
    return (
      <UpdateGate>
        <CampusPickerScreen />
      </UpdateGate>
    );
  }
  return <CampusProvider campusId={campusId}>{children}</CampusProvider>;
}
