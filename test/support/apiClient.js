import assert from 'node:assert/strict';
import request from 'supertest';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** `client.post('/children', body)` and the like, each a supertest request under /api/v1. */
export function createApiClient(serverUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const call = (method) => (path, body) =>
    request(serverUrl)[method](`/api/v1${path}`).set(headers).send(body);
  return Object.fromEntries(METHODS.map((method) => [method, call(method)]));
}

/** Asserts that a call is refused with this status and code, and gives the error. */
export async function refusal(call, status, code) {
  const response = await call;
  assert.deepEqual([response.status, response.body.error?.code], [status, code]);
  return response.body.error;
}

/** Asserts that a call fails validation, and gives the names of the fields at fault. */
export const fieldsAtFault = async (call) =>
  Object.keys((await refusal(call, 400, 'validation')).fields).sort();

/** Makes the calls at once, and gives their statuses from lowest to highest. */
export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status).sort();

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
