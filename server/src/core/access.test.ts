import { beforeEach, expect, test } from 'vitest';
import { createScenarioFactory } from '../../test-support/access/scenario';
import { setUpTestServer } from '../../test-support/test-server';
import { rateLimits } from '../db/schema';

const server = await setUpTestServer();
const createScenario = await createScenarioFactory(server);
const accessCases = Object.values(
  import.meta.glob('../../test-support/access/cases/*.ts', { eager: true, import: 'ACCESS_CASES' }),
).flat();

function sendAccessRequest(client, route, { params, query, json, init } = {}) {
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replaceAll(/{(\w+)}/g, (_match, name) => params[name]);
  const jsonInit = json && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(json) };
  return client.sendRequest(query ? `${path}?${new URLSearchParams(query)}` : path, {
    method,
    ...jsonInit,
    ...init,
  });
}

beforeEach(async () => {
  await server.database.delete(rateLimits);
});

test('every route in the OpenAPI document has an access case', async () => {
  const { body } = await server.anonymous.get('/api/openapi.json');
  const documentedRoutes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(accessCases.map(({ route }) => route).sort()).toEqual(documentedRoutes.sort());
});

test.each(accessCases.map((accessCase) => [accessCase.route, accessCase]))(
  '%s answers each caller as expected and leaks nothing',
  async (route, { expected, buildRequest }) => {
    const scenario = await createScenario();
    const refusedCallersFirst = Object.keys(scenario.callers).sort(
      (first, second) => expected[second] - expected[first],
    );
    const statuses = {};
    for (const caller of refusedCallersFirst) {
      const { status, body } = await sendAccessRequest(
        scenario.callers[caller],
        route,
        await buildRequest?.(scenario),
      );
      statuses[caller] = status;
      if (caller === 'owner' || caller === 'activeStaff') continue;
      const bodyText = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      for (const value of scenario.privateValues) expect(bodyText, caller).not.toContain(value);
    }
    expect(statuses).toEqual(expected);
  },
);
