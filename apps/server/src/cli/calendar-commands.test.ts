import { createCampusDirectoryWithSettings } from '@campus-ride/test-support/campus-directory';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { fetchPickupTimes, TUESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { test } from '@campus-ride/test-support/server-test';
import {
  addTestAnnouncement,
  addTestClosure,
  setTestCapacity,
  setTestServiceHours,
} from '@campus-ride/test-support/service-calendar';
import { describe, expect } from 'vitest';
import { parseEndArgument } from './parse-time-arguments.ts';

describe('campus hours', () => {
  test('prints a period that passes midnight', async ({ app }) => {
    const output = await runOperatorCommand(app, ['campus', 'hours', 'sample', 'Fri 6am-2am']);

    expect(output).toMatch(/Friday.*06:00 to 02:00 the next day/);
  });

  test('lists the bookings outside the new hours', async ({ app }) => {
    const { booking } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    expect(await runOperatorCommand(app, ['campus', 'hours', 'sample', 'Daily 08:00-22:00'])).toContain(booking.id);
  });

  test('clears the hours with "always"', async ({ app }) => {
    await setTestServiceHours(app, 'Daily 08:00-22:00');

    expect(await runOperatorCommand(app, ['campus', 'hours', 'sample', 'always'])).toBe('Always open.');
  });

  test('names a rule that it cannot parse', async ({ app }) => {
    await expect(runOperatorCommand(app, ['campus', 'hours', 'sample', 'Mon 6-10'])).rejects.toThrow('"Mon 6-10"');
  });
});

test('campus import lists the bookings outside the new hours', async ({ app }) => {
  const { booking } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });
  const directory = await createCampusDirectoryWithSettings({ serviceHours: ['Daily 08:00-22:00'] });

  expect(await runOperatorCommand(app, ['campus', 'import', directory])).toContain(booking.id);
});

test.for([
  { count: '40', expected: 'Scheduled pickups for each quarter hour: 40.' },
  { count: 'default', expected: 'Scheduled pickups for each quarter hour: 10 (the default).' },
])('campus capacity sets the capacity to $count', async ({ count, expected }, { app }) => {
  await setTestCapacity(app, 5);

  expect(await runOperatorCommand(app, ['campus', 'capacity', 'sample', count])).toBe(expected);
});

describe('closure', () => {
  const ADD_COMMAND = ['closure', 'add', 'sample', '--message', 'Graduation', '--from', '2027-01-12', '--to'];

  test('add lists the affected bookings', async ({ app }) => {
    const { booking } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    expect(await runOperatorCommand(app, [...ADD_COMMAND, '2027-01-12'])).toContain(booking.id);
  });

  test.for([
    { flags: [], expected: [TUESDAY_RIDE_AT] },
    { flags: ['--confirm'], expected: [] },
  ])('add with flags $flags leaves pickups $expected', async ({ flags, expected }, { app }) => {
    const { rider } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    await runOperatorCommand(app, [...ADD_COMMAND, '2027-01-12', ...flags]);

    expect(await fetchPickupTimes(rider)).toEqual(expected);
  });

  test('add refuses an end before the start', async ({ app }) => {
    await expect(runOperatorCommand(app, [...ADD_COMMAND, '2027-01-11 18:00'])).rejects.toThrow('after startsAt');
  });

  test('remove deletes a closure that list shows', async ({ app }) => {
    await addTestClosure(app, '2027-01-12', '2027-01-13');
    const [id = ''] = /[\da-f-]{36}/.exec(await runOperatorCommand(app, ['closure', 'list', 'sample'])) ?? [];

    await runOperatorCommand(app, ['closure', 'remove', id]);

    expect(await runOperatorCommand(app, ['closure', 'list', 'sample'])).not.toContain(id);
  });
});

describe('announcement', () => {
  test('add stores the message with its end time', async ({ app }) => {
    await runOperatorCommand(app, ['announcement', 'add', 'sample', '--message', 'Rain', '--until', '2027-01-11 6pm']);

    expect(await runOperatorCommand(app, ['announcement', 'list', 'sample'])).toMatch(/everyone.*Today, 6:00 pm.*Rain/);
  });

  test('remove ends it', async ({ app }) => {
    const id = await addTestAnnouncement(app);

    await runOperatorCommand(app, ['announcement', 'remove', id]);

    expect(await runOperatorCommand(app, ['announcement', 'list', 'sample'])).not.toContain(id);
  });
});

test.for(['2027-01-12', '2027-01-13 00:00', ' 2027-01-13T00:00Z ', '2027-01-13 12 AM'])(
  'parses the end time "%s"',
  (text) => {
    expect(parseEndArgument(text)).toEqual(new Date('2027-01-13T00:00Z'));
  },
);

test.for(['12/01/2027', '2027-02-30', '2027-01-12 6', '2027-01-12T06:00+01:00'])(
  'refuses the end time "%s"',
  (text) => {
    expect(() => parseEndArgument(text)).toThrow('Expected');
  },
);
