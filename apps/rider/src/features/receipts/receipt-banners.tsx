import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Headset from 'lucide-react-native/icons/headset';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { formatRefund } from './format-refund';

export function ReceiptBanners({ booking }: { booking: Booking }): ReactElement {
  const { status, isCashFallback } = booking.charge;
  const refundText = formatRefund(booking.charge);

  return (
    <>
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
    </>
  );
}
