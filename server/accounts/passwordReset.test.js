import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createApiClient, fieldsAtFault, statusesOf, times } from '../../test/support/apiClient.js';
import { startTestServer } from '../../test/support/testServer.js';
import { createSmtpMailer } from '../mailer.js';

const inbox = [];
const smtp = await startMailCatcher((mail) => inbox.push(mail));
const server = await startTestServer({
  now: '2026-10-26T12:00:00Z',
  mailer: createSmtpMailer({ smtpUrl: smtp.url, mailFrom: 'Tenleaf <hello@tenleaf.test>' }),
});
after(() => Promise.all([server.stop(), smtp.stop()]));

const NEW_PASSWORD = 'purple kettle drum';

async function askForCode(email) {
  await server.api.post('/auth/forgot-password', { email }).expect(204);
  await server.context.background.settled();
  return inbox.findLast(({ to }) => to === email)?.text.match(/\d{8}/)[0];
}

async function forgetfulFamily() {
  const family = await server.signUp();
  return { ...family, code: await askForCode(family.email) };
}

const reset = ({ email, code }, password = NEW_PASSWORD) =>
  server.api.post('/auth/reset-password', { email, code, password });

const guess = ({ email, code }) =>
  reset({ email, code: code.replace(/^./, (digit) => (Number(digit) + 1) % 10) });

test('the mailed code sets a new password, signs in and ends the other tokens', async () => {
  const family = await forgetfulFamily();
  const stored = await server.database.models.ResetCode.findByPk(family.parentId);
  assert.match(stored.hash, /^\$argon2id/);

  const { body } = await reset(family).expect(200);
  await createApiClient(server.url, body.token).get('/children').expect(200);
  await family.api.get('/children').expect(401);
  await server.api
    .post('/auth/sign-in', { email: family.email, password: NEW_PASSWORD })
    .expect(200);
});

test('an unknown address gets the same replies, and no mail', async () => {
  assert.equal(await askForCode('nobody@example.com'), undefined);
  const unknown = await guess({ email: 'nobody@example.com', code: '01234567' }).expect(400);
  await guess(await forgetfulFamily()).expect(400, unknown.body);
});

test('a code works once, even if it is sent twice at once', async () => {
  const family = await forgetfulFamily();
  assert.deepEqual(await statusesOf([reset(family), reset(family)]), [200, 400]);
});

test('a code lasts ten minutes', async () => {
  const [quick, slow] = [await forgetfulFamily(), await forgetfulFamily()];
  server.clock.advance({ minutes: 9, seconds: 59 });
  await reset(quick).expect(200);
  server.clock.advance({ seconds: 1 });
  assert.deepEqual(await fieldsAtFault(reset(slow)), ['code']);
});

test('a code has five tries', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const family = await forgetfulFamily();
    await Promise.all(times(wrongTries, () => guess(family).expect(400)));
    await reset(family).expect(status);
  }
});

test('choosing too common a password costs no try', async () => {
  const family = await forgetfulFamily();
  await Promise.all(times(5, () => reset(family, 'password123').expect(400)));
  await reset(family).expect(200);
});

test("a new code replaces the last, and another account's is no use", async () => {
  const [family, other] = [await forgetfulFamily(), await forgetfulFamily()];
  const code = await askForCode(family.email);
  await reset(family).expect(400);
  await reset({ ...family, code: other.code }).expect(400);
  await reset({ ...family, code }).expect(200);
});
