import { advanceAppTime } from '@campus-ride/test-support/native/interactions';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { fireEvent, screen } from '@testing-library/react-native';
import { SosButton } from './sos-button';

const SUBJECT = { actorType: 'rider', bookingId: null, position: null, car: null, trip: null } as const;

async function tapSosButton() {
  const profile = { trustedContact: { name: 'Mum', phone: '+233244000111' } };
  const device = await renderSignedIn(<SosButton getSubject={() => SUBJECT} />, { profile });
  await fireEvent(screen.getByRole('button', { name: 'SOS' }), 'pressIn');
  await fireEvent(screen.getByRole('button', { name: 'SOS' }), 'pressOut');
  return device;
}

test('explains the hold after a short tap', async () => {
  await tapSosButton();

  expect(screen.getByText('Press and hold for one second to send an SOS')).toBeOnTheScreen();
});

test('stores no event after a short tap', async () => {
  const device = await tapSosButton();

  await advanceAppTime(1500);

  expect(device.cache.readAll().sosAlerts).toBeUndefined();
});

test('tells a screen reader that it needs a trusted contact', async () => {
  await renderSignedIn(<SosButton getSubject={() => SUBJECT} />);

  expect(screen.getByHintText('Needs a trusted contact')).toBeOnTheScreen();
});
