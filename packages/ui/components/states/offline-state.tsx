import type { ReactElement } from 'react';
import { EmptyState } from './empty-state';

/** For a screen with no cached content. Above cached content, use `ConnectionBanner`. */
export function OfflineState(): ReactElement {
  return (
    <EmptyState
      illustration="offline"
      title="You’re offline"
      message="Check your data or Wi-Fi. This will load as soon as you’re back online."
    />
  );
}
