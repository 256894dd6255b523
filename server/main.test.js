import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { once } from 'node:events';
import http from 'node:http';
import { generate } from 'selfsigned';
import request from 'supertest';
import { startMailCatcher } from '../dev/server/mailCatcher.js';
import { createApiClient, refusal } from '../test/support/apiClient.js';
import { runScript, startScript } from '../test/support/runScript.js';
import { createScratchFolder } from '../test/support/scratchFolder.js';
import { createTestDatabase } from '../test/support/testDatabase.js';

const database = await createTestDatabase();
const smtp = await startMailCatcher(() => {});
after(() => Promise.all([database.drop(), smtp.stop()]));

const MAIN = ['server/main.js'];
const VIA_PROXY = { 'X-Forwarded-Proto': 'https' };
const SETTINGS = {
  DATABASE_URL: database.url,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'hello@tenleaf.test',
  SUPPORT_EMAIL: 'support@tenleaf.test',
  LISTEN_ADDRESS: '127.0.0.1',
  PORT: '0',
  TRUST_PROXY: '1',
};

async function startProduction(context, changes) {
  const { child, ended } = startScript(MAIN, { ...SETTINGS, ...changes });
  context.after(() => child.kill() && ended);
  const failure = ended.then(({ stderr }) => assert.fail(stderr));
  const [firstLine] = await Promise.race([once(child.stdout, 'data'), failure]);
  const { port } = JSON.parse(firstLine);
  return { child, ended, port, url: `http://127.0.0.1:${port}` };
}

test('behind a proxy', async (context) => {
  const { url, port } = await startProduction(context);
  const api = createApiClient(url);
  const signUp = () =>
    api.post('/auth/sign-up', { email: 'a@example.com', password: 'purple kettle' });

  await context.test('plain HTTP is refused, health aside', async () => {
    await api.get('/health').expect(200);
    await refusal(signUp(), 403, 'httpsRequired');
    await refusal(request(url).get('/'), 403, 'httpsRequired');
  });

  await context.test('replies carry HSTS, and a policy that allows no other host', async () => {
    const { headers } = await request(url).get('/').set(VIA_PROXY);
    assert.match(headers['strict-transport-security'], /max-age=31536000/);
    assert.match(
      headers['content-security-policy'],
      /^default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
    );
    assert.equal(headers['access-control-allow-origin'], undefined);
  });

  await context.test("the dev store's receipts buy nothing", async () => {
    const { body } = await signUp().set(VIA_PROXY).expect(200);
    const call = createApiClient(url, body.token).post('/slots/receipts', {
      receipt: 'dev:1:4102444800000:live',
    });
    await refusal(call.set(VIA_PROXY), 402, 'purchaseRefused');
  });

  await context.test('a taken port stops a second server with one line', async () => {
    const { code, stderr } = await runScript(MAIN, { ...SETTINGS, PORT: port });
    assert.equal(code, 1);
    assert.match(stderr, /^Port \d+ is taken.*PORT.*\n$/);
  });
});

test('with its own certificate it speaks HTTPS', async (context) => {
  const altNames = [{ type: 7, ip: '127.0.0.1' }];
  const pems = await generate(null, {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  const folder = createScratchFolder();
  const { port } = await startProduction(context, {
    TRUST_PROXY: '',
    TLS_CERT_FILE: folder.write('cert.pem', pems.cert),
    TLS_KEY_FILE: folder.write('key.pem', pems.private),
  });
  const call = createApiClient(`https://127.0.0.1:${port}`).get('/children').ca(pems.cert);
  await refusal(call, 401, 'unauthorized');
});

test('on SIGTERM it finishes the call under way, and then exits cleanly', async (context) => {
  const { child, ended, url } = await startProduction(context);
  const call = http.request(`${url}/api/v1/auth/sign-up`, {
    method: 'POST',
    headers: { ...VIA_PROXY, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(call, 'continue');
  child.kill('SIGTERM');
  call.end(JSON.stringify({ email: 'late@example.com', password: 'purple kettle' }));

  const [response] = await once(call, 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal((await ended).code, 0);
});

test("a database that can't be used stops it with one line", async () => {
  const DATABASE_URL = database.url.replace('tenleaf_test_', 'tenleaf_missing_');
  const { code, stderr } = await runScript(MAIN, { ...SETTINGS, DATABASE_URL });
  assert.equal(code, 1);
  assert.match(stderr, /^Can't use the database at DATABASE_URL.*\n$/);
});
