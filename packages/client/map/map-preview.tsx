import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { MapPin } from '@campus-ride/ui/illustrations/scenery';
import { fitCamera } from '@campus-ride/ui/map/camera/fit-camera';
import { projectPath, type ScreenPoint } from '@campus-ride/ui/map/camera/projection';
import { MapAttribution } from '@campus-ride/ui/map/map-attribution';
import { formatPathData, formatPoint, formatVisibleShapes } from '@campus-ride/ui/map/svg-path-data';
import { size } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useCampusMapQuery } from '../campuses/queries';
import { useCampus } from '../campuses/use-campus';

// The drawing is as wide as the widest card and is cropped, so its content must fit the narrowest card.
const DRAWING_WIDTH = size.contentColumn;
const FITTED_WIDTH = 280;
const SINGLE_PIN_ZOOM = 15;
const PIN_HEIGHT = 28;
const ROAD_WIDTHS = { service: 0.6, minor: 1.6, major: 3 };

interface MapPreviewProps {
  height: number;
  routePolyline?: string;
  pins?: readonly Coordinates[];
  sosPosition?: Coordinates;
}

/** A static drawing, since a native map view is too costly for a list. */
export function MapPreview({
  height,
  routePolyline = '',
  pins = [],
  sosPosition,
}: MapPreviewProps): ReactElement | null {
  const { colors } = useTheme();
  const route = decodePolyline(routePolyline);
  const sosPositions = sosPosition ? [sosPosition] : [];
  const points = [...route, ...pins, ...sosPositions];
  // Deleting an account erases routes. A camera fitted to no points is NaN, on which Android's path parser throws.
  if (points.length === 0) return null;

  const fittedSize = { width: FITTED_WIDTH, height: pins.length > 0 ? height - PIN_HEIGHT : height };
  const camera = fitCamera(points, fittedSize, SINGLE_PIN_ZOOM);
  const viewBox = `${-DRAWING_WIDTH / 2} ${-height / 2} ${DRAWING_WIDTH} ${height}`;

  return (
    <View aria-hidden style={{ backgroundColor: colors.mapLand }}>
      <Svg width="100%" height={height} viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <CampusShapes {...camera.center} zoom={camera.zoom} height={height} />
          <RouteShape points={projectPath(camera, route)} />
          {projectPath(camera, pins).map((point, index) => (
            <MapPin key={index} transform={`translate(${formatPoint(point)}) scale(0.4)`} />
          ))}
          {projectPath(camera, sosPositions).map((point, index) => (
            <SosMarker key={index} point={point} />
          ))}
        </G>
      </Svg>
      <MapAttribution />
    </View>
  );
}

interface CampusShapesProps extends Coordinates {
  zoom: number;
  height: number;
}

/** Memoised on the camera's numbers, because it decodes every road of the campus. */
const CampusShapes = memo(function CampusShapes({ zoom, height, ...center }: CampusShapesProps) {
  const { colors } = useTheme();
  const mapData = useCampusMapQuery(useCampus()).data;

  function formatLayer(polylines: string[]): string {
    return formatVisibleShapes(polylines, { center, zoom }, { width: DRAWING_WIDTH, height });
  }

  if (!mapData) return null;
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

function RouteShape({ points }: { points: ScreenPoint[] }): ReactElement | null {
  const { colors } = useTheme();
  const [start] = points;
  const end = points.at(-1);

  if (!start || !end) return null;
  return (
    <G strokeWidth={3.5} fill={colors.background}>
      <Path d={formatPathData(points)} fill="none" stroke={colors.mapRoute} />
      <Circle transform={`translate(${formatPoint(start)})`} r={5} stroke={colors.primary} />
      <Path d={`M${formatPoint(end)}m-4.5-4.5h9v9h-9z`} stroke={colors.text} />
    </G>
  );
}

function SosMarker({ point }: { point: ScreenPoint }): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform={`translate(${formatPoint(point)})`} fill={colors.danger}>
      <Circle r={26} opacity={0.2} />
      <Circle r={9} stroke={colors.background} strokeWidth={3} />
    </G>
  );
}
