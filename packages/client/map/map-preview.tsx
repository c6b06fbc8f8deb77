import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { MapPin } from '@campus-ride/ui/illustrations/scenery';
import { fitCamera } from '@campus-ride/ui/map/camera/fit-camera';
import { projectPath, type ScreenPoint } from '@campus-ride/ui/map/camera/projection';
import { formatPathData, formatPoint } from '@campus-ride/ui/map/svg-path-data';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useCampus } from '../campuses/use-campus';
import { MapDrawing } from './map-drawing';

// A card crops the drawing, so its content must fit the narrowest card.
const FITTED_WIDTH = 280;
const SINGLE_PIN_ZOOM = 15;
const PIN_HEIGHT = 28;

interface MapPreviewProps {
  height: number;
  routePolyline?: string;
  pins?: readonly Coordinates[];
  sosPosition?: Coordinates;
}

/** A drawing of the user's campus, fitted to a route, to pins or to an SOS position. */
export function MapPreview({
  height,
  routePolyline = '',
  pins = [],
  sosPosition,
}: MapPreviewProps): ReactElement | null {
  const campus = useCampus();
  const route = decodePolyline(routePolyline);
  const sosPositions = sosPosition ? [sosPosition] : [];
  const points = [...route, ...pins, ...sosPositions];
  // Deleting an account erases routes. A camera fitted to no points is NaN, on which Android's path parser throws.
  if (points.length === 0) return null;

  const fittedSize = { width: FITTED_WIDTH, height: pins.length > 0 ? height - PIN_HEIGHT : height };
  const camera = fitCamera(points, fittedSize, SINGLE_PIN_ZOOM);

  return (
    <MapDrawing campus={campus} camera={camera} height={height}>
      <RouteShape points={projectPath(camera, route)} />
      {projectPath(camera, pins).map((point, index) => (
        <MapPin key={index} transform={`translate(${formatPoint(point)}) scale(0.4)`} />
      ))}
      {projectPath(camera, sosPositions).map((point, index) => (
        <SosMarker key={index} point={point} />
      ))}
    </MapDrawing>
  );
}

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
