import assert from 'node:assert/strict';
import { deviceOfNewChild } from './apiDevice.js';

/** A new family, with a good value of its own for each field that a route requires. */
export async function familyWithSamples(server) {
  const device = await deviceOfNewChild(server);
  const { family, child } = device;
  const { session } = await device.play(7);
  const course = await server.context.catalog.current();
  const samples = {
    ...child,
    ...device.upload(await device.next()),
    email: family.email,
    password: family.password,
    currentPassword: family.password,
    code: '01234567',
    text: 'More clocks, please.',
    receipt: `dev:${child.id}:4102444800000:live`,
    clientId: 'a-new-session',
    sessionId: session.id,
    before: session.id,
    name: course.unitById.get(child.currentUnitId).chapter,
  };
  await family.api.post('/slots/receipts', samples).expect(200);
  return Object.assign(family, { samples });
}

/** A valid `{ params, query, body }` for a route. */
export function sampleInput({ schemas = {}, path }, samples) {
  const input = {};
  for (const [part, schema] of Object.entries(schemas)) {
    input[part] = Object.fromEntries(
      Object.keys(schema.fields).map((name) => [name, samples[name]]),
    );
    assert.ok(schema.isValidSync(input[part]), `${path} needs a sample for its ${part}`);
  }
  return structuredClone(input);
}

export function callRoute(api, { method, path }, { params, query = {}, body }) {
  const address = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return api[method](address, body).query(query);
}
