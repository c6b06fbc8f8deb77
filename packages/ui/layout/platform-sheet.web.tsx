import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';
import { FixedSheet } from './fixed-sheet';

const DOWNLOAD_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves to `FixedSheet` if the download fails or stalls, since the content must be readable on any network. */
function loadSheet(): Promise<typeof FixedSheet> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(FixedSheet), DOWNLOAD_TIMEOUT_MS);
    import('./map-sheet').then(
      ({ MapSheet }) => resolve(MapSheet),
      () => resolve(FixedSheet),
    );
  });
}

const LazySheet = lazy(async () => ({ default: await loadSheet() }));

/** Loads the sheet and its gesture library as a separate chunk, which sign-in and the wide layout do not need. */
export function PlatformSheet(props: ComponentProps<typeof LazySheet>): ReactElement {
  return (
    <Suspense fallback={<div data-map-status="busy" style={{ flex: 1, pointerEvents: 'none' }} />}>
      <LazySheet {...props} />
    </Suspense>
  );
}
