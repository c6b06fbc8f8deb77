import type { ReactElement } from 'react';
import { PendingInviteBanners } from '../groups/pending-invite-banners';
import { RequoteBanners } from '../groups/requote-banners';

/**
 * Everything that needs the rider, most urgent first. Home and Rides both render it. Each child loads its own data, and
 * renders an `ActionBanner` for each item, or nothing.
 */
export function ActionItems(): ReactElement {
  return (
    <>
      <RequoteBanners />
      <PendingInviteBanners />
    </>
  );
}
