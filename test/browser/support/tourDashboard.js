import { addSampleChildren } from '../../../dev/sampleFamily/index.js';
import { button, heading, openAs, openParentArea, row, words } from './app.js';

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

const STRUGGLER = {
  profile: { nickname: 'Wilhelmina Rosalinde', schoolGrade: 5, avatarKey: 'star' },
  sessions: 26,
  days: 28,
  checkScores: [9],
  leavesEvery: 3,
  score: ({ turn }) => 3 + (turn % 3),
};

/** Shows each dashboard screen and state in turn. */
export async function tourDashboard({ page, server }, look) {
  async function visit(name, target, landmark) {
    await target?.click();
    await look(name, landmark);
  }
  async function visitAndReturn(...stop) {
    await visit(...stop);
    await button(page, 'Back').click();
    await heading(page, 'Progress').waitFor();
  }

  const family = await server.signUp();
  await openAs(page, family);
  await openParentArea(page, family);
  await visit('dashboard-no-children', null, words(page, /^Their progress will show/));

  await addSampleChildren(server.context, family.parentId);
  await addSampleChildren(server.context, family.parentId, [STRUGGLER]);
  await family.addChild({ nickname: 'Sol', schoolGrade: 2, avatarKey: 'circle' });
  await page.reload();
  await openParentArea(page, family);

  await visit('dashboard', null, heading(page, 'Grade changes'));
  await visitAndReturn('chapter', row(page, 'Fractions').first(), heading(page, 'Latest misses'));
  await visitAndReturn('mistake', row(page, '.* times since').first(), words(page, 'Try at home'));
  await visitAndReturn('grade-change', row(page, '4→3'), heading(page, 'Where it landed'));
  await visitAndReturn('course', row(page, 'Unit \\d'), words(page, 'Current unit'));
  await visitAndReturn(
    'session-log',
    button(page, 'See all sessions'),
    button(page, 'Show earlier'),
  );
  await visitAndReturn(
    'session-answers',
    row(page, '.*, Today ·').first(),
    row(page, 'Problem 1,'),
  );

  await tab(page, 'Theo').click();
  await visit('dashboard-ahead', tab(page, 'All'), words(page, /over 33 sessions/));
  await visit(
    'dashboard-struggling',
    tab(page, STRUGGLER.profile.nickname),
    words(page, 'Below school grade 5'),
  );
  await visitAndReturn('grade-changes', button(page, 'See all grade changes'), row(page, '5→4'));

  const held = [];
  await page.route('**/dashboard?*', (route) => held.push(route), { times: 1 });
  await Promise.all([page.waitForRequest('**/dashboard?*'), tab(page, 'Sol').click()]);
  await visit('dashboard-loading', null, page.getByLabel('Loading'));
  await held[0].abort();
  await visit('dashboard-offline', null, heading(page, 'You’re offline'));
  await visit(
    'dashboard-no-sessions',
    button(page, 'Try again'),
    heading(page, 'No finished sessions yet'),
  );
}
