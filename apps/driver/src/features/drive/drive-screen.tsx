import { AnnouncementBanners } from '@campus-ride/client/announcements/announcement-banners';
import { MissedCallBanners } from '@campus-ride/client/calls/missed-call-banners';
import { DriverSosButton } from '@campus-ride/client/sos/driver-sos-button';
import { OpenSosBanner } from '@campus-ride/client/sos/open-sos-banner';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { ModalOverlayContext } from '@campus-ride/ui/layout/modal-host';
import type { ReactElement } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { isDutyDevice } from '../../runtime/is-duty-device';
import { CashActions, CashPanel } from '../cash/cash-panel';
import { PostponedCashBanners } from '../cash/postponed-cash-banners';
import { WithdrawnCashBanners } from '../cash/withdrawn-cash-banners';
import { SyncBanners } from '../driver-state/sync-banners';
import { useDriverState } from '../driver-state/use-driver-state';
import { BatteryGuide } from '../duty/battery-guide';
import { DocumentBanners } from '../duty/document-banners';
import { EndDutyButton, IdlePanel } from '../duty/idle-panel';
import { OffDutyPanel, StartDutyButton } from '../duty/off-duty-panel';
import { OtherDevicePanel } from '../duty/other-device-panel';
import { TodayEarningsChip } from '../earnings/today-earnings-chip';
import { UnreadMessageBanners } from '../messages/unread-message-banners';
import { AcceptOfferButton, DeclineOfferChip } from '../offers/offer-actions';
import { OfferBar } from '../offers/offer-bar';
import { OfferPanel } from '../offers/offer-panel';
import { LocationBanner } from '../position/location-banner';
import { ProblemMenuButton } from '../waypoints/problem-menu-button';
import { RemovalBanner } from '../waypoints/removal-banner';
import { SeatCountChip } from '../waypoints/seat-count-chip';
import { WaypointActions } from '../waypoints/waypoint-actions';
import { WaypointDialogProvider } from '../waypoints/waypoint-dialog-provider';
import { WaypointPanel } from '../waypoints/waypoint-panel';
import { DriveMap } from './drive-map';
import { getStepKey, useDriveStep, type DriveStep } from './use-drive-step';
import { useStepDialog } from './use-step-dialog';

function renderStep(step: DriveStep, openDialog: () => void): Record<'topLeft' | 'panel' | 'footer', ReactElement> {
  switch (step.kind) {
    case 'offer':
      return {
        topLeft: <DeclineOfferChip offer={step.offer} />,
        panel: <OfferPanel offer={step.offer} />,
        footer: <AcceptOfferButton offer={step.offer} />,
      };
    case 'cash':
      return {
        topLeft: <SeatCountChip />,
        panel: <CashPanel collection={step.collection} />,
        footer: <CashActions collection={step.collection} onUnpaidPress={openDialog} />,
      };
    case 'waypoint':
      return {
        topLeft: (
          <>
            <SeatCountChip />
            <ProblemMenuButton waypoint={step.waypoint} />
          </>
        ),
        panel: <WaypointPanel waypoint={step.waypoint} />,
        footer: <WaypointActions waypoint={step.waypoint} />,
      };
    case 'idle':
      return { topLeft: <TodayEarningsChip />, panel: <IdlePanel />, footer: <EndDutyButton onPress={openDialog} /> };
    case 'offDuty':
      return {
        topLeft: <TodayEarningsChip />,
        panel: <OffDutyPanel />,
        footer: <StartDutyButton label="Go on duty" />,
      };
    case 'otherDevice':
      return {
        topLeft: <TodayEarningsChip />,
        panel: <OtherDevicePanel />,
        footer: <StartDutyButton label="Use this phone" />,
      };
  }
}

/** One layout serves every step, so the map stays mounted between them. */
export function DriveScreen(): ReactElement {
  const state = useDriverState();
  const { positionReporter } = useDriverRuntime();
  const step = useDriveStep();
  const { dialog, openDialog } = useStepDialog(step);
  const { topLeft, panel, footer } = renderStep(step, openDialog);
  // As a key, it gives each step a new guard and discards the previous step's pending request.
  const stepKey = getStepKey(step);
  const offer = step.kind === 'offer' ? step.offer : null;

  return (
    <ModalOverlayContext value={offer && <OfferBar key={stepKey} offer={offer} />}>
      <WaypointDialogProvider>
        <MapSheetLayout
          renderMap={(padding) => <DriveMap padding={padding} offer={offer} />}
          topLeft={<TapGuard key={stepKey}>{topLeft}</TapGuard>}
          topRight={<DriverSosButton state={state} findLatestPosition={() => positionReporter.findLatestPosition()} />}
          footer={<TapGuard key={stepKey}>{footer}</TapGuard>}
          expansionKey={offer?.id ?? step.kind}
        >
          <OpenSosBanner />
          <SyncBanners />
          {isDutyDevice(state) && <LocationBanner />}
          <RemovalBanner />
          {!offer && <MissedCallBanners peerRole="rider" />}
          {!offer && <UnreadMessageBanners />}
          <WithdrawnCashBanners isHidden={offer !== null} />
          <TapGuard key={stepKey}>
            {panel}
            {!offer && <PostponedCashBanners />}
          </TapGuard>
          {(step.kind === 'idle' || step.kind === 'offDuty') && (
            <>
              <DocumentBanners />
              <AnnouncementBanners appName="driver" />
            </>
          )}
          <BatteryGuide isHidden={step.kind !== 'idle'} />
        </MapSheetLayout>
      </WaypointDialogProvider>
      {dialog}
    </ModalOverlayContext>
  );
}
