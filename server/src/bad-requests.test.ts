import { inspect } from 'node:util';
import { messageSendSchema } from '@berthbook/domain/schemas/realtime';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, inject, test } from 'vitest';
import { z } from 'zod';
import { createScenarioFactory } from '../test-support/access/scenario';
import { createBadRequestArbitrary } from '../test-support/bad-requests/bad-requests';
import { createBadJsonArbitrary } from '../test-support/bad-requests/bad-values';
import { buildDraft, connectSocket, getThread } from '../test-support/messaging';
import { setUpTestServer } from '../test-support/test-server';
import { rateLimits } from './db/schema';

const QUICK_RUN = { seed: 1, roundCount: 1, requestsPerRound: 4 };
// `npm run drill` provides a longer run.
const run = inject('badRequestRun') ?? QUICK_RUN;
/** The Socket.IO client encodes recursively, so it cannot send the deeply nested values. */
const DEEP_NESTING_PATTERN = /[\]}]{100}/;

const server = await setUpTestServer();
const createScenario = await createScenarioFactory(server);
const { body: openApiDocument } = await server.anonymous.get('/api/openapi.json');
const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => [
    `${method.toUpperCase()} ${path}`,
    operation,
  ]),
);
const accessCases = Object.values(
  import.meta.glob('../test-support/access/cases/*.ts', { eager: true, import: 'ACCESS_CASES' }),
).flat();

const countsByOutcome = {};
/** Shared until a write may have changed it. */
let scenario;

function countOutcome(outcome) {
  countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
}

/** Each route and round has its own seed, so that a filtered run repeats the same requests. */
function sampleRound(arbitrary, routeIndex, roundIndex, requestCount = run.requestsPerRound) {
  const seed = run.seed + routeIndex * run.roundCount + roundIndex;
  return fc.sample(arbitrary, { seed, numRuns: requestCount, unbiased: true });
}

/** A route whose only inputs are ids has few distinct bad requests. */
function getRequestCount({ parameters = [], requestBody }, validRequest) {
  const hasRichInput =
    requestBody || validRequest.init || parameters.some((parameter) => parameter.in === 'query');
  return hasRichInput ? run.requestsPerRound : Math.ceil(run.requestsPerRound / 8);
}

function findAuthorizedCaller({ expected }) {
  const callers = ['owner', 'activeStaff', ...Object.keys(expected)];
  return (
    callers.find((caller) => expected[caller] < 400) ??
    callers.find((caller) => expected[caller] !== 401) ??
    'anonymous'
  );
}

function listLoggedErrors() {
  return server.logLines.filter((line) => line.startsWith('{"level":50'));
}

beforeEach(() => {
  server.logLines.length = 0;
});

afterAll(() => {
  if (run !== QUICK_RUN) console.log(`${operations.length} routes, DRILL_SEED=${run.seed}`, countsByOutcome);
});

test.each(operations.map((entry, index) => [...entry, index]))(
  '%s answers bad requests without a server error',
  async (route, operation, routeIndex) => {
    const accessCase = accessCases.find((candidate) => candidate.route === route);
    for (let roundIndex = 0; roundIndex < run.roundCount; roundIndex += 1) {
      await server.database.delete(rateLimits);
      scenario ??= await createScenario();
      const { callers, documentId, jobId, applicationId, activeMembershipId } = scenario;
      const recordIds = [callers.owner.user.id, documentId, jobId, applicationId, activeMembershipId];
      const client = callers[findAuthorizedCaller(accessCase)];
      const validRequest = (await accessCase.buildRequest?.(scenario)) ?? {};
      const arbitrary = createBadRequestArbitrary(route, operation, validRequest, recordIds);
      const requestCount = getRequestCount(operation, validRequest);

      for (const { path, init } of sampleRound(arbitrary, routeIndex, roundIndex, requestCount)) {
        const { status } = await client.sendRequest(path, init);
        countOutcome(status);
        if (status === 429) await server.database.delete(rateLimits);
        if (status < 400 && init.method !== 'GET') scenario = undefined;
        const description = `${inspect({ path, ...init }, { maxStringLength: 500 })} ${listLoggedErrors()}`;
        expect(status, description).toBeLessThan(500);
      }
    }
  },
);

test('message:send answers bad payloads without a server error', async () => {
  const schema = z.toJSONSchema(messageSendSchema, { io: 'input' });
  for (let roundIndex = 0; roundIndex < run.roundCount; roundIndex += 1) {
    const { owner, activeStaff } = (await createScenario()).callers;
    const { id: threadId } = await getThread(owner, activeStaff);
    const { socket } = await connectSocket(server.url, owner);
    const arbitrary = createBadJsonArbitrary(schema, buildDraft({ threadId }), [threadId]).filter(
      (json) => !DEEP_NESTING_PATTERN.test(json),
    );

    for (const json of sampleRound(arbitrary, operations.length, roundIndex)) {
      const { error } = await socket.emitWithAck('message:send', JSON.parse(json));
      countOutcome(`socket ${error?.code ?? 'accepted'}`);
      expect(error?.code, `${json.slice(0, 500)} ${listLoggedErrors()}`).not.toBe('internal_error');
    }
  }
});
