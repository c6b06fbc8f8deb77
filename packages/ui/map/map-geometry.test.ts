import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Boundary, Stop } from '@campus-ride/domain/campuses/schemas';
import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { createBoundaryMask } from './boundary-mask';
import { fitCamera } from './camera/fit-camera';
import { projectPosition } from './camera/projection';
import { calculateCalloutAnchor } from './markers/calculate-callout-anchor';
import { formatGridCell, hasChangedGridCell } from './markers/grid-cell';
import { listWalkingRoutes } from './markers/list-walking-routes';
import { calculateRouteHeading, planCarMotion } from './markers/plan-car-motion';
import { selectLabelledStops } from './native/select-labelled-stops';
import { formatVisibleShapes } from './svg-path-data';

// A road that runs 110 m east from START to CORNER, then 110 m north to END.
const START = { lat: 7.42, lng: -0.36 };
const CORNER = { lat: 7.42, lng: -0.359 };
const END = { lat: 7.421, lng: -0.359 };

describe('fitCamera', () => {
  const NORTH = { lat: 7.44, lng: -0.36 };

  test('leaves room for a callout beyond the outermost point', () => {
    const camera = fitCamera([START, NORTH], { width: 390, height: 400 }, 15);

    expect(projectPosition(camera, NORTH).y).toBeCloseTo(-138);
  });

  test('leaves room only for a marker in an area too low for callouts', () => {
    const camera = fitCamera([START, NORTH], { width: 320, height: 100 }, 15);

    expect(projectPosition(camera, NORTH).y).toBeCloseTo(-34);
  });

  test('leaves a proportional margin in a large area', () => {
    const camera = fitCamera([START, NORTH], { width: 1000, height: 1000 }, 15);

    expect(projectPosition(camera, NORTH).y).toBeCloseTo(-370);
  });

  test('uses singlePointZoom for one point', () => {
    expect(fitCamera([START], { width: 390, height: 400 }, 15)).toEqual({ center: START, zoom: 15 });
  });

  test('limits the zoom for points that are close together', () => {
    expect(fitCamera([START, CORNER], { width: 390, height: 400 }, 15).zoom).toBe(16);
  });
});

describe('formatVisibleShapes', () => {
  const camera = { center: CORNER, zoom: 15 };
  const visibleSize = { width: 40, height: 40 };

  test('keeps a road that crosses the area with no point inside it', () => {
    const road = encodePolyline([START, { lat: 7.42, lng: -0.358 }]);

    expect(formatVisibleShapes([road], camera, visibleSize)).toBe('M-46.6 0.0L46.6 0.0');
  });

  test.each([
    ['north', { lat: 7.421, lng: -0.359 }],
    ['south', { lat: 7.419, lng: -0.359 }],
    ['east', { lat: 7.42, lng: -0.358 }],
    ['west', { lat: 7.42, lng: -0.36 }],
  ])('omits a road that lies %s of the area', (_direction, start) => {
    const road = encodePolyline([start, { lat: start.lat + 0.0001, lng: start.lng + 0.0001 }]);

    expect(formatVisibleShapes([road], camera, visibleSize)).toBe('');
  });
});

describe('planCarMotion', () => {
  const from = { ...START, headingDegrees: 90 };
  const to = { ...END, headingDegrees: 0 };

  test('follows the route around a corner', () => {
    const keyframes = planCarMotion(from, to, [START, CORNER, END]);

    expect(keyframes.filter(({ lat, lng }) => lat !== 7.42 && lng !== -0.359)).toEqual([]);
  });

  test('ends at the reported pose', () => {
    expect(planCarMotion(from, to, []).at(-1)).toEqual({ lat: 7.421, lng: -0.359, headingDegrees: 0 });
  });

  test('turns the short way through north', () => {
    const keyframes = planCarMotion({ ...START, headingDegrees: 350 }, { ...START, headingDegrees: 10 }, []);

    expect(keyframes.at(-1)?.headingDegrees).toBe(370);
  });

  test('does not turn a parked car towards GPS noise', () => {
    const keyframes = planCarMotion(from, { ...from, lat: 7.41997 }, []);

    expect(keyframes.filter(({ headingDegrees }) => headingDegrees !== 90)).toEqual([]);
  });
});

