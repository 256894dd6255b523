import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that delivers nothing, and hands each mail to `onMail`. */
export async function startMailCatcher(onMail) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(async (stream, _session) => {
      const { to, replyTo, subject, text } = await PostalMime.parse(await buffer(stream));
      onMail({ to: to[0].address, replyTo: replyTo?.[0].address, subject, text: text.trim() });
    }),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
