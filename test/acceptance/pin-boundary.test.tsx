import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createDeviceAt, dragMapTo } from '@campus-ride/test-support/native/trip-plan-screens';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { screen } from '@testing-library/react-native';

test('acceptance 6: a pin dragged outside the campus cannot be confirmed', async () => {
  const app = await startTestApp();
  await renderRiderApp(app, { user: await createTestRider(app), path: '/plan', device: createDeviceAt() });
  await pressButton(/^Drop pin/);
  await screen.findByRole('button', { name: 'Confirm pin', disabled: false });

  await dragMapTo(SAMPLE_POSITIONS.outsideMainGate);

  expect(await screen.findByText('Pins must be on campus')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
});
