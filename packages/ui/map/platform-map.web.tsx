import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import type { PlatformMapProps } from './platform-map-props';

/** Loads MapLibre as a separate chunk. `React.lazy` would cache a failed download, so a retry could never succeed. */
export function PlatformMap(props: PlatformMapProps): ReactElement {
  const [chunk, setChunk] = useState<{ WebMap: ComponentType<PlatformMapProps> } | null>(null);
  const handleError = useEffectEvent(props.onError);

  useEffect(() => {
    import('./web/web-map').then(({ WebMap }) => setChunk({ WebMap })).catch((error: unknown) => handleError(error));
  }, []);

  return chunk ? <chunk.WebMap {...props} /> : <div data-map-status="busy" style={{ flex: 1 }} />;
}
