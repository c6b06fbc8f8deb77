import { lazy, Suspense, type ReactElement } from 'react';
import type { MapMarkerProps } from './marker-portal';

// A static import would put MapLibre in the main bundle.
const MarkerPortal = lazy(async () => ({ default: (await import('./marker-portal')).MarkerPortal }));

/** Centres `children` on `position`. Screen readers and the keyboard skip it, so the page must also list what it marks. */
export function MapMarker(props: MapMarkerProps): ReactElement {
  return (
    <Suspense>
      <MarkerPortal {...props} />
    </Suspense>
  );
}
