import { listRoutinesEndpoint } from '@campus-ride/domain/routines/endpoints';
import type { RoutineStatus } from '@campus-ride/domain/routines/schemas';
import { pickDateTime } from '@campus-ride/test-support/native/date-time-picker';
import { pressButton, pressControl } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { chooseLocation } from '@campus-ride/test-support/native/trip-plan-screens';
import { saveTestRoutine, setTestRoutineStatus } from '@campus-ride/test-support/routines';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';
import type * as Crypto from 'expo-crypto';

const ROUTINE_ID = '6f1f2d3c-8a4b-4c5d-9e6f-7a8b9c0d1e2f';

async function openRoutines(existingStatus: RoutineStatus | null = 'active') {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  if (existingStatus) await setTestRoutineStatus(rider, await saveTestRoutine(app, rider), existingStatus);
  const device = await renderRiderApp(app, { user: rider, path: '/rides?tab=routines' });
  return { rider, device };
}

async function openEditor() {
  const context = await openRoutines();
  await pressButton('Edit the 7:30 am routine to Main Library');
  await screen.findByText('Edit routine');
  return context;
}

async function chooseNewTrip() {
  await pressButton('Choose stops');
  await chooseLocation('Destination', 'Engineering');
  await chooseLocation('Pickup', 'Unity Hall');
}

async function saveRoutine(rider: TestUser) {
  await pressButton(/^Save/);
  await screen.findByRole('button', { name: /routine to/ });
  return rider.api.request(listRoutinesEndpoint, {});
}

describe('a new routine', () => {
  test('keeps the days that were chosen before the stops', async () => {
    const { rider } = await openRoutines(null);
    await pressButton('Create a routine');
    await pressControl('checkbox', 'Friday');

    await chooseNewTrip();

    expect(await saveRoutine(rider)).toMatchObject([
      { weekdays: [1, 2, 3, 4], pickup: { name: 'Unity Hall' }, dropOff: { name: 'Engineering' } },
    ]);
  });

  test('is created once when a lost response is retried', async () => {
    const { rider, device } = await openRoutines(null);
    jest.spyOn(jest.requireMock<typeof Crypto>('expo-crypto'), 'randomUUID').mockReturnValueOnce(ROUTINE_ID);
    await pressButton('New routine');
    await chooseNewTrip();
    device.network.dropNextResponse(`PUT /api/routines/${ROUTINE_ID}`);
    await pressButton(/^Save/);
    await screen.findByText(/couldn’t reach Campus Ride/);

    expect(await saveRoutine(rider)).toHaveLength(1);
  });
});

describe('the list', () => {
  test('pauses a routine', async () => {
    await openRoutines();

    await pressControl('switch', '7:30 am routine to Main Library');

    expect(await screen.findByText('Paused · Shared · 1 seat')).toBeOnTheScreen();
  });

  test('resumes a routine', async () => {
    await openRoutines('paused');

    await pressControl('switch', '7:30 am routine to Main Library');

    expect(await screen.findByText('Next ride tomorrow · Shared · 1 seat')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('saves the time in campus time', async () => {
    const { rider } = await openEditor();

    await pickDateTime('Pickup time', '2027-01-11T17:15', 'America/Los_Angeles');

    expect(await saveRoutine(rider)).toMatchObject([{ time: '17:15' }]);
  });

  test('saves an end date', async () => {
    const { rider } = await openEditor();

    await pressControl('switch', 'Set an end date');
    await pickDateTime('Last day', '2027-03-31T00:00');

    expect(await saveRoutine(rider)).toMatchObject([{ endDate: '2027-03-31' }]);
  });

  test('saves a changed destination', async () => {
    const { rider } = await openEditor();

    await pressButton(/^Change the trip/);
    await chooseLocation('Destination', 'Engineering');

    expect(await saveRoutine(rider)).toMatchObject([
      { pickup: { name: 'Unity Hall' }, dropOff: { name: 'Engineering' } },
    ]);
  });

  test('reprices a ride when a seat is added', async () => {
    await openEditor();

    await pressButton('Add a seat');

    expect(await screen.findByRole('button', { name: 'Save · GH₵12 a ride' })).toBeEnabled();
  });

  test('cannot save without a day', async () => {
    await openEditor();

    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) await pressControl('checkbox', day);

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });

  test('cannot save offline', async () => {
    const { device } = await openEditor();

    await act(() => device.network.setMode('offline'));

    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });

  test('asks before discarding changes', async () => {
    await openEditor();
    await pressControl('checkbox', 'Sunday');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('skips the next ride', async () => {
    await openEditor();

    await pressButton('Skip the next ride');
    await pressButton('Skip ride');

    expect(await screen.findByText('Wed 13 Jan, 7:30 am')).toBeOnTheScreen();
  });

  test('deletes the routine', async () => {
    await openEditor();

    await pressButton('Delete this routine');
    await pressButton('Delete routine');

    expect(await screen.findByText('No routines yet')).toBeOnTheScreen();
  });
});
