import { MapDrawing } from '@campus-ride/client/map/map-drawing';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import { fitCamera } from '@campus-ride/ui/map/camera/fit-camera';
import { projectPath } from '@campus-ride/ui/map/camera/projection';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

// Larger than the drawing, so that the campus fills the card's width and its edges are cropped.
const FITTED_SIZE = { width: 480, height: 480 };
const SINGLE_STOP_ZOOM = 15;

/** The campus's roads, with a dot for each stop. */
export function CampusDrawing({ campus, height }: { campus: Campus; height: number }): ReactElement | null {
  const { colors } = useTheme();
  if (campus.stops.length === 0) return null;

  const { zoom } = fitCamera(campus.stops, FITTED_SIZE, SINGLE_STOP_ZOOM);
  // One remote stop shifts the centroid less than the centre of the bounding box.
  const camera = { center: calculateCentroid(campus.stops), zoom };
  return (
    <MapDrawing campus={campus} camera={camera} height={height}>
      <G fill={colors.primary} stroke={colors.background} strokeWidth={1.5}>
        {projectPath(camera, campus.stops).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4} />
        ))}
      </G>
    </MapDrawing>
  );
}
