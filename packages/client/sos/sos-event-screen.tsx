import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { DeviceLocationBanner } from '../device/device-location-banner';
import { useIsDeviceLocationOn } from '../device/use-is-device-location-on';
import { CallEmergencyButton } from './call-emergency-button';
import { describeSos, getContactName, needsComposer } from './describe-sos';
import { MarkSafeButton } from './mark-safe-button';
import { OpenComposerButton } from './open-composer-button';
import { SosLayout } from './sos-layout';
import { SosLocationCard } from './sos-location-card';
import { SosRecipients } from './sos-recipients';
import { SosRideCard } from './sos-ride-card';
import type { SosView } from './sos-view';

export function SosEventScreen({ view, now }: { view: SosView; now: Date }): ReactElement {
  const isDeviceLocationOn = useIsDeviceLocationOn();
  const { event, staff } = view;
  const { triggeredAt } = event.report;
  const isOpen = isSosOpen(event.report, now);
  const hasExpired = !isSosOpen({ triggeredAt, isMarkedSafe: false }, now);
  const headline = hasExpired
    ? { title: 'This alert has ended', subtitle: formatDayAndTime(triggeredAt, now) }
    : describeSos(view);

  const endedFooter = (
    <>
      {!hasExpired && needsComposer(view) && <OpenComposerButton event={event} />}
      <Button label="Done" onPress={navigateBack} />
    </>
  );
  return (
    <SosLayout {...headline} isOpen={isOpen} footer={isOpen ? <OpenSosActions view={view} /> : endedFooter}>
      {staff.message && (
        <Banner tone="primary" icon={MessageSquare} title="From campus staff" message={staff.message} />
      )}
      {isOpen && !isDeviceLocationOn && <DeviceLocationBanner tone="warning" message="It helps people find you." />}
      <SosLocationCard event={event} now={now} />
      <SosRecipients view={view} />
      <SosRideCard event={event} />
    </SosLayout>
  );
}

function OpenSosActions({ view }: { view: SosView }): ReactElement {
  const { event } = view;

  return (
    <>
      <CallEmergencyButton />
      <ButtonRow>
        <MarkSafeButton event={event} contactName={getContactName(view)} />
        {needsComposer(view) ? (
          <OpenComposerButton event={event} />
        ) : (
          <Button label={event.report.bookingId ? 'Back to ride' : 'Back'} variant="secondary" onPress={navigateBack} />
        )}
      </ButtonRow>
    </>
  );
}
