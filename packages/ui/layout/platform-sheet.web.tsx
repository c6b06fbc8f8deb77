import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';
import { FixedSheet } from './fixed-sheet';

const LazySheet = lazy(() =>
  import('./map-sheet').then(
    ({ MapSheet }) => ({ default: MapSheet }),
    // The download fails offline, when the sheet's content must still be readable.
    () => ({ default: FixedSheet }),
  ),
);

/** Loads the sheet and its gesture library as a separate chunk, which sign-in and the wide layout do not need. */
export function PlatformSheet(props: ComponentProps<typeof LazySheet>): ReactElement {
  return (
    <Suspense fallback={<div data-map-status="busy" style={{ flex: 1, pointerEvents: 'none' }} />}>
      <LazySheet {...props} />
    </Suspense>
  );
}
