import { createApiDevice } from '../support/apiDevice.js';
import { button, heading, openAs, row, words } from './support/app.js';
import { expect, test as base } from './support/fixtures.js';
import {
  answerProblems,
  enterAnswer,
  feedback,
  openChildHome,
  playSession,
  problemOnShow,
  progress,
} from './support/play.js';

const test = base.extend({
  profile: [{}, { option: true }],

  /** Mina as another device sees her, over HTTP. */
  async mina({ server, family, profile, timezoneId }, provide) {
    const child = await family.addChild({ nickname: 'Mina', schoolGrade: 3, ...profile });
    await provide(createApiDevice({ server, family, child, timeZone: timezoneId }));
  },
});

const open = (page, { family, child }) => openChildHome(page, family, child);

const storedSessions = (server) =>
  server.database.models.Session.findAll({
    attributes: ['kind', 'status', 'correct', 'total'],
    order: ['endedAt'],
    raw: true,
  });

test('acceptance 3: ten answers end on the score, and one weekly dot fills', async ({
  page,
  server,
  mina,
}) => {
  await open(page, mina);
  await expect(words(page, '0 of 3 this week')).toBeVisible();
  await playSession(page, server, { correct: 8 });
  await expect(words(page, 'Saved')).toBeVisible();

  await button(page, 'Look at the 2 I missed').click();
  await expect(words(page, '1 of 2')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Got it').click();
  await button(page, 'Done').click();

  await expect(words(page, '1 of 3 this week')).toBeVisible();
  expect(await storedSessions(server)).toEqual([
    { kind: 'daily', status: 'completed', correct: 8, total: 10 },
  ]);
});

test('acceptance 6: 16 of 20 in a unit check makes the next unit current', async ({
  page,
  server,
  mina,
}) => {
  await mina.reachCheck();
  await open(page, mina);
  await playSession(page, server, { start: 'Unit check', correct: 16 });
  await expect(heading(page, 'You passed')).toBeVisible();
  await expect(words(page, 'Saved')).toBeVisible();

  const { units } = (await mina.family.api.get('/units')).body;
  const second = units.find(({ grade, order }) => grade === 3 && order === 2);
  expect((await mina.read('dashboard')).currentUnit.id).toBe(second.id);
  await button(page, 'Done').click();
  await expect(words(page, second.lessons[0].title)).toBeVisible();
});

test('acceptance 7: after 15 of 20 the retake waits for two reviews', async ({
  page,
  server,
  mina,
}) => {
  await mina.reachCheck();
  await open(page, mina);
  await playSession(page, server, { start: 'Unit check', correct: 15 });
  await expect(heading(page, 'Let’s review')).toBeVisible();
  await button(page, 'Done').click();

  await playSession(page, server, { start: 'Review', correct: 8 });
  await button(page, 'Done').click();
  await expect(words(page, '1 review')).toBeVisible();
  await expect(button(page, 'Unit check')).toBeHidden();

  await playSession(page, server, { start: 'Review', correct: 8 });
  await button(page, /^(Later|Done)$/).click();
  await button(page, 'Unit check').click();
  await expect(progress(page)).toHaveAccessibleName('Problem 1 of 20');
  await expect(button(page, 'Show me how')).toBeHidden();
});

test('five quick taps make one attempt, and leave the next problem alone', async ({
  page,
  server,
  mina,
}) => {
  await open(page, mina);
  await button(page, 'Start').click();
  const problem = await problemOnShow(page, server);
  await (await enterAnswer(page, problem, problem.answer)).click({ clickCount: 5 });

  await expect(progress(page)).toHaveAccessibleName('Problem 2 of 10');
  await expect(feedback(page)).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Stop').click();
  await expect.poll(() => server.database.models.Attempt.count()).toBe(1);
});

test('a session resumes after a reload, with nothing lost', async ({ page, server, mina }) => {
  await open(page, mina);
  await button(page, 'Start').click();
  await answerProblems(page, server, { count: 6 });
  await page.reload();

  await row(page, 'Mina').click();
  await expect(words(page, '4 problems to go')).toBeVisible();
  await button(page, 'Keep going').click();
  await answerProblems(page, server, { count: 4, correct: 3 });
  await expect(words(page, 'Saved')).toBeVisible();
  expect(await storedSessions(server)).toMatchObject([{ correct: 9, total: 10 }]);
});

test('the browser’s Back asks first, and Stop keeps the answers', async ({
  page,
  server,
  mina,
}) => {
  await open(page, mina);
  await button(page, 'Start').click();
  await answerProblems(page, server, { count: 2 });

  for (const choice of ['Keep going', 'Keep going', 'Keep going', 'Stop']) {
    await page.goBack();
    await expect(words(page, 'Stop for now?')).toBeVisible();
    await button(page, choice).click();
  }
  await expect(words(page, '0 of 3 this week')).toBeVisible();
  await expect
    .poll(() => storedSessions(server))
    .toMatchObject([{ status: 'abandoned', correct: 2 }]);
});

test('offline, a unit’s last session leads into the cached check', async ({
  page,
  context,
  server,
  mina,
}) => {
  await mina.playUntil(({ endsUnit }) => endsUnit);
  await open(page, mina);
  await expect(words(page, '10 problems')).toBeVisible();
  await context.setOffline(true);

  await playSession(page, server, { correct: 8 });
  await expect(heading(page, 'Unit check')).toBeVisible();
  await playSession(page, server, { start: 'Begin', correct: 17 });
  await expect(heading(page, 'You passed')).toBeVisible();
  await expect(words(page, /^Provisional/)).toBeVisible();
  expect(await server.database.models.UnitResult.count()).toBe(0);

  await context.setOffline(false);
  await expect(words(page, 'Saved')).toBeVisible();
  expect(await server.database.models.UnitResult.findAll()).toMatchObject([{ passed: true }]);
});

test('a fifth child is in view on a small phone', async ({ page, family }) => {
  for (const nickname of ['Mina', 'Theo', 'Ada', 'Jo', 'Sol']) await family.addChild({ nickname });
  await page.setViewportSize({ width: 360, height: 640 });
  await openAs(page, family);
  await expect(row(page, 'Sol')).toBeInViewport({ ratio: 0.9 });
});

test('a second tab says where Tenleaf is open, and works once that one closes', async ({
  page,
  context,
  mina,
}) => {
  await open(page, mina);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Tenleaf is open in another tab')).toBeVisible();

  await page.close();
  await button(second, 'Try again').click();
  await expect(row(second, 'Mina')).toBeVisible();
});

test.describe('a child who waits for Next', () => {
  test.use({ profile: { schoolGrade: 6, waitForNext: true } });

  test('plays a whole session by keyboard', async ({ page, server, mina }) => {
    await open(page, mina);
    await button(page, 'Start').press('Enter');

    for (let number = 1; number <= 10; number += 1) {
      await expect(progress(page)).toHaveAccessibleName(`Problem ${number} of 10`);
      const { choices, answer } = await problemOnShow(page, server);
      const keys = choices
        ? [`${choices.indexOf(answer) + 1}`]
        : ['7', 'Backspace', ...answer, 'Enter'];
      for (const key of keys) await page.keyboard.press(key);
      await expect(feedback(page)).toContainText('Correct');
      await page.keyboard.press('Enter');
    }
    await expect(heading(page, '10 of 10')).toBeVisible();
    await button(page, 'Done').press('Enter');
    await expect(heading(page, 'Hi, Mina')).toBeVisible();
  });
});
