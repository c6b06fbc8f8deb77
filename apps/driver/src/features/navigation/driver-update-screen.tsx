import { UpdateScreen } from '@campus-ride/client/app-update/update-screen';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { DriverSosButton } from '@campus-ride/client/sos/driver-sos-button';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Banner } from '@campus-ride/ui/components/states/banner';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { QUEUED_ACTIONS } from '../../runtime/queued-actions';
import { useDriverState } from '../driver-state/use-driver-state';

export function DriverUpdateScreen(): ReactElement {
  const state = useDriverState();
  const { positionReporter } = useDriverRuntime();
  return (
    <UpdateScreen
      sosButton={<DriverSosButton state={state} findLatestPosition={() => positionReporter.findLatestPosition()} />}
      banners={<QueuedActionsBanner />}
    />
  );
}

function QueuedActionsBanner(): ReactElement | null {
  const [{ actions }] = useStoredValue(QUEUED_ACTIONS);

  if (actions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudUpload}
      title={`${formatCount(actions.length, 'trip step')} saved`}
      message="Everything saved on this phone is sent once you update."
    />
  );
}
