import { OpenSosBanner } from '@campus-ride/client/sos/open-sos-banner';
import type { ReactElement } from 'react';
import { EndedRideBanners } from '../bookings/ended-ride-banners';
import { ExpectedCashBanners } from '../bookings/expected-cash-banner';
import { MissedDriverCallBanners } from '../calls/missed-driver-call-banners';
import { DebtBanner } from '../debts/debt-banner';
import { PendingInviteBanners } from '../groups/pending-invite-banners';
import { RequoteBanners } from '../groups/requote-banners';
import { GuestSmsBanners } from '../guests/guest-sms-banner';
import { UnreadMessageBanners } from '../messages/unread-message-banners';
import { PaymentBanners } from '../payments/payment-banners';
import { RideCheckBanners } from '../ride-checks/ride-check-banners';

/**
 * Everything that needs the rider, most urgent first. Home and Rides both render it. Each child loads its own data, and
 * renders an `ActionBanner` for each item, or nothing.
 */
export function ActionItems(): ReactElement {
  return (
    <>
      <OpenSosBanner />
      <RideCheckBanners />
      <MissedDriverCallBanners />
      <UnreadMessageBanners />
      <RequoteBanners />
      <GuestSmsBanners />
      <PendingInviteBanners />
      <EndedRideBanners />
      <ExpectedCashBanners />
      <PaymentBanners />
      <DebtBanner />
    </>
  );
}
