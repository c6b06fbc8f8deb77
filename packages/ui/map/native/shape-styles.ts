import { PixelRatio, Platform } from 'react-native';
import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '../../theme/colors';

/** Google Maps stacks shapes by these values. Apple Maps stacks them in the order of their last change. */
export const SHAPE_Z_INDEXES = {
  land: 1,
  park: 2,
  water: 3,
  road: 4,
  mask: 5,
  boundary: 6,
  pulse: 7,
  route: 8,
} as const;

/** Android measures a dash pattern in physical pixels, although it measures the stroke in density-independent ones. */
export function scaleDashPattern(pattern: number[]): number[] {
  return Platform.OS === 'android' ? pattern.map((length) => length * PixelRatio.get()) : pattern;
}

/** Mutes Google's tiles to the theme's map colours. */
export function createGoogleMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'geometry.stroke', stylers: [{ color: colors.mapRoadCasing }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.mapLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
