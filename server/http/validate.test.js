import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { fieldsAtFault, refusal } from '../../test/support/apiClient.js';
import { callRoute, familyWithSamples, sampleInput } from '../../test/support/sampleCalls.js';
import { startTestServer } from '../../test/support/testServer.js';
import { routes } from '../routes.js';

const server = await startTestServer();
after(server.stop);
const { api, samples } = await familyWithSamples(server);

const around = (bad) => fc.tuple(fc.string(), bad, fc.string()).map((parts) => parts.join(''));
const badInAddress = around(fc.constantFrom('\0'));
const badInBody = fc.oneof(
  around(fc.constantFrom('\0', '\ud800', 'x'.repeat(20_001))),
  fc.constantFrom(null, -1, 2 ** 31, 1e308, { toString: 1 }, { constructor: 1 }, { length: 99 }),
  fc.array(fc.jsonValue(), { minLength: 1 }),
  fc.dictionary(fc.string(), fc.jsonValue()),
);
const anything = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.integer(),
  fc.date({ noInvalidDate: true }),
);

/** Each field of a route's input, as its `name` and how to `set` it. */
function fieldsOf({ schemas }) {
  const fields = Object.entries(schemas).flatMap(([part, schema]) =>
    Object.keys(schema.fields).map((name) => ({
      part,
      name,
      set: (input, value) => (input[part][name] = value),
    })),
  );
  const ofAttempt = schemas.body?.fields.attempts ? Object.keys(samples.attempts[0]) : [];
  return fields.concat(
    ofAttempt.map((name) => ({
      part: 'body',
      name: `attempts[0].${name}`,
      set: ({ body }, value) => (body.attempts[0][name] = value),
    })),
  );
}

function callWith(route, field, value) {
  const input = sampleInput(route, { ...samples, clientId: crypto.randomUUID() });
  field.set(input, value);
  return callRoute(route.access === 'open' ? server.api : api, route, input);
}

const forAll = (values, check, numRuns) =>
  fc.assert(fc.asyncProperty(values, check), { seed: 1, numRuns });

for (const route of routes.filter(({ schemas }) => schemas)) {
  test(`${route.method} ${route.path} names a malformed field, and never fails`, async () => {
    for (const field of fieldsOf(route)) {
      const isNamed = async (value) => {
        const named = await fieldsAtFault(callWith(route, field, value));
        assert.ok(named.length && named.every((name) => name.startsWith(field.name)), `${named}`);
      };
      const neverFails = async (value) =>
        assert.ok((await callWith(route, field, value)).status < 500, field.name);

      await forAll(
        field.part === 'body' ? badInBody : badInAddress,
        isNamed,
        field.part === 'body' ? 20 : 3,
      );
      if (field.part === 'body') await forAll(anything, neverFails, 10);
    }
  });
}

test('a body that is missing, not JSON or too large is refused on every route that reads one', async () => {
  for (const route of routes.filter(({ schemas }) => schemas?.body)) {
    const { params } = sampleInput(route, samples);
    const send = (text) => callRoute(api, route, { params }).type('json').send(text);

    for (const text of [
      '{"email":',
      'null',
      '"text"',
      '[]',
      '['.repeat(30_000) + ']'.repeat(30_000),
    ]) {
      assert.deepEqual(await fieldsAtFault(send(text)), ['body']);
    }
    assert.deepEqual(await fieldsAtFault(send('{}').type('text')), ['body']);
    assert.deepEqual(await fieldsAtFault(callRoute(api, route, { params })), ['body']);
    await refusal(send(`{"text":"${'x'.repeat(70_000)}"}`), 413, 'tooLarge');
  }
});

test('unknown fields are ignored, whatever they are called', async () => {
  const body = '{"constructor":1,"__proto__":{"schoolGrade":6},"extra":true}';
  const call = api.patch(`/children/${samples.id}?toString=1`).type('json').send(body);
  assert.equal((await call.expect(200)).body.id, samples.id);
});

test('a repeated query field, and an address that cannot be decoded, are refused', async () => {
  const twice = api.get(`/children/${samples.id}/plan?timeZone=UTC&timeZone=UTC`);
  assert.deepEqual(await fieldsAtFault(twice), ['timeZone']);
  assert.deepEqual(await fieldsAtFault(api.delete('/children/%E0%A4')), ['path']);
});
