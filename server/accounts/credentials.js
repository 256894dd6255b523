import { Op, UniqueConstraintError } from 'sequelize';
import { ApiError, invalidFields } from '../http/errors.js';
import { withFamilyLock } from './lockFamily.js';
import { hashNewPassword, matchesSecret } from './passwords.js';
import { endToken, issueToken } from './tokens.js';

export const findParentByEmail = ({ database }, email) =>
  database.models.Parent.findOne({ where: { email } });

export async function signUp(context, { email, password }) {
  const { database, clock } = context;
  const fields = { email, passwordHash: await hashNewPassword(password), createdAt: clock.now() };
  try {
    return await database.transaction(async (transaction) => {
      const parent = await database.models.Parent.create(fields, { transaction });
      return issueToken(context, parent, transaction);
    });
  } catch (error) {
    throw error instanceof UniqueConstraintError ? new ApiError('emailTaken') : error;
  }
}

/** `caller` is the holder of the token that was sent along, if any, which the new one replaces. */
export async function signIn(context, { email, password }, caller) {
  const known = await findParentByEmail(context, email);
  if (!(await matchesSecret(known?.passwordHash, password))) throw new ApiError('wrongCredentials');

  return withFamilyLock(context, known.id, async (transaction, parent) => {
    // The password may have been reset while it was being checked.
    if (parent.passwordHash !== known.passwordHash) throw new ApiError('wrongCredentials');
    if (caller) await endToken(context, caller, transaction);
    return issueToken(context, parent, transaction);
  });
}

/** Ends every other way in: any reset code, and each token but the one to keep. */
export async function replacePassword({ database }, parent, change, transaction) {
  const { passwordHash, keepTokenHash = null } = change;
  const { Token, ResetCode } = database.models;
  const parentId = parent.id;
  await parent.update({ passwordHash }, { transaction });
  await ResetCode.destroy({ where: { parentId }, transaction });
  await Token.destroy({ where: { parentId, hash: { [Op.ne]: keepTokenHash } }, transaction });
}

export async function changePassword(context, caller, { currentPassword, password }) {
  const wrongPassword = () =>
    invalidFields({ currentPassword: 'That isn’t your current password.' });
  const known = await context.database.models.Parent.findByPk(caller.parentId);
  if (!(await matchesSecret(known?.passwordHash, currentPassword))) throw wrongPassword();
  const change = { passwordHash: await hashNewPassword(password), keepTokenHash: caller.tokenHash };

  await withFamilyLock(context, known.id, async (transaction, parent) => {
    if (parent.passwordHash !== known.passwordHash) throw wrongPassword();
    await replacePassword(context, parent, change, transaction);
  });
}
