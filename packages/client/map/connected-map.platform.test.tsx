import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Platform } from 'react-native';
import { CampusContext } from '../campuses/use-campus';
import { ConnectedMap } from './connected-map';

const CAMPUS = {
  id: 'campus',
  version: 1,
  boundary: { type: 'MultiPolygon', coordinates: [] },
  stops: [{ lat: 7.42, lng: -0.35, id: 'stop', name: 'East Gate', category: 'service', roadName: null }],
};

function MapScreen() {
  return (
    <CampusContext value={CAMPUS}>
      <ConnectedMap padding={{ top: 0, right: 0, bottom: 0, left: 0 }} />
    </CampusContext>
  );
}

test('only Android needs a Google Maps key to mount the map', async () => {
  jest.replaceProperty(Constants, 'expoConfig', { scheme: 'campusride' });
  const device = createFakeDevice();
  device.network.setMode('unresponsive');

  await renderWithDevice(<ExpoRoot context={getMockContext({ index: MapScreen })} location="/" />, device);

  expect(screen.queryAllByTestId('map-view')).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  expect(screen.queryAllByText('The map isn’t available')).toHaveLength(Platform.select({ android: 1, ios: 0 }));
});
