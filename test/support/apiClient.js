import request from 'supertest';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** `client.post('/children', body)` and the like, each a supertest request under /api/v1. */
export function createApiClient(serverUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const call = (method) => (path, body) =>
    request(serverUrl)[method](`/api/v1${path}`).set(headers).send(body);
  return Object.fromEntries(METHODS.map((method) => [method, call(method)]));
}
