import { HOUR_MS } from '@campus-ride/domain/time/durations';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { closeTestRoad, FARM_STRETCH } from '@campus-ride/test-support/road-closures';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { parseCoordinatesArgument } from './parse-arguments.ts';

const ADD_ARGUMENTS = [
  ['road-closure', 'add', 'sample'],
  ['--between', '7.438941, -0.345413', '--and', '7.439314, -0.345258'],
  ['--from', '2027-01-11 10:00', '--to', '2027-01-11', '--message', 'Fallen tree'],
].flat();

function runListCommand(app: TestApp) {
  return runOperatorCommand(app, ['road-closure', 'list', 'sample']);
}

test('road-closure add prints what it would cut off', async ({ app }) => {
  await requestTestRide(app, { dropOff: 'Livestock Farm', leadTimeMs: HOUR_MS });

  expect(await runOperatorCommand(app, ADD_ARGUMENTS)).toContain(
    'Stops cut off: Livestock Farm\nBookings to cancel: 1',
  );
});

test('road-closure add stores nothing without --confirm', async ({ app }) => {
  await runOperatorCommand(app, ADD_ARGUMENTS);

  expect(await runListCommand(app)).not.toContain('Fallen tree');
});

test('road-closure list shows a confirmed closure', async ({ app }) => {
  await runOperatorCommand(app, [...ADD_ARGUMENTS, '--confirm']);

  expect(await runListCommand(app)).toMatch(/Today, 10:00 am.*Fallen tree/);
});

test('road-closure end removes a closure that has not started', async ({ app }) => {
  const { id } = await closeTestRoad(app, FARM_STRETCH, HOUR_MS);

  await runOperatorCommand(app, ['road-closure', 'end', id]);

  expect(await runListCommand(app)).not.toContain(id);
});

test.for(['5.6508,-0.1869', '(5.6508° N, 0.1869° W)'])('parses the point %s', (text) => {
  expect(parseCoordinatesArgument(text)).toEqual({ lat: 5.6508, lng: -0.1869 });
});

test('refuses a point with decimal commas', () => {
  expect(() => parseCoordinatesArgument('5,6508, -0,1869')).toThrow('Expected "latitude, longitude"');
});