describe('calculateRouteHeading', () => {
  test.each([
    ['follows the route for a car on it', START, 90],
    ['keeps the reported heading off the route', { lat: 7.43, lng: -0.36 }, 200],
    ['keeps the reported heading at the end of the route', END, 200],
  ])('%s', (_description, position, expected) => {
    expect(calculateRouteHeading({ ...position, headingDegrees: 200 }, [START, CORNER, END])).toBeCloseTo(expected);
  });
});

describe('hasChangedGridCell', () => {
  const drawnGridCell = formatGridCell(7.42, -0.355);

  test('detects a move before the first animation frame', () => {
    expect(hasChangedGridCell(formatGridCell(7.42, -0.3525), null, drawnGridCell)).toBe(true);
  });

  test('ignores a move of 2 m', () => {
    expect(hasChangedGridCell(formatGridCell(7.42, -0.35502), drawnGridCell, drawnGridCell)).toBe(false);
  });
});

describe('calculateCalloutAnchor', () => {
  const origin = { x: 0, y: 0 };

  test.each([
    ['below a route that leaves upwards', -120, 0],
    ['above a route that leaves downwards', 120, 1],
  ])('puts the callout %s', (_description, y, expected) => {
    expect(calculateCalloutAnchor(origin, [[origin, { x: 200, y }]], 400).y).toBe(expected);
  });

  test('extends the callout leftwards near the right edge', () => {
    expect(calculateCalloutAnchor({ x: 140, y: 0 }, [], 400).x).toBeCloseTo(0.85);
  });
});

describe('listWalkingRoutes', () => {
  test.each([
    ['draws nothing to a waypoint beside the route', 7.4201, 0],
    ['joins a waypoint that is set back from the route', 7.4207, 1],
    ['draws nothing to a waypoint that the route does not serve', 7.43, 0],
  ])('%s', (_description, lat, expected) => {
    const routes = [{ polyline: encodePolyline([START, CORNER]) }];

    expect(listWalkingRoutes({ routes, waypoints: [{ ...CORNER, lat, kind: 'dropOff' }] })).toHaveLength(expected);
  });
});

describe('selectLabelledStops', () => {
  const stops = [START, CORNER].map((position, index): Stop => ({
    ...position,
    id: `${index}`,
    name: `Stop ${index}`,
    category: 'other',
    roadName: null,
  }));

  test.each([
    [17, 2],
    [14, 1],
    [11, 0],
  ])('at zoom %d labels %d of two neighbouring stops', (zoom, expected) => {
    expect(selectLabelledStops(stops, [], zoom)).toHaveLength(expected);
  });

  test('omits the stop under a waypoint', () => {
    expect(selectLabelledStops(stops, [START], 17)).toMatchObject([{ name: 'Stop 1' }]);
  });
});

describe('createBoundaryMask', () => {
  function createSquareRing(min: number, max: number): [number, number][] {
    return [
      [min, min],
      [max, min],
      [max, max],
      [min, max],
      [min, min],
    ];
  }
  const boundary: Boundary = {
    type: 'MultiPolygon',
    coordinates: [[createSquareRing(0, 0.3), createSquareRing(0.1, 0.2)]],
  };

  test.each([
    ['covers the surroundings', 0.4, true],
    ['leaves the campus clear', 0.05, false],
    ['covers a hole in the campus', 0.15, true],
  ])('%s', (_description, degrees, expected) => {
    expect(isOnCampus(createBoundaryMask(boundary), { lat: degrees, lng: degrees })).toBe(expected);
  });
});
