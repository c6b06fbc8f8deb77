import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Headset from 'lucide-react-native/icons/headset';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { GuestContact } from '../guests/guest-contact';
import { RideCheckCard } from '../ride-checks/ride-check-card';
import { SaveTripButton } from '../saved-trips/save-trip-button';
import { DriverRating } from './driver-rating';
import { FareBreakdown } from './fare-breakdown';
import { formatRefund } from './format-refund';
import { ReceiptHeader } from './receipt-header';
import { ReportProblemButton } from './report-problem-button';
import { ShareReceiptButton } from './share-receipt-button';

export function ReceiptScreen({ booking }: { booking: Booking }): ReactElement {
  const { status, isCashFallback } = booking.charge;
  const refundText = formatRefund(booking.charge);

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
      {isCashFallback && (
        <Banner
          tone="warning"
          icon={Wallet}
          title="Your wallet was too low, so this ride is cash. None of it comes from your wallet."
        />
      )}
      {status === 'unpaid' && (
        <Banner
          tone="warning"
          icon={Banknote}
          title="Your driver says this wasn’t paid"
          message="See what you owe."
          onPress={() => router.navigate('/debts')}
        />
      )}
      {booking.isStartedByStaff && (
        <Banner
          tone="neutral"
          icon={Headset}
          title="Campus staff started this trip without the pickup code"
          message="If that’s a surprise, report a problem."
        />
      )}
      {refundText !== null && <Banner tone="primary" icon={Undo2} title={refundText} />}
      <TapGuard>
        <DriverRating booking={booking} />
      </TapGuard>
      <FareBreakdown booking={booking} />
      <ShareReceiptButton booking={booking} />
      <GuestContact booking={booking} />
    </Screen>
  );
}
