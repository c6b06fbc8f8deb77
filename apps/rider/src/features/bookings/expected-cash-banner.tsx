import { useFeatures } from '@campus-ride/client/deployment/use-features';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useDismissals } from '../dismissals/use-dismissals';
import { formatRideSubject } from './format-booking';
import { useBookingsQuery } from './queries';

interface ExpectedCashBannerProps {
  booking: Booking;
  onDismiss?: () => void;
}

/** Renders nothing unless `booking` is a wallet ride that will be cash. */
export function ExpectedCashBanner({ booking, onDismiss }: ExpectedCashBannerProps): ReactElement | null {
  const { isCashExpected, amountDuePesewas } = booking.charge;
  const { hasMobileMoney } = useFeatures();
  const title = 'Your wallet is too low';
  const message = `${formatRideSubject(booking)} will be ${formatCedis(amountDuePesewas)} in cash`;

  if (!isCashExpected) return null;
  if (!hasMobileMoney) {
    const dismissButton = onDismiss && (
      <IconButton icon={X} color="warning" accessibilityLabel={`Dismiss: ${title}`} onPress={onDismiss} />
    );
    return <Banner tone="warning" icon={Banknote} title={title} message={message} trailing={dismissButton} />;
  }
  return (
    <ActionBanner
      icon={Banknote}
      title={title}
      message={message}
      actionLabel="Top up"
      onPress={() => router.navigate({ pathname: '/top-up', params: { shortfallPesewas: amountDuePesewas } })}
      onDismiss={onDismiss}
    />
  );
}

export function ExpectedCashBanners(): ReactElement[] {
  const { data: bookings = [] } = useBookingsQuery('upcoming');
  const { isDismissed, dismissItem } = useDismissals();

  return bookings.flatMap((booking) => {
    const key = `expectedCash:${booking.id}`;
    if (isDismissed(key)) return [];
    return <ExpectedCashBanner key={key} booking={booking} onDismiss={() => dismissItem(key)} />;
  });
}
