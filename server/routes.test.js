import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiClient, refusal } from '../test/support/apiClient.js';
import { readFamilyRows } from '../test/support/familyRows.js';
import { callRoute, familyWithSamples, sampleInput } from '../test/support/sampleCalls.js';
import { startTestServer } from '../test/support/testServer.js';
import { routes } from './routes.js';

const server = await startTestServer({ now: '2026-10-26T12:00:00Z' });
after(server.stop);

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;
const withAccess = (...kinds) => routes.filter(({ access }) => kinds.includes(access));
const childRoutes = routes.filter(({ path }) => path.startsWith('/children/:id'));
const call = (api, route, samples) => callRoute(api, route, sampleInput(route, samples));

test('only signing up, signing in, resetting and health are open', async () => {
  assert.deepEqual(withAccess('open').map(nameOf), [
    'GET /health',
    'POST /auth/sign-up',
    'POST /auth/sign-in',
    'POST /auth/forgot-password',
    'POST /auth/reset-password',
  ]);
  const { samples } = await familyWithSamples(server);
  for (const route of withAccess('signedIn', 'recent')) {
    for (const token of [undefined, 'made-up']) {
      await refusal(call(createApiClient(server.url, token), route, samples), 401, 'unauthorized');
    }
  }
});

test('changing or deleting a child, and exporting or deleting the account, need a recent sign-in', async () => {
  assert.deepEqual(withAccess('recent').map(nameOf), [
    'GET /account/export',
    'DELETE /account',
    'PATCH /children/:id',
    'DELETE /children/:id',
    'PUT /children/:id/slot',
  ]);
  const family = await familyWithSamples(server);
  server.clock.advance({ minutes: 15 });
  await family.api.get('/account/export').expect(200);
  server.clock.advance({ seconds: 1 });
  for (const route of withAccess('recent')) {
    await refusal(call(family.api, route, family.samples), 403, 'recentSignInNeeded');
  }
  await family.signIn();
  await family.api.get('/account/export').expect(200);
});

test("no route serves or changes another family's data", async () => {
  const { samples: theirs, parentId } = await familyWithSamples(server);
  const theirMarks = new RegExp(
    [parentId, theirs.email, theirs.id, theirs.slotId, theirs.sessionId].join('|'),
  );
  const rowsBefore = Object.values(await readFamilyRows(server.database)).flat();

  for (const route of withAccess('signedIn', 'recent')) {
    const { api, samples: own } = await familyWithSamples(server);
    if (childRoutes.includes(route)) await refusal(call(api, route, theirs), 404, 'childNotFound');

    // The caller's own child, with every other id from the other family.
    const { status, text } = await call(api, route, { ...theirs, id: own.id });
    assert.doesNotMatch(text, theirMarks, nameOf(route));
    const { params, body } = sampleInput(route, theirs);
    const namesTheirRecord = params?.sessionId ?? body?.planId ?? body?.slotId ?? body?.receipt;
    assert.match(`${status}`, namesTheirRecord ? /^4/ : /^[24]/, nameOf(route));
  }

  const rowsAfter = new Set(Object.values(await readFamilyRows(server.database)).flat());
  assert.deepEqual(
    rowsBefore.filter((row) => !rowsAfter.has(row)),
    [],
  );
  const isTheirs = (row) => theirMarks.test(row);
  assert.deepEqual([...rowsAfter].filter(isTheirs), rowsBefore.filter(isTheirs));
});

test('a deleted child is gone from every route', async () => {
  const { api, samples } = await familyWithSamples(server);
  await api.delete(`/children/${samples.id}`).expect(204);
  for (const route of childRoutes) await refusal(call(api, route, samples), 404, 'childNotFound');
});
