import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { Colors } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { BOUNDARY_WIDTH, calculateRoadWidth, MIN_STOP_LABEL_ZOOM, ROAD_WIDTH_BASE } from '../map-metrics';

export const ZOOM_RANGE = { minZoom: 9, maxZoom: 18 };

const ROAD_CASING_WIDTH = 1.5;
const MIN_ROAD_LABEL_ZOOM = 15.2;

// Below this zoom, the driveways of a real campus obscure its streets.
const MIN_SERVICE_ROAD_ZOOM = 14;

function createFillLayer(source: string, color: string): LayerSpecification {
  return { id: source, source, type: 'fill', paint: { 'fill-color': color } };
}

/** Drawn under the buildings and offset downwards, which gives them height as the map zooms in. */
function createBuildingShadowLayer(): LayerSpecification {
  return {
    id: 'building-shadows',
    source: 'buildings',
    type: 'fill',
    minzoom: 14,
    paint: {
      'fill-opacity': 0.14,
      'fill-translate': ['interpolate', ['linear'], ['zoom'], 14, ['literal', [0, 0.5]], 18, ['literal', [1.5, 3.5]]],
    },
  };
}

function createRoadLayer(id: string, color: string, extraWidth: number): LayerSpecification {
  const { minZoom, maxZoom } = ZOOM_RANGE;

  function matchWidth(zoom: number): ExpressionSpecification {
    const major = calculateRoadWidth('major', zoom) + extraWidth;
    const minor = calculateRoadWidth('minor', zoom) + extraWidth;
    const service = calculateRoadWidth('service', zoom) + extraWidth;
    return ['match', ['get', 'kind'], 'major', major, 'minor', minor, service];
  }

  return {
    id,
    source: 'roads',
    type: 'line',
    filter: ['any', ['!=', ['get', 'kind'], 'service'], ['>=', ['zoom'], MIN_SERVICE_ROAD_ZOOM]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', ROAD_WIDTH_BASE],
        ['zoom'],
        minZoom,
        matchWidth(minZoom),
        maxZoom,
        matchWidth(maxZoom),
      ],
    },
  };
}

function createBoundaryLayer(colors: Colors, isMasked: boolean): LayerSpecification {
  return {
    id: 'boundary',
    source: 'boundary',
    type: 'line',
    paint: {
      'line-color': isMasked ? colors.primary : colors.borderStrong,
      'line-width': isMasked ? BOUNDARY_WIDTH : BOUNDARY_WIDTH / 2,
      'line-dasharray': [3, 2.5],
    },
  };
}

function createLabelLayers(colors: Colors, fallbackFonts: string[]): SymbolLayerSpecification[] {
  const paint = { 'text-color': colors.mapLabel, 'text-halo-color': colors.mapLand, 'text-halo-width': 1.5 };
  return [
    {
      id: 'road-labels',
      source: 'roads',
      type: 'symbol',
      minzoom: MIN_ROAD_LABEL_ZOOM,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': ['get', 'name'],
        'text-font': [fontFamilies.regular, ...fallbackFonts],
        'text-size': 10,
      },
      paint: { ...paint, 'text-halo-color': colors.mapRoad },
    },
    {
      id: 'stop-labels',
      source: 'stops',
      minzoom: MIN_STOP_LABEL_ZOOM,
      type: 'symbol',
      layout: {
        'icon-image': ['get', 'category'],
        'icon-padding': 12,
        'icon-size': ['interpolate', ['linear'], ['zoom'], 13, 0.7, 15, 1],
        'text-field': ['get', 'name'],
        'text-font': [fontFamilies.semiBold, ...fallbackFonts],
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 1],
        'text-max-width': 9,
        'text-padding': 16,
      },
      paint,
    },
  ];
}

/** In drawing order. The style has no `glyphs` URL, so labels use the fonts that the page has loaded. */
export function createCampusLayers(
  colors: Colors,
  isMasked: boolean,
  fallbackFonts: string[] = [],
): LayerSpecification[] {
  return [
    createFillLayer('parks', colors.mapPark),
    createFillLayer('water', colors.mapWater),
    createBuildingShadowLayer(),
    createFillLayer('buildings', colors.mapBuilding),
    createRoadLayer('road-casings', colors.mapRoadCasing, ROAD_CASING_WIDTH),
    createRoadLayer('roads', colors.mapRoad, 0),
    ...createLabelLayers(colors, fallbackFonts),
    ...(isMasked ? [createFillLayer('mask', colors.mapMask)] : []),
    createBoundaryLayer(colors, isMasked),
  ];
}
