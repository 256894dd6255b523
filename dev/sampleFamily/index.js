import { findParentByEmail, signUp } from '@tenleaf/server/accounts/credentials.js';
import { addChild } from '@tenleaf/server/children/commands.js';
import { grantSlot } from '@tenleaf/server/slots/grants.js';
import { playHistory } from './playHistory.js';
import { SAMPLE_CHILDREN } from './stories.js';

const LOGIN = { email: 'sample@tenleaf.test', password: 'ten green leaves' };

/** Gives a parent children, each with a slot and the history that their story tells. */
export async function addSampleChildren(context, parentId, stories = SAMPLE_CHILDREN) {
  for (const story of stories) {
    await grantSlot(context, parentId, { months: 12 });
    const child = await addChild(context, parentId, story.profile);
    await playHistory(context, { parentId, childId: child.id }, story);
  }
}

/** Makes the sample family unless it is there already, and gives its login. */
export async function seedSampleFamily(context) {
  if (await findParentByEmail(context, LOGIN.email)) return LOGIN;
  const { parent } = await signUp(context, LOGIN);
  await addSampleChildren(context, parent.id);
  return LOGIN;
}
