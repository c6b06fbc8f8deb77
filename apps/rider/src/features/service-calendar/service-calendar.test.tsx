import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { advanceAppTime, pressButton, pressControl } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  enterPickupTime,
  findBookButton,
  openTripOptions,
  selectRadio,
} from '@campus-ride/test-support/native/trip-options-screen';
import { closeTestRoad, FARM_STRETCH, UNITY_HALL_STRETCH } from '@campus-ride/test-support/road-closures';
import {
  addTestAnnouncement,
  addTestClosure,
  ANNOUNCEMENT_MESSAGE,
  fillTestSlots,
  setTestServiceHours,
} from '@campus-ride/test-support/service-calendar';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { screen } from '@testing-library/react-native';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

async function openLaterSheet() {
  await renderRiderApp(app, { user: rider, path: `${await buildOptionsPath(app)}&when=later` });
}

describe('Home', () => {
  test('shows the opening time instead of the no-drivers notice', async () => {
    await setTestServiceHours(app, 'Tue-Sun 06:00-22:00');

    await renderRiderApp(app, { user: rider });

    expect(await screen.findByText('Opens at 6:00 am')).toBeOnTheScreen();
    expect(screen.queryByText('No drivers nearby')).not.toBeOnTheScreen();
  });

  test('shows a closure that starts while it is open', async () => {
    await renderRiderApp(app, { user: rider });

    await addTestClosure(app, '2027-01-11', '2027-01-12');

    expect(await screen.findByText('No rides during graduation.')).toBeOnTheScreen();
  });

  test('shows a new announcement until its end time', async () => {
    await renderRiderApp(app, { user: rider });
    await addTestAnnouncement(app);
    await screen.findByText(ANNOUNCEMENT_MESSAGE);

    await app.jobClock.setTime(Date.parse('2027-01-11T12:01Z'));
    // The next poll of nearby cars brings the server's time.
    await advanceAppTime(5 * SECOND_MS);

    expect(screen.queryByText(ANNOUNCEMENT_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('Trip options books for the opening time while the service is closed', async () => {
  await setTestServiceHours(app, 'Tue-Sun 06:00-22:00');
  await openTripOptions(app, { rider });
  expect(await findBookButton('GH₵8')).toBeDisabled();

  await pressButton('Change to Tomorrow, 6:00 am');
  await pressButton('Book · GH₵7');

  expect(await fetchUpcomingBookings(rider)).toMatchObject([{ scheduledFor: '2027-01-12T06:00:00.000Z' }]);
});

test('Trip options offers the nearest free time when the chosen one fills first', async () => {
  await openLaterSheet();
  await pressButton('Set time');
  await fillTestSlots(app, '2027-01-11T10:30:00Z');
  await pressButton('Book · GH₵8');

  await pressButton('Change to 10:45 am');
  await pressButton('Book · GH₵8');

  expect(await fetchUpcomingBookings(rider)).toMatchObject([{ scheduledFor: '2027-01-11T10:45:00.000Z' }]);
});

describe('the book-ahead sheet', () => {
  test('labels each time with its price or the reason that it is unavailable', async () => {
    await addTestClosure(app, '2027-01-11T11:00Z', '2027-01-11T11:15Z');
    await fillTestSlots(app, '2027-01-11T10:30:00Z');

    await openLaterSheet();

    for (const name of [
      '10:00 am, Too soon',
      '10:30 am, Full',
      '10:45 am, GH₵8',
      '11:00 am, Closed',
      '11:45 am, GH₵7, discounted',
    ]) {
      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    }
  });

  test('sets a time on another day', async () => {
    await openLaterSheet();

    await selectRadio('Wed 13 Jan');
    await pressControl('tab', 'Evening');
    await selectRadio(/^6:15 pm/);
    await pressButton('Set time');

    expect(screen.getByLabelText('Pickup time: Wed 13 Jan, 6:15 pm')).toBeOnTheScreen();
  });

  test('keeps its suggested time when it is closed after "Later"', async () => {
    await openLaterSheet();

    await pressButton('Close');

    expect(screen.getByLabelText('Pickup time: Today, 10:30 am')).toBeOnTheScreen();
  });

  test('keeps a ride now when it is closed unchanged after "Now"', async () => {
    await openTripOptions(app, { rider });
    await pressButton('Pickup time: Now');

    await pressButton('Close');

    expect(screen.getByLabelText('Pickup time: Now')).toBeOnTheScreen();
  });
});

test('a phone in Los Angeles time that is 40 minutes slow books Monday 00:30 in Accra', async () => {
  // The pickup is 100 minutes ahead. By the phone's clock it would be 140, which earns a discount.
  const serverTimeMs = Date.parse('2027-01-17T22:50Z');
  await app.jobClock.setTime(serverTimeMs);
  jest.setSystemTime(serverTimeMs - 40 * MINUTE_MS);
  await openTripOptions(app, { rider });

  await enterPickupTime('2027-01-18T00:30', 'America/Los_Angeles');
  await pressButton('Set time');
  await pressButton('Book · GH₵8');
  await screen.findByRole('heading', { name: 'Tomorrow, 12:30 am' });

  expect(await fetchUpcomingBookings(rider)).toMatchObject([{ scheduledFor: '2027-01-18T00:30:00.000Z' }]);
});

describe('road closures', () => {
  test('disables Book under a banner when the destination is cut off', async () => {
    await closeTestRoad(app, FARM_STRETCH);

    await openTripOptions(app, { rider, dropOff: 'Livestock Farm' });

    expect(await screen.findByText(/^The road to your destination is closed/)).toBeOnTheScreen();
    expect(await findBookButton('GH₵15')).toBeDisabled();
  });

  test('prices the trip again for a pickup time during a closure', async () => {
    await closeTestRoad(app, UNITY_HALL_STRETCH, 60 * MINUTE_MS);
    await openTripOptions(app, { rider, dropOff: 'Lakeside Hostel' });
    await findBookButton('GH₵8');

    await enterPickupTime('2027-01-11T11:00');
    await pressButton('Set time');

    expect(await findBookButton('GH₵15')).toBeEnabled();
  });
});
