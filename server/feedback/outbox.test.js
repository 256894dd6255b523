import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { times } from '../../test/support/apiClient.js';
import { createCaughtLog } from '../../test/support/standIns.js';
import { startTestServer } from '../../test/support/testServer.js';
import { mailDueFeedback } from './outbox.js';

const server = await startTestServer({
  logger: createCaughtLog().logger,
  settings: { poolSize: 4 },
});
after(server.stop);
const { clock, context, mailer } = server;

async function sendFeedback(text) {
  const { api, email } = await server.signUp();
  await api.post('/feedback', { text }).expect(204);
  await context.background.settled();
  return { to: 'support@tenleaf.test', replyTo: email, subject: 'Tenleaf feedback', text };
}

test('feedback is stored, and mailed to support as it was written', async () => {
  const text = 'More clocks, please!\nBcc: <b>everyone</b>';
  const mail = await sendFeedback(text);
  assert.deepEqual(mailer.sent.splice(0), [mail]);
  assert.equal(await server.database.models.Feedback.count({ where: { text } }), 1);
});

test('feedback outlasts a mail outage, and is sent once however many instances retry', async () => {
  mailer.isDown = true;
  const mail = await sendFeedback('The mail server was down.');
  mailer.isDown = false;
  assert.deepEqual(mailer.sent, []);

  for (const expected of [[mail], []]) {
    clock.advance({ minutes: 5 });
    await Promise.all(times(4, () => mailDueFeedback(context)));
    assert.deepEqual(mailer.sent.splice(0), expected);
  }
});
