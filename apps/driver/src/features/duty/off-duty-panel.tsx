import { usePermission } from '@campus-ride/client/device/use-permission';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { MISSED_OFFERS_MESSAGE } from '@campus-ride/domain/dispatch/driver-state';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { FieldError } from '@campus-ride/ui/components/inputs/field-error';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Headline } from '@campus-ride/ui/components/text/headline';
import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDriverState } from '../driver-state/use-driver-state';
import { useLocationAccess } from '../position/use-location-access';
import { VehicleRow } from '../profile/vehicle-row';
import { useStartDutyMutation } from './queries';

const LOCATION_DENIED_TEXT = Platform.select({
  web: { instruction: 'Allow location for this site in your browser.', buttonLabel: 'Try again' },
  default: { instruction: 'Allow location in your phone’s settings.', buttonLabel: 'Open Settings' },
});

export function OffDutyPanel(): ReactElement {
  const isLocationDenied = usePermission('location').status === 'denied';
  const { isOffDutyForMissedOffers } = useDriverState();

  if (isLocationDenied) {
    return (
      <>
        <IconCircle icon={LocateOff} tone="warning" size="large" />
        <Headline
          variant="title"
          title="Turn on location to drive"
          subtitle={`${LOCATION_DENIED_TEXT.instruction} It brings you nearby rides, and is shared only while you’re on duty.`}
        />
      </>
    );
  }
  if (isOffDutyForMissedOffers) {
    return (
      <>
        <IconCircle icon={BellOff} tone="warning" size="large" />
        <Headline variant="title" title="We’ve set you off duty" subtitle={MISSED_OFFERS_MESSAGE} />
      </>
    );
  }
  return (
    <>
      <Headline variant="title" title="You’re off duty" subtitle="Go on duty to get ride offers." />
      <Divider />
      <VehicleRow />
    </>
  );
}

export function StartDutyButton({ label }: { label: string }): ReactElement {
  const dutyMutation = useStartDutyMutation();
  const { status, requestAccess, disclosureDialog } = useLocationAccess(() => dutyMutation.mutate());

  return (
    <>
      {dutyMutation.error && <FieldError message={getErrorMessage(dutyMutation.error)} />}
      <Button
        size="driver"
        label={status === 'denied' ? LOCATION_DENIED_TEXT.buttonLabel : label}
        isLoading={dutyMutation.isPending}
        onPress={requestAccess}
      />
      {disclosureDialog}
    </>
  );
}
