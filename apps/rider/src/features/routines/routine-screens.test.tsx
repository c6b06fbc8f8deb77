import { listRoutinesEndpoint } from '@campus-ride/domain/routines/endpoints';
import type { Routine, RoutineStatus } from '@campus-ride/domain/routines/schemas';
import { advanceClockTo } from '@campus-ride/test-support/advance-clock';
import { VIEW_TIME } from '@campus-ride/test-support/booking-views';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { pickDateTime } from '@campus-ride/test-support/native/date-time-picker';
import { pressButton, pressControl, waitForTapGuard } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { selectPaymentMethod } from '@campus-ride/test-support/native/trip-options-screen';
import { chooseLocation } from '@campus-ride/test-support/native/trip-plan-screens';
import { fetchPickupTimes, TUESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine, setTestRoutineStatus } from '@campus-ride/test-support/routines';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';
import type * as Crypto from 'expo-crypto';
import { DeleteRoutineButton } from './delete-routine-button';
import { RoutineCard } from './routine-card';

const ROUTINE_ID = '6f1f2d3c-8a4b-4c5d-9e6f-7a8b9c0d1e2f';

async function openArrangedRoutines(arrange: (app: TestApp, rider: TestUser) => Promise<unknown>) {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  await arrange(app, rider);
  const device = await renderRiderApp(app, { user: rider, path: '/rides?tab=routines' });
  return { rider, device };
}

function openRoutines(existingStatus: RoutineStatus | null = 'active') {
  return openArrangedRoutines(async (app, rider) => {
    if (existingStatus) await setTestRoutineStatus(rider, await saveTestRoutine(app, rider), existingStatus);
  });
}

function openDispatchedRoutine() {
  return openArrangedRoutines(async (app, rider) => {
    await saveTestRoutine(app, rider);
    await advanceClockTo(app, '2027-01-12T07:20Z');
  });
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

describe('the wording of a routine', () => {
  const ROUTINE = {
    id: ROUTINE_ID,
    status: 'active',
    pickup: { name: 'Unity Hall' },
    dropOff: { name: 'Main Library' },
    seatCount: 1,
    isShared: true,
    time: '07:30',
    weekdays: [1, 2, 3, 4, 5],
    dates: [{ rideAt: TUESDAY_RIDE_AT, status: 'booked' }],
    nextRideAt: TUESDAY_RIDE_AT,
    payment: { paymentMethod: 'cash', amountDuePesewas: 700, warning: null },
  };

  function renderCard(changes: Partial<Routine>) {
    return renderSignedIn(<RoutineCard routine={{ ...ROUTINE, ...changes }} now={VIEW_TIME} />);
  }

  test('shows a ride that clashes with another pickup', async () => {
    await renderCard({ dates: [{ rideAt: TUESDAY_RIDE_AT, status: 'conflict' }] });

    expect(screen.getByRole('button', { name: /^Tomorrow, 7:30 am, Clashes with/ })).toBeOnTheScreen();
  });

  test('shows a first ride that is too soon to book', async () => {
    await renderCard({ time: '10:00', dates: [{ rideAt: '2027-01-11T10:00:00.000Z', status: 'tooSoon' }] });

    expect(screen.getByRole('button', { name: /^Today, 10:00 am, Too soon to book/ })).toBeOnTheScreen();
  });

  test('shows no price for a routine that a pass covers', async () => {
    await renderCard({ payment: { paymentMethod: 'pass', amountDuePesewas: 0, warning: null } });

    expect(screen.getByText('Pass')).toBeOnTheScreen();
    expect(screen.queryByText(/GH₵/)).not.toBeOnTheScreen();
  });

  test('warns of an empty wallet', async () => {
    await renderCard({ payment: { paymentMethod: 'cash', amountDuePesewas: 700, warning: 'lowBalance' } });

    expect(screen.getByText(/^Your wallet balance is too low/)).toBeOnTheScreen();
  });

  test('names the ride that a deletion cancels', async () => {
    await renderSignedIn(<DeleteRoutineButton routine={ROUTINE} now={VIEW_TIME} onDeleted={jest.fn()} />);

    await pressButton('Delete this routine');

    expect(screen.getByText(/^Tomorrow, 7:30 am will be cancelled for free/)).toBeOnTheScreen();
  });
});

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
    await pressButton('Pause and cancel the ride');

    expect(await screen.findByText('Paused · Shared · 1 seat')).toBeOnTheScreen();
  });

  test('shows the ride that stays booked when a routine is paused after dispatch', async () => {
    await openDispatchedRoutine();

    await pressControl('switch', '7:30 am routine to Main Library');

    expect(await screen.findByRole('button', { name: 'Today, 7:30 am, This ride is still booked' })).toBeOnTheScreen();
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

  test('does not offer to discard a change whose response was lost', async () => {
    const { device } = await openEditor();
    await pressControl('checkbox', 'Sunday');
    device.network.dropNextResponse('PUT /api/routines/:id');
    await pressButton(/^Save/);

    await pressButton('Back');

    expect(await screen.findByText('Leave before it’s confirmed?')).toBeOnTheScreen();
  });

  test('asks before a change loses the booked ride', async () => {
    const { rider } = await openEditor();
    await pressControl('checkbox', 'Tuesday');

    await pressButton(/^Save/);
    await screen.findByText(/^Tomorrow, 7:30 am is already booked/);
    await pressButton('Save and keep the ride');

    expect(await screen.findByText('Routine saved')).toBeOnTheScreen();
    expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
  });

  test('says that a dispatched ride stays as it was booked', async () => {
    await openDispatchedRoutine();
    await pressButton(/^Edit the 7:30 am routine/);
    await pressButton('Add a seat');

    await pressButton(/^Save/);

    expect(await screen.findByText('Routine saved. Today, 7:30 am stays as it was booked.')).toBeOnTheScreen();
  });

  test('warns of an empty wallet before saving', async () => {
    await openEditor();

    await selectPaymentMethod('Wallet');

    expect(screen.getByText('Your wallet balance is too low. Top up, or you’ll pay in cash.')).toBeOnTheScreen();
  });

  test('deletes the routine', async () => {
    await openEditor();

    await pressButton('Delete this routine');
    await pressButton('Delete routine');

    expect(await screen.findByText('No routines yet')).toBeOnTheScreen();
  });
});

describe('the dates', () => {
  test('cancel a booked ride once its skip is confirmed', async () => {
    const { rider } = await openEditor();
    await pressButton(/See or skip dates/);

    await pressButton('Skip: Tomorrow, 7:30 am');
    await pressButton('Skip ride');

    expect(await fetchPickupTimes(rider)).toEqual([]);
  });

  test('ignore a second tap on Skip that lands on Undo', async () => {
    await openEditor();
    await pressButton(/See or skip dates/);

    await pressButton('Skip: Fri 22 Jan, 7:30 am');

    expect(screen.getByRole('button', { name: 'Undo: Fri 22 Jan, 7:30 am' })).toBeDisabled();
  });

  test('undo the skip of a later date', async () => {
    await openEditor();
    await pressButton(/See or skip dates/);
    await pressButton('Skip: Fri 22 Jan, 7:30 am');

    await pressButton('Undo: Fri 22 Jan, 7:30 am');
    await waitForTapGuard();

    expect(await screen.findByRole('button', { name: 'Skip: Fri 22 Jan, 7:30 am' })).toBeEnabled();
  });
});
