import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { getStaffCampusEndpoint, getStaffCampusMapEndpoint } from '@campus-ride/domain/console/campus-map';
import { Box, type BoxProps } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MapPinOff } from 'lucide-react';
import { lazy, Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { requestApi } from '../api/request-api';
import { useApiQuery } from '../api/use-api-query';
import { EmptyState } from '../components/empty-state';
import { QueryState } from '../components/query-state';
import { useCampus } from '../session/session-context';
import type { MapContentProps } from './map-canvas';
import classes from './map.module.css';

// MapLibre is half of the console's code, and a page must not wait for it on a slow connection.
const MapCanvas = lazy(async () => ({ default: (await import('./map-canvas')).MapCanvas }));

interface CampusMapProps extends MapContentProps {
  height: BoxProps['h'];
  /** The default is the selected campus. */
  campusId?: string;
  hasFrame?: boolean;
}

const FAILURE_STATE = (
  <EmptyState
    icon={MapPinOff}
    tone="neutral"
    title="The map couldn’t be drawn"
    message="The rest of the page still works. Reload to try again."
  />
);

const LOADING_STATE = <div data-map-status="busy" className={classes.canvas} />;

function MapDataLoader({ campus, ...props }: MapContentProps & { campus: Campus }): ReactElement {
  // The map data is large and changes only with the campus's version, so nothing else refetches it.
  const mapQuery = useQuery({
    queryKey: [getStaffCampusMapEndpoint.url, campus.id, campus.version],
    queryFn: () => requestApi(getStaffCampusMapEndpoint, { params: { campusId: campus.id } }),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });

  return (
    <QueryState query={mapQuery} loadingState={LOADING_STATE}>
      {(mapData) => (
        <ErrorBoundary fallback={FAILURE_STATE}>
          <Suspense fallback={LOADING_STATE}>
            <MapCanvas {...props} campus={campus} mapData={mapData} />
          </Suspense>
        </ErrorBoundary>
      )}
    </QueryState>
  );
}

/** Draws the same layers as the web apps' map. */
export function CampusMap({ height, campusId, hasFrame = true, ...props }: CampusMapProps): ReactElement {
  const selectedCampus = useCampus();
  const campusQuery = useApiQuery(getStaffCampusEndpoint, { params: { campusId: campusId ?? selectedCampus.id } });

  return (
    <Box h={height} className={classes.map} mod={{ framed: hasFrame }}>
      <QueryState query={campusQuery} loadingState={LOADING_STATE}>
        {(campus) => <MapDataLoader key={campus.id} {...props} campus={campus} />}
      </QueryState>
    </Box>
  );
}
