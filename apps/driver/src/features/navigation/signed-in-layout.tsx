import { CallInterruptionContext } from '@campus-ride/client/calls/call-interruption';
import { CampusProvider } from '@campus-ride/client/campuses/campus-provider';
import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { SignedInNavigator } from '@campus-ride/client/navigation/signed-in-navigator';
import { ProfileProvider } from '@campus-ride/client/profile/profile-provider';
import { UserSocketProvider } from '@campus-ride/client/realtime/user-socket';
import { StartupScreen } from '@campus-ride/client/session/startup-screen';
import type { ReactElement } from 'react';
import { isDutyDevice } from '../../runtime/is-duty-device';
import { NotRegisteredScreen } from '../auth/not-registered-screen';
import { useDriveStep } from '../drive/use-drive-step';
import { useDriverStateQuery } from '../driver-state/queries';
import { DriverStateContext, useDriverState, useOptimisticState } from '../driver-state/use-driver-state';
import { useDriverStateSync } from '../driver-state/use-driver-state-sync';
import { OfferBar } from '../offers/offer-bar';
import { useOfferAlert } from '../offers/use-offer-alert';
import { usePositionReporting } from '../position/use-position-reporting';
import { DriverUpdateScreen } from './driver-update-screen';
import { ScreenWakeLock } from './screen-wake-lock';

export function SignedInLayout(): ReactElement {
  const stateQuery = useDriverStateQuery();
  const state = useOptimisticState(stateQuery.data);

  if (hasErrorCode(stateQuery.error, 'DRIVER_NOT_REGISTERED')) {
    return <NotRegisteredScreen onRetry={() => void stateQuery.refetch()} />;
  }
  if (!state) return <StartupScreen query={stateQuery} />;
  return (
    <DriverStateContext value={state}>
      <UserSocketProvider>
        <ProfileProvider>
          <CampusProvider campusId={state.campusId}>
            <DriverNavigator />
          </CampusProvider>
        </ProfileProvider>
      </UserSocketProvider>
    </DriverStateContext>
  );
}

function DriverNavigator(): ReactElement {
  const isOnDuty = isDutyDevice(useDriverState());
  const step = useDriveStep();
  useDriverStateSync();
  usePositionReporting(isOnDuty);
  const offer = step.kind === 'offer' ? step.offer : null;
  const { needsOfferBar } = useOfferAlert(offer?.id ?? null);

  return (
    <CallInterruptionContext value={offer?.id ?? null}>
      <SignedInNavigator appName="driver" updateScreen={<DriverUpdateScreen />} />
      {offer && needsOfferBar && <OfferBar key={offer.id} offer={offer} />}
      {isOnDuty && <ScreenWakeLock />}
    </CallInterruptionContext>
  );
}
