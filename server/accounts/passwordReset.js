import { randomInt } from 'node:crypto';
import { LIMITS } from '@tenleaf/rules/schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { invalidFields } from '../http/errors.js';
import { findParentByEmail, replacePassword } from './credentials.js';
import { withFamilyLock } from './lockFamily.js';
import { hashNewPassword, hashSecret, matchesSecret } from './passwords.js';
import { issueToken } from './tokens.js';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const randomCode = () =>
  Array.from({ length: LIMITS.resetCode.length }, () => randomInt(10)).join('');

const resetMail = (to, code) => ({
  to,
  subject: 'Your Tenleaf reset code',
  text: [
    `Type this code in Tenleaf to choose a new password:`,
    code,
    `It works once, for the next ${CODE_MINUTES} minutes.`,
    `If you didn't ask for it, ignore this mail. Your password is unchanged.`,
  ].join('\n\n'),
});

/** A new code replaces the last. The reply waits for nothing that tells a known address apart. */
export async function requestReset(context, { email }) {
  const { database, clock, mailer, background } = context;
  const code = randomCode();
  const [stored] = await database.query(
    `INSERT INTO reset_codes (parent_id, hash, expires_at, tries)
     SELECT id, $hash, $expiresAt, 0 FROM parents WHERE auth_subject = $email
     ON CONFLICT (parent_id) DO UPDATE SET hash = $hash, expires_at = $expiresAt, tries = 0
     RETURNING parent_id`,
    { email, hash: await hashSecret(code), expiresAt: addMinutes(clock.now(), CODE_MINUTES) },
  );
  if (stored) background.run('mailResetCode', () => mailer.send(resetMail(email, code)));
}

/** Uses up one try, and gives the hash to compare with if the code is still good. */
async function takeTry({ database, clock }, parentId) {
  const [code] = await database.query(
    `UPDATE reset_codes SET tries = tries + 1
     WHERE parent_id = $parentId AND tries < ${CODE_TRIES} AND expires_at > $now RETURNING hash`,
    { parentId, now: clock.now() },
  );
  return code?.hash;
}

const wrongCode = () =>
  invalidFields({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });

export async function resetPassword(context, { email, code, password }) {
  const { ResetCode } = context.database.models;
  // First, so that choosing too common a password costs no try.
  const passwordHash = await hashNewPassword(password);
  const parentId = (await findParentByEmail(context, email))?.id ?? null;
  const hash = await takeTry(context, parentId);
  if (!(await matchesSecret(hash, code))) throw wrongCode();

  return withFamilyLock(context, parentId, async (transaction, parent) => {
    const wasUnused = await ResetCode.destroy({ where: { parentId, hash }, transaction });
    if (!wasUnused) throw wrongCode();
    await replacePassword(context, parent, { passwordHash }, transaction);
    return issueToken(context, parent, transaction);
  });
}
