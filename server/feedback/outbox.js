import { addMinutes } from 'date-fns/addMinutes';

const RETRY_MINUTES = 5;

/**
 * Mails the feedback that has waited longest, and gives true if there was any. Moving its due time
 * first keeps other instances off it, and is the retry if the mail fails or this server dies.
 */
export async function mailDueFeedback({ database, clock, mailer, settings }) {
  const now = clock.now();
  const [due] = await database.query(
    `UPDATE feedback SET mail_due_at = $retryAt FROM parents
     WHERE parents.id = parent_id AND feedback.id = (
       SELECT id FROM feedback WHERE mail_due_at <= $now
       ORDER BY mail_due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     ) RETURNING feedback.id, text, auth_subject AS email`,
    { now, retryAt: addMinutes(now, RETRY_MINUTES) },
  );
  if (!due) return false;

  const { id, text, email } = due;
  await mailer.send({
    to: settings.supportEmail,
    replyTo: email,
    subject: 'Tenleaf feedback',
    text,
  });
  await database.models.Feedback.update({ mailDueAt: null }, { where: { id } });
  return true;
}

export async function sendFeedback(context, parentId, { text }) {
  const now = context.clock.now();
  await context.database.models.Feedback.create({ parentId, text, createdAt: now, mailDueAt: now });
  context.background.run(mailDueFeedback.name, () => mailDueFeedback(context));
}
