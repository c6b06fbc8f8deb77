import { createContext, use, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import { useTheme } from '../../theme/use-theme';
import { ROUTE_WIDTH } from '../map-metrics';
import type { RouteLineProps } from '../platform-map-props';
import { convertToLatLng } from './lat-lng';
import { scaleDashPattern, SHAPE_Z_INDEXES } from './shape-styles';

/** Changes whenever the roads are redrawn. Apple Maps then stacks them on top, so each route must be added again. */
export const RoadRevisionContext = createContext('');

export function RouteLine({ path, isDotted }: RouteLineProps): ReactElement {
  const { colors } = useTheme();
  const roadRevision = use(RoadRevisionContext);

  return (
    <Polyline
      // Android keeps a dash pattern after the prop is removed.
      key={[roadRevision, isDotted].join()}
      coordinates={path.map(convertToLatLng)}
      strokeColor={isDotted ? colors.text : colors.mapRoute}
      strokeWidth={ROUTE_WIDTH}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? scaleDashPattern([0.1, 2 * ROUTE_WIDTH]) : undefined}
      zIndex={SHAPE_Z_INDEXES.route}
    />
  );
}
