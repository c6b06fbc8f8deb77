import { DriverSosButton } from '@campus-ride/client/sos/driver-sos-button';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import type { ReactElement } from 'react';
import { CashActions, CashPanel } from '../cash/cash-panel';
import { PostponedCashBanners } from '../cash/postponed-cash-banners';
import { WithdrawnCashBanners } from '../cash/withdrawn-cash-banners';
import { SyncBanners } from '../driver-state/sync-banners';
import { useDriverState } from '../driver-state/use-driver-state';
import { EndDutyButton, IdlePanel } from '../duty/idle-panel';
import { OffDutyPanel, StartDutyButton } from '../duty/off-duty-panel';
import { TodayEarningsChip } from '../earnings/today-earnings-chip';
import { AcceptOfferButton, DeclineOfferChip } from '../offers/offer-actions';
import { OfferPanel } from '../offers/offer-panel';
import { LocationBanner } from '../position/location-banner';
import { CancellationBanner } from '../waypoints/cancellation-banner';
import { ProblemMenuButton } from '../waypoints/problem-menu-button';
import { SeatCountChip } from '../waypoints/seat-count-chip';
import { WaypointActions } from '../waypoints/waypoint-actions';
import { getWaypointKey } from '../waypoints/waypoint-labels';
import { WaypointPanel } from '../waypoints/waypoint-panel';
import { DriveMap } from './drive-map';
import { useDriveStep, type DriveStep } from './use-drive-step';

/** The keys discard a pending request or an open dialog when the offer or the waypoint changes. */
function renderStep(step: DriveStep): Record<'topLeft' | 'panel' | 'footer', ReactElement> {
  switch (step.kind) {
    case 'offer':
      return {
        topLeft: <DeclineOfferChip key={step.offer.id} offerId={step.offer.id} />,
        panel: <OfferPanel key={step.offer.id} offer={step.offer} />,
        footer: <AcceptOfferButton key={step.offer.id} offerId={step.offer.id} />,
      };
    case 'cash':
      return {
        topLeft: <SeatCountChip />,
        panel: <CashPanel collection={step.collection} />,
        footer: <CashActions collection={step.collection} />,
      };
    case 'waypoint':
      return {
        topLeft: (
          <>
            <SeatCountChip />
            <ProblemMenuButton key={getWaypointKey(step.waypoint)} waypoint={step.waypoint} />
          </>
        ),
        panel: <WaypointPanel key={getWaypointKey(step.waypoint)} waypoint={step.waypoint} />,
        footer: <WaypointActions key={getWaypointKey(step.waypoint)} waypoint={step.waypoint} />,
      };
    case 'idle':
      return { topLeft: <TodayEarningsChip />, panel: <IdlePanel />, footer: <EndDutyButton /> };
    case 'offDuty':
      return { topLeft: <TodayEarningsChip />, panel: <OffDutyPanel />, footer: <StartDutyButton /> };
  }
}

/** One layout serves every step, so the map stays mounted between them. */
export function DriveScreen(): ReactElement {
  const state = useDriverState();
  const step = useDriveStep();
  const { topLeft, panel, footer } = renderStep(step);

  return (
    <MapSheetLayout
      renderMap={(padding) => <DriveMap padding={padding} offer={step.kind === 'offer' ? step.offer : null} />}
      topLeft={topLeft}
      topRight={<DriverSosButton state={state} />}
      footer={footer}
      expansionKey={step.kind === 'offer' ? step.offer.id : step.kind}
    >
      <SyncBanners />
      {state.isOnDuty && <LocationBanner />}
      <CancellationBanner />
      {step.kind !== 'offer' && <WithdrawnCashBanners />}
      {panel}
      {step.kind !== 'offer' && <PostponedCashBanners />}
    </MapSheetLayout>
  );
}
