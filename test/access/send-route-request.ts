import type { RequestInput, RouteRow } from './route-table.ts';
import type { Scenario } from './scenario.ts';

function encodeUrlValue(value: unknown) {
  return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
}

export function buildRowInput([route, , buildInput]: RouteRow, scenario: Scenario): RequestInput {
  return { ...(route.includes(':campusId') && { campusId: scenario.app.campusId }), ...buildInput?.(scenario) };
}

export function buildRowPath([route]: RouteRow, { id, campusId, query }: RequestInput) {
  const path = route
    .replace(/^\w+ /, '')
    .replace(/:\w+|\*/g, (parameter) => encodeUrlValue(parameter === ':campusId' ? campusId : id));
  const queryPairs = Object.entries(query ?? {}).map(
    ([name, value]) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`,
  );
  return `${path}?${queryPairs.join('&')}`;
}

/** The user for whom the row's request is legitimate. */
export function getPermittedUser([route, rule]: RouteRow, scenario: Scenario) {
  if (route.includes(' /api/console/')) return scenario.admin;
  return rule === 'anyDriver' || rule === 'assignedDriver' ? scenario.driver : scenario.owner;
}

export function sendRouteRequest(
  scenario: Scenario,
  row: RouteRow,
  user: { sessionToken: string } | null,
  input = buildRowInput(row, scenario),
) {
  return scenario.app.fastify.inject({
    method: row[0].split(' ')[0],
    url: buildRowPath(row, input),
    headers: {
      ...(user && { authorization: `Bearer ${user.sessionToken}` }),
      ...(input.body !== undefined && { 'content-type': 'application/json' }),
    },
    payload: JSON.stringify(input.body),
  });
}
