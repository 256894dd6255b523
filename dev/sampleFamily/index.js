import { findParentByEmail, signUp } from '@tenleaf/server/accounts/credentials.js';
import { addChild } from '@tenleaf/server/children/commands.js';
import { grantSlot } from '@tenleaf/server/slots/grants.js';

const LOGIN = { email: 'sample@tenleaf.test', password: 'ten green leaves' };

/** Makes the sample family unless it is there already, and gives its login. */
export async function seedSampleFamily(context) {
  if (await findParentByEmail(context, LOGIN.email)) return LOGIN;

  const { parent } = await signUp(context, LOGIN);
  await grantSlot(context, parent.id, { months: 12 });
  await addChild(context, parent.id, { nickname: 'Mina', schoolGrade: 3, avatarKey: 'hexagon' });
  return LOGIN;
}
