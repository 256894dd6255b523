import { createTransport } from 'nodemailer';

/** A mailer is `send({ to, replyTo, subject, text })`, which rejects if the mail was not taken. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  // Nodemailer reads options from the address, and by default waits ten minutes on a silent server.
  const url = new URL(smtpUrl);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, 15_000);
  }
  const transport = createTransport(url.href, { from: mailFrom });
  return { send: (mail) => transport.sendMail(mail) };
}
