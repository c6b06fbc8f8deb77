import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { CarShape } from '@campus-ride/domain/drivers/list-car-shapes';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatPathData, projectCoordinates, type Point } from './map-geometry.ts';

const VIEW_WIDTH_PIXELS = 360;
const VIEW_HEIGHT_PIXELS = 300;
const VIEW_PADDING_PIXELS = 48;
const LABEL_CHARACTER_WIDTH_PIXELS = 6.5;
const LABEL_CLEARANCE_PIXELS = 26;

/** Pixels per map unit, when there is only one point to fit. */
const MAX_SCALE = 0.7;

export interface MapMarker extends Coordinates {
  kind: 'pickup' | 'dropOff' | 'car' | 'sos';
  headingDegrees?: number;
  /** Replaces the standard taxi. */
  carShapes?: CarShape[];
}

interface MapLabel extends Point {
  text: string;
}

interface Camera extends Point {
  scale: number;
}

/** The values of the `tracking-map` template. */
export interface MapView {
  viewBox: string;
  drawingPath: string;
  camera: Camera;
  routePathData: string;
  markers: (MapMarker & Point)[];
  labels: MapLabel[];
}

function calculateRange(values: number[]): { center: number; length: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, length: max - min };
}

function fitCamera(points: Point[]): Camera {
  const xRange = calculateRange(points.map(({ x }) => x));
  const yRange = calculateRange(points.map(({ y }) => y));
  const scale = Math.min(
    MAX_SCALE,
    (VIEW_WIDTH_PIXELS - 2 * VIEW_PADDING_PIXELS) / xRange.length,
    (VIEW_HEIGHT_PIXELS - 2 * VIEW_PADDING_PIXELS) / yRange.length,
  );
  return { scale, x: VIEW_WIDTH_PIXELS / 2 - xRange.center * scale, y: VIEW_HEIGHT_PIXELS / 2 - yRange.center * scale };
}

function convertToViewPoint(camera: Camera, coordinates: Coordinates): Point {
  const { x, y } = projectCoordinates(coordinates);
  return { x: Math.round(x * camera.scale + camera.x), y: Math.round(y * camera.scale + camera.y) };
}

function estimateHalfWidth({ text }: MapLabel): number {
  return (text.length * LABEL_CHARACTER_WIDTH_PIXELS) / 2;
}

function isInsideView(label: MapLabel): boolean {
  const fitsWidth = Math.abs(label.x - VIEW_WIDTH_PIXELS / 2) + estimateHalfWidth(label) < VIEW_WIDTH_PIXELS / 2;
  return fitsWidth && Math.abs(label.y - VIEW_HEIGHT_PIXELS / 2) + LABEL_CLEARANCE_PIXELS < VIEW_HEIGHT_PIXELS / 2;
}

function areOverlapping(first: MapLabel, second: MapLabel): boolean {
  const horizontalGap = Math.abs(first.x - second.x) - estimateHalfWidth(first) - estimateHalfWidth(second);
  return horizontalGap < LABEL_CLEARANCE_PIXELS && Math.abs(first.y - second.y) < LABEL_CLEARANCE_PIXELS;
}

/** Keeps each label that is clear of `obstacles` and of the labels before it. */
function selectLabels(candidates: MapLabel[], obstacles: Point[]): MapLabel[] {
  const obstacleAreas = obstacles.map((point) => ({ ...point, text: '' }));
  const labels: MapLabel[] = [];
  for (const candidate of candidates.filter(isInsideView)) {
    if (![...obstacleAreas, ...labels].some((other) => areOverlapping(candidate, other))) labels.push(candidate);
  }
  return labels;
}

/** Fits the view to `markers`, which must not be empty, and `route`. */
export function buildMapView(campus: Campus, markers: MapMarker[], route: Coordinates[] = []): MapView {
  const camera = fitCamera([...markers, ...route].map(projectCoordinates));
  const positionedMarkers = markers.map((marker) => ({ ...marker, ...convertToViewPoint(camera, marker) }));
  const routePoints = route.map((position) => convertToViewPoint(camera, position));
  const stopLabels = campus.stops.map((stop) => ({ text: stop.name, ...convertToViewPoint(camera, stop) }));

  return {
    viewBox: `0 0 ${VIEW_WIDTH_PIXELS} ${VIEW_HEIGHT_PIXELS}`,
    drawingPath: `/t/campuses/${campus.id}/drawing.svg?version=${campus.version}`,
    camera,
    routePathData: formatPathData(route),
    markers: positionedMarkers,
    labels: selectLabels(stopLabels, [...positionedMarkers, ...routePoints]),
  };
}
