import { channel } from 'node:diagnostics_channel';
import { buildApp } from '@campus-ride/server/app';
import type { AppContext } from '@campus-ride/server/context';
import { openTestSocket } from '@campus-ride/test-support/sockets';
import type { TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { CONSOLE_TABLE } from './console/console-table.ts';
import { ROUTE_TABLE, SOCKET_TABLE, type AccessRule, type RouteRow } from './route-table.ts';
import { listPrivateValues, test, type Scenario } from './scenario.ts';
import { buildRowInput, buildRowPath, getPermittedUser, sendRouteRequest } from './send-route-request.ts';

const CALLERS = ['anonymous', 'otherRider', 'otherDriver', 'permittedUser'];

/** In the order of CALLERS. */
const EXPECTED_RESULTS: Record<AccessRule, string[]> = {
  public: ['allowed', 'allowed', 'allowed', 'allowed'],
  service: ['UNAUTHENTICATED', 'UNAUTHENTICATED', 'UNAUTHENTICATED', 'UNAUTHENTICATED'],
  anyUser: ['UNAUTHENTICATED', 'allowed', 'allowed', 'allowed'],
  owner: ['UNAUTHENTICATED', 'NOT_FOUND', 'NOT_FOUND', 'allowed'],
  creator: ['UNAUTHENTICATED', 'ID_CONFLICT', 'ID_CONFLICT', 'allowed'],
  anyDriver: ['UNAUTHENTICATED', 'DRIVER_NOT_REGISTERED', 'allowed', 'allowed'],
  assignedDriver: ['UNAUTHENTICATED', 'DRIVER_NOT_REGISTERED', 'NOT_FOUND', 'allowed'],
};

// INVALID_REQUEST would mean that the row's input never reached the access check.
const REFUSAL_PATTERN =
  /^\{"code":"(UNAUTHENTICATED|DRIVER_NOT_REGISTERED|NOT_FOUND|ID_CONFLICT|INVALID_REQUEST|INTERNAL_ERROR)"/;
const RESULTS_BY_CLOSE_CODE = { 4401: 'UNAUTHENTICATED', 4404: 'NOT_FOUND' };

function listUsers(row: RouteRow, scenario: Scenario) {
  return [null, scenario.otherRider, scenario.otherDriver, getPermittedUser(row, scenario)];
}

function hasLeak(row: RouteRow, scenario: Scenario, user: TestUser | null, responseText: string) {
  // A public page's address is itself the secret that grants access.
  if (row[1] === 'public' || user === getPermittedUser(row, scenario)) return false;
  return listPrivateValues(scenario).some((value) => responseText.includes(value));
}

async function callRoute(row: RouteRow, scenario: Scenario, user: TestUser | null) {
  const { body } = await sendRouteRequest(scenario, row, user);
  return REFUSAL_PATTERN.exec(body)?.[1] ?? (hasLeak(row, scenario, user, body) ? 'leaked' : 'allowed');
}

async function callSocket(row: RouteRow, scenario: Scenario, user: TestUser | null) {
  const path = buildRowPath(row, buildRowInput(row, scenario));
  const { socket, closeCode } = await openTestSocket(scenario.app, path, user?.sessionToken ?? '');
  const firstMessage = new Promise((resolve) => socket.once('message', () => resolve('allowed')));
  return Promise.race([firstMessage, closeCode.then((code) => RESULTS_BY_CLOSE_CODE[code])]);
}

async function listRegisteredRoutes(context: AppContext) {
  const routes = new Set();
  const observeRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const name of [method].flat().filter((value) => value !== 'HEAD')) routes.add(`${name} ${url}`);
    });

  const initialization = channel('fastify.initialization');
  initialization.subscribe(observeRoutes);
  const fastify = await buildApp(context);
  initialization.unsubscribe(observeRoutes);
  await fastify.close();
  return routes;
}

test('every route has a row in the table', async ({ scenario }) => {
  const tableRoutes = [...ROUTE_TABLE, ...SOCKET_TABLE, ...CONSOLE_TABLE].map(([route]) => route);

  expect(await listRegisteredRoutes(scenario.app.context)).toEqual(new Set(tableRoutes));
});

describe.for([
  { transport: 'HTTP', rows: ROUTE_TABLE, callRow: callRoute },
  { transport: 'WebSocket', rows: SOCKET_TABLE, callRow: callSocket },
])(`$transport, called as ${CALLERS.join(', ')}`, ({ rows, callRow }) => {
  test.for(rows)('%s enforces the %s rule', async (row, { scenario }) => {
    const results = [];

    for (const user of listUsers(row, scenario)) results.push(await callRow(row, scenario, user));

    expect(results).toEqual(EXPECTED_RESULTS[row[1]]);
  });
});
