import { AVATAR_KEYS } from '@tenleaf/rules/schemas';
import { subDays } from 'date-fns/subDays';
import { button, heading, openAs, openParentArea, row, words } from './app.js';
import { tab } from './tourDashboard.js';
import { planOnly } from './tourSession.js';

const NICKNAMES = [
  'Mina',
  'Wilhelmina Rosalinde',
  'Theo',
  'W'.repeat(20),
  'Ada',
  'Jo',
  'Sol',
  'Zoë',
];
const CHILDREN = '**/api/v1/children';

async function beforeAnyChild(page, family, visit) {
  const held = [];
  await page.route(CHILDREN, (route) => held.push(route));
  await Promise.all([page.waitForRequest(CHILDREN), openAs(page, family)]);
  await visit('picker-loading', page.getByLabel('Loading'));
  await page.route(CHILDREN, (route) => route.abort());
  await held[0].abort();
  await visit('picker-offline', heading(page, 'You’re offline'));
  await page.unroute(CHILDREN);
  await page.reload();
  await visit('picker-no-children', heading(page, 'Add your first child'));
}

async function addEightChildren(server, family) {
  const children = [];
  for (const [index, nickname] of NICKNAMES.entries()) {
    children.push(await family.addChild({ nickname, avatarKey: AVATAR_KEYS[index] }));
  }
  const expiresAt = subDays(server.clock.now(), 20);
  await server.database.models.Slot.update({ expiresAt }, { where: { id: children[1].slotId } });
  return children;
}

async function childTroubles(page, visit) {
  await visit('picker-eight-children', row(page, 'Zoë'));
  await row(page, NICKNAMES[1]).click();
  await visit('home-expired', button(page, 'Ask a parent'));
  await button(page, 'Back').click();

  await row(page, NICKNAMES[3]).click();
  await visit('home-long-nickname', words(page, '10 problems'));
  await button(page, 'Start').click();
  await visit('problem-no-picture', button(page, 'Skip'));
  await page.unrouteAll({ behavior: 'wait' });

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await visit('another-tab', heading(secondTab, 'Tenleaf is open in another tab'));
  await secondTab.close();
}

async function parentTroubles({ page, faults }, family, visit) {
  await page.goto('/?no-store');
  await openParentArea(page, family);
  await tab(page, NICKNAMES[1]).click();
  await visit('dashboard-expired', button(page, 'Renew the slot'));
  await button(page, 'Manage children').click();
  await visit('manage-eight-children', row(page, 'Zoë'));
  await button(page, 'Back').click();
  await button(page, 'Renew the slot').click();
  await visit('subscription-no-store', button(page, 'Check for new slots'));
  await button(page, 'Back').click();

  await page.route('**/dashboard?*', (route) => route.fulfill({ status: 503 }));
  await tab(page, 'Theo').click();
  await visit('dashboard-error', button(page, 'Try again'));

  await page.route('**/dashboard?*', async (route) => {
    const figures = await (await route.fetch()).json();
    await route.fulfill({ json: { ...figures, currentUnit: null } });
  });
  const faultsBefore = faults.length;
  await button(page, 'Try again').click();
  await visit('screen-that-throws', heading(page, 'Something got tangled'));
  faults.splice(faultsBefore);
}

/** Loading, empty, offline, failed and overfull screens. */
export async function tourTroubles({ page, server, faults }, visit) {
  const family = await server.signUp();
  await beforeAnyChild(page, family, visit);

  const children = await addEightChildren(server, family);
  await planOnly(page, children[3], (problems) =>
    problems.map((problem) => ({ ...problem, figure: { type: 'fromANewerVersion' } })),
  );
  await page.reload();
  await childTroubles(page, visit);
  await parentTroubles({ page, faults }, family, visit);
}
