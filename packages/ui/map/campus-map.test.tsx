import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { CampusMap } from './campus-map';
import type { CampusMapProps } from './campus-map-props';
import { SearchPulse } from './native/search-pulse';
import { scaleDashPattern } from './native/shape-styles';

const WEST = { lat: 7.42, lng: -0.36 };
const MIDDLE = { lat: 7.42, lng: -0.355 };
const EAST = { lat: 7.42, lng: -0.35 };
const POLYLINE = encodePolyline([WEST, MIDDLE, EAST]);
const CAR = { ...MIDDLE, markerId: 'car', headingDegrees: 90 };

const DEFAULT_PROPS: CampusMapProps = {
  campus: {
    boundary: { type: 'MultiPolygon', coordinates: [] },
    stops: [{ ...EAST, id: 'stop', name: 'East Gate', category: 'service', roadName: null }],
  },
  mapData: undefined,
  isCovered: false,
  padding: { top: 60, right: 0, bottom: 300, left: 0 },
  onError: (error) => {
    throw error;
  },
};

function listDrawnLines() {
  return screen.container.queryAll(({ props }) => 'coordinates' in props);
}

test.each<[string, Partial<CampusMapProps>, string]>([
  ['a stop label', {}, 'East Gate'],
  [
    'the ETA in a callout',
    { waypoints: [{ ...WEST, kind: 'pickup', name: 'Unity Hall', etaLabel: '3 min' }] },
    '3 min',
  ],
  ['the number of a waypoint', { waypoints: [{ ...WEST, kind: 'dropOff', sequenceNumber: 2 }] }, '2'],
  ['the label of a stale car', { cars: [{ ...CAR, staleLabel: 'Last seen 45 s ago' }] }, 'Last seen 45 s ago'],
])('draws %s', async (_description, props, expected) => {
  await render(<CampusMap {...DEFAULT_PROPS} {...props} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('draws the route of a car from the car onwards', async () => {
  await render(<CampusMap {...DEFAULT_PROPS} cars={[{ ...CAR, lng: -0.3525, route: { polyline: POLYLINE } }]} />);

  expect(listDrawnLines()).toHaveProperty('0.props.coordinates.0.longitude', expect.closeTo(-0.3525, 5));
});

test('draws a dotted route with a dash pattern', async () => {
  await render(<CampusMap {...DEFAULT_PROPS} routes={[{ polyline: POLYLINE, isDotted: true }]} />);

  expect(listDrawnLines()).toHaveProperty('0.props.lineDashPattern.length', 2);
});

test.each([
  ['a drag', 'panDrag', 1],
  ['a double tap', 'doublePress', 1],
  ['a pinch', 'touchStart', 2],
])('offers to recentre after %s', async (_description, eventName, touchCount) => {
  await render(<CampusMap {...DEFAULT_PROPS} />);

  await fireEvent(screen.getByTestId('map-view'), eventName, { nativeEvent: { touches: { length: touchCount } } });

  expect(screen.getByRole('button', { name: 'Recentre the map' })).toBeOnTheScreen();
});

test('resumes following when cameraKey changes', async () => {
  await render(<CampusMap {...DEFAULT_PROPS} cameraKey="matching" />);
  await fireEvent(screen.getByTestId('map-view'), 'panDrag');

  await screen.rerender(<CampusMap {...DEFAULT_PROPS} cameraKey="onTrip" />);

  expect(screen.queryByRole('button', { name: 'Recentre the map' })).not.toBeOnTheScreen();
});

test('replaces its lines when Android restores the map', async () => {
  await render(<CampusMap {...DEFAULT_PROPS} routes={[{ polyline: POLYLINE }]} />);
  const [firstLine] = listDrawnLines();

  await fireEvent(screen.getByTestId('map-view'), 'mapReady');

  expect(listDrawnLines().map((line) => line === firstLine)).toEqual([false]);
});

describe('on a covered screen', () => {
  test('mounts only on iOS', async () => {
    await render(<CampusMap {...DEFAULT_PROPS} isCovered />);

    expect(screen.queryAllByTestId('map-view')).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  });

  test('draws its markers once the screen is uncovered', async () => {
    await render(<CampusMap {...DEFAULT_PROPS} isCovered />);

    await screen.rerender(<CampusMap {...DEFAULT_PROPS} />);

    expect(screen.getByText('East Gate', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('stays mounted if it was ready before', async () => {
    await render(<CampusMap {...DEFAULT_PROPS} />);

    await screen.rerender(<CampusMap {...DEFAULT_PROPS} isCovered />);

    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
  });
});

describe('by platform', () => {
  test('uses the muted map type only on Apple Maps', async () => {
    await render(<CampusMap {...DEFAULT_PROPS} />);

    const expected = Platform.select({ android: 'standard', ios: 'mutedStandard' });
    expect(screen.getByTestId('map-view')).toHaveProp('mapType', expected);
  });

  test('draws the standard taxi as a child view only on Apple Maps', async () => {
    await render(<CampusMap {...DEFAULT_PROPS} cars={[CAR]} />);

    expect(screen.getByTestId('car-marker').children).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  });

  test('draws a car of a known colour as a child view on both maps', async () => {
    await render(<CampusMap {...DEFAULT_PROPS} cars={[{ ...CAR, colorName: 'Red' }]} />);

    expect(screen.getByTestId('car-marker').children).toHaveLength(1);
  });

  test('draws the search pulse as map circles only on Google Maps', async () => {
    await render(<SearchPulse position={MIDDLE} />);

    const circles = screen.container.queryAll(({ props }) => 'radius' in props);
    expect(circles.length > 0).toBe(Platform.select({ android: true, ios: false }));
  });

  test('measures a dash pattern in physical pixels only on Google Maps', () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    expect(scaleDashPattern([1, 4])).toEqual(Platform.select({ android: [3, 12], ios: [1, 4] }));
  });
});
