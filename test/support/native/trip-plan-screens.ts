import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../sample-positions.ts';
import { createFakeDevice } from './fake-device';
import { enterText, pressButton } from './interactions';

export function createDeviceAt(position: Coordinates = SAMPLE_POSITIONS.nearUnityHall) {
  const device = createFakeDevice();
  device.location.setPosition(position);
  return device;
}

export async function chooseLocation(field: 'Pickup' | 'Destination', name: string) {
  await enterText(field, name);
  await pressButton(new RegExp(`^${name},`));
}

export async function startMapDrag() {
  await fireEvent(await screen.findByTestId('map-view'), 'regionChangeStart', {}, { isGesture: true });
}

export async function dragMapTo({ lat, lng }: Coordinates) {
  await startMapDrag();
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.005, longitudeDelta: 0.005 };
  await fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region);
}
