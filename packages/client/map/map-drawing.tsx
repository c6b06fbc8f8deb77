import type { Campus, CampusMapData } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Camera } from '@campus-ride/ui/map/camera/projection';
import { MapAttribution } from '@campus-ride/ui/map/map-attribution';
import { formatVisibleShapes } from '@campus-ride/ui/map/svg-path-data';
import { size } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useCampusMapQuery } from '../campuses/queries';

// The drawing is as wide as the widest card. A narrower card crops it.
const DRAWING_WIDTH = size.contentColumn;
const ROAD_WIDTHS = { service: 0.6, minor: 1.6, major: 3 };

interface MapDrawingProps {
  campus: Campus;
  camera: Camera;
  height: number;
  /** SVG elements, positioned by their offset from the camera's centre. */
  children: ReactNode;
}

/** A static drawing, since a native map view is too costly for a list. */
export function MapDrawing({ campus, camera, height, children }: MapDrawingProps): ReactElement {
  const { colors } = useTheme();
  const mapData = useCampusMapQuery(campus).data;
  const viewBox = `${-DRAWING_WIDTH / 2} ${-height / 2} ${DRAWING_WIDTH} ${height}`;

  return (
    <View aria-hidden style={{ backgroundColor: colors.mapLand }}>
      <Svg width="100%" height={height} viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {mapData && <CampusShapes mapData={mapData} {...camera.center} zoom={camera.zoom} height={height} />}
          {children}
        </G>
      </Svg>
      <MapAttribution />
    </View>
  );
}

interface CampusShapesProps extends Coordinates {
  mapData: CampusMapData;
  zoom: number;
  height: number;
}

/** Memoised on the camera's numbers, because it decodes every road of the campus. */
const CampusShapes = memo(function CampusShapes({ mapData, zoom, height, ...center }: CampusShapesProps) {
  const { colors } = useTheme();

  function formatLayer(polylines: string[]): string {
    return formatVisibleShapes(polylines, { center, zoom }, { width: DRAWING_WIDTH, height });
  }

  return (
    <>
      <Path d={formatLayer(mapData.parks)} fill={colors.mapPark} />
      <Path d={formatLayer(mapData.water)} fill={colors.mapWater} />
      <Path d={formatLayer(mapData.buildings)} fill={colors.mapBuilding} />
      {Object.entries(ROAD_WIDTHS).map(([kind, width]) => {
        const polylines = mapData.roads.filter((road) => road.kind === kind).map((road) => road.polyline);
        return <Path key={kind} d={formatLayer(polylines)} stroke={colors.mapRoad} strokeWidth={width} />;
      })}
    </>
  );
});
