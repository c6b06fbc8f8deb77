import { CampusMap } from '@campus-ride/ui/map/campus-map';
import type { MapContentProps } from '@campus-ride/ui/map/campus-map-props';
import { isMapConfigured } from '@campus-ride/ui/map/is-map-configured';
import { MapFallback } from '@campus-ride/ui/map/map-fallback';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useCampusMapQuery } from '../campuses/queries';
import { useCampus } from '../campuses/use-campus';
import { useDeviceServices } from '../device/use-device-services';
import { useStoredValue } from '../runtime/use-stored-value';
import { SAVE_DATA_SETTING } from '../settings/save-data-setting';

interface ConnectedMapProps extends MapContentProps {
  /** Receives false while the text fallback replaces the map. */
  onVisibilityChange?: (isMapVisible: boolean) => void;
}

/** The map of the user's campus, or its text fallback when the map is unconfigured, turned off or has failed. */
export function ConnectedMap({ onVisibilityChange, ...props }: ConnectedMapProps): ReactElement {
  const campus = useCampus();
  const isFocused = useIsFocused();
  const mapQuery = useCampusMapQuery(campus);
  const { errorReporter } = useDeviceServices();
  const [isSavingData, setIsSavingData] = useStoredValue(SAVE_DATA_SETTING);
  const [hasRenderError, setHasRenderError] = useState(false);
  const hasDownloadError = !mapQuery.data && (mapQuery.isError || mapQuery.isPaused);
  const isMapVisible = isMapConfigured() && !isSavingData && !hasRenderError && !hasDownloadError;

  useEffect(() => onVisibilityChange?.(isMapVisible), [isMapVisible, onVisibilityChange]);

  function handleError(error: unknown): void {
    errorReporter.reportError(error);
    setHasRenderError(true);
  }

  function retryMap(): void {
    setHasRenderError(false);
    if (hasDownloadError) void mapQuery.refetch();
  }

  if (!isMapConfigured()) return <MapFallback {...props} reason="The map isn’t available" />;
  if (isSavingData) {
    return (
      <MapFallback
        {...props}
        reason="Save data is on"
        action={{ label: 'Turn off', onPress: () => setIsSavingData(false) }}
      />
    );
  }
  if (hasRenderError || hasDownloadError) {
    return <MapFallback {...props} reason="The map didn’t load" action={{ label: 'Reload map', onPress: retryMap }} />;
  }
  return <CampusMap {...props} campus={campus} mapData={mapQuery.data} isCovered={!isFocused} onError={handleError} />;
}
