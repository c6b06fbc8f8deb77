import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CampusMap } from './campus-map';
import type { CampusMapProps } from './campus-map-props';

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
