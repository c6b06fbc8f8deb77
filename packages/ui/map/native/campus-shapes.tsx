import type { Boundary, CampusMapData } from '@campus-ride/domain/campuses/schemas';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { Fragment, memo, useMemo, type ReactElement } from 'react';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';
import { applyOpacity } from '../../theme/apply-opacity';
import { useTheme } from '../../theme/use-theme';
import { createBoundaryMask } from '../boundary-mask';
import { BOUNDARY_WIDTH, calculateRoadWidth } from '../map-metrics';
import { convertToLatLng } from './lat-lng';
import { scaleDashPattern, SHAPE_Z_INDEXES } from './shape-styles';

// Translucent, so that the buildings in the platform's tiles show through.
const LAND_OPACITY = 0.5;

// Each road is a native view. Most of a real campus's roads are service roads, which are hairlines below this zoom.
const MIN_SERVICE_ROAD_ZOOM = 15.5;

function decodePath(polyline: string): LatLng[] {
  return decodePolyline(polyline).map(convertToLatLng);
}

function convertToPolygons({ coordinates }: Boundary): LatLng[][][] {
  return coordinates.map((rings) => rings.map((ring) => ring.map(([lng, lat]) => convertToLatLng({ lat, lng }))));
}

function renderPolygons(polygons: LatLng[][][], fillColor: string, zIndex: number): ReactElement[] {
  return polygons.map(([outerRing = [], ...holes], index) => (
    <Polygon
      key={index}
      coordinates={outerRing}
      holes={holes}
      fillColor={fillColor}
      strokeColor="transparent"
      zIndex={zIndex}
    />
  ));
}

const CampusAreas = memo(function CampusAreas({
  boundary,
  mapData,
}: Pick<CampusShapesProps, 'boundary' | 'mapData'>): ReactElement {
  const { colors } = useTheme();
  const parks = mapData.parks.map((ring) => [decodePath(ring)]);
  const water = mapData.water.map((ring) => [decodePath(ring)]);

  return (
    <>
      {renderPolygons(convertToPolygons(boundary), applyOpacity(colors.mapLand, LAND_OPACITY), SHAPE_Z_INDEXES.land)}
      {renderPolygons(parks, colors.mapPark, SHAPE_Z_INDEXES.park)}
      {renderPolygons(water, colors.mapWater, SHAPE_Z_INDEXES.water)}
    </>
  );
});

interface CampusShapesProps {
  boundary: Boundary;
  mapData: CampusMapData;
  zoom: number;
  isMasked: boolean;
}

/** Memoised because a real campus has hundreds of shapes, and the map renders on each position report. */
export const CampusShapes = memo(function CampusShapes({
  boundary,
  mapData,
  zoom,
  isMasked,
}: CampusShapesProps): ReactElement {
  const { colors } = useTheme();
  const roads = useMemo(
    () => mapData.roads.map(({ kind, polyline }, index) => ({ index, kind, path: decodePath(polyline) })),
    [mapData],
  );
  const visibleRoads = roads.filter(({ kind }) => kind !== 'service' || zoom >= MIN_SERVICE_ROAD_ZOOM);

  return (
    <>
      <CampusAreas boundary={boundary} mapData={mapData} />
      {visibleRoads.map(({ index, kind, path }) => (
        <Polyline
          key={index}
          coordinates={path}
          strokeColor={colors.mapRoad}
          strokeWidth={calculateRoadWidth(kind, zoom)}
          zIndex={SHAPE_Z_INDEXES.road}
        />
      ))}
      {isMasked && (
        // Apple Maps stacks redrawn roads on top, so the mask is added again at each zoom.
        <Fragment key={zoom}>
          {renderPolygons(convertToPolygons(createBoundaryMask(boundary)), colors.mapMask, SHAPE_Z_INDEXES.mask)}
        </Fragment>
      )}
      {convertToPolygons(boundary)
        .flat()
        .map((ring, index) => (
          <Polyline
            key={index}
            coordinates={ring}
            strokeColor={isMasked ? colors.primary : colors.borderStrong}
            strokeWidth={isMasked ? BOUNDARY_WIDTH : BOUNDARY_WIDTH / 2}
            lineCap="butt"
            lineDashPattern={scaleDashPattern([6, 5])}
            zIndex={SHAPE_Z_INDEXES.boundary}
          />
        ))}
    </>
  );
});
