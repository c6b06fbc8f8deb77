import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement } from 'react';
import { GuestContact } from '../guests/guest-contact';
import { RideCheckCard } from '../ride-checks/ride-check-card';
import { SaveTripButton } from '../saved-trips/save-trip-button';
import { DriverRating } from './driver-rating';
import { FareBreakdown } from './fare-breakdown';
import { ReceiptBanners } from './receipt-banners';
import { ReceiptHeader } from './receipt-header';
import { ReportProblemButton } from './report-problem-button';
import { ShareReceiptButton } from './share-receipt-button';

export function ReceiptScreen({ booking }: { booking: Booking }): ReactElement {
  return (
    <Screen
      navigation="close"
      headerAction={<ReportProblemButton bookingId={booking.id} />}
      footer={
        <TapGuard>
          <ButtonRow>
            <SaveTripButton trip={booking} />
            <Button label="Done" onPress={navigateBack} />
          </ButtonRow>
        </TapGuard>
      }
    >
      <ReceiptHeader booking={booking} />
      <RideCheckCard booking={booking} />
      <ReceiptBanners booking={booking} />
      <TapGuard>
        <DriverRating booking={booking} />
      </TapGuard>
      <FareBreakdown booking={booking} />
      <ShareReceiptButton booking={booking} />
      <GuestContact booking={booking} />
    </Screen>
  );
}
