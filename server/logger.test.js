import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createCaughtLog } from '../test/support/standIns.js';
import { startTestServer } from '../test/support/testServer.js';

const { lines, logger } = createCaughtLog();
const server = await startTestServer({ logger });
after(server.stop);

test('logs say what happened, and hold nothing about a family, even when things fail', async () => {
  const family = await server.signUp();
  const { api, email, password, token } = family;
  const nickname = 'Zebedee';
  const child = await family.addChild({ nickname });

  await api.post('/auth/forgot-password', { email });
  const [code] = server.mailer.sent[0].text.match(/\d{8}/);
  await api.post('/auth/reset-password', { email, code, password: 'password123' }).expect(400);
  await api.post('/auth/sign-up', { email, password }).expect(409);
  await api.post('/auth/sign-in').type('json').send(`{"password":"${password}"`).expect(400);
  await api.get(`/${nickname}?token=${token}&email=${email}`).expect(404);

  server.mailer.isDown = true;
  await api.post('/auth/forgot-password', { email }).expect(204);
  // PostgreSQL's complaint about this quotes the nickname.
  await server.database.query('ALTER TABLE children ADD CHECK (nickname::int > 0) NOT VALID');
  const failed = await api.patch(`/children/${child.id}`, { readAloud: true }).expect(500);

  const written = lines.join('') + failed.text;
  assert.deepEqual(
    [email, password, token, code, nickname].filter((secret) => written.includes(secret)),
    [],
  );

  const entries = lines.map((line) => JSON.parse(line));
  assert.equal(entries.find(({ route }) => route === '/auth/sign-up').status, 409);
  assert.equal(entries.find(({ msg }) => msg === 'job failed').job, 'mailResetCode');
  const { error } = entries.find(({ msg }) => msg === 'request failed');
  assert.equal(error.code, '22P02');
  assert.ok(error.stack.length);
});
