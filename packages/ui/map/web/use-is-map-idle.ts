import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

/** True while the map has nothing left to load, animate or draw. */
export function useIsMapIdle(map: MapLibreMap | null): boolean {
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    if (!map) return;
    const subscriptions = [
      map.on('dataloading', () => setIsIdle(false)),
      map.on('render', () => setIsIdle(false)),
      map.on('idle', () => setIsIdle(true)),
    ];
    return (): void => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);

  return isIdle;
}
