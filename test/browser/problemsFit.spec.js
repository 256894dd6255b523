import { row } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { findMisfits, longestOfEachKind } from './support/gallery.js';
import { problemOnShow } from './support/play.js';

test.use({ viewport: { width: 360, height: 640 } });

test('the longest problem of every kind fits a small phone', async ({ page, server }) => {
  test.slow();
  const problems = longestOfEachKind(await server.context.catalog.current());
  expect(problems.length).toBeGreaterThan(900);
  expect(await findMisfits(page, problems)).toEqual([]);
});

test('a problem that is too long is caught', async ({ page, server }) => {
  const [problem] = longestOfEachKind(await server.context.catalog.current());
  const misfits = await findMisfits(page, [
    { ...problem, prompt: 'How many are left? '.repeat(30) },
  ]);
  expect(misfits).toContainEqual(expect.stringMatching(/scrolls by \d+ px/));
});

test('the gallery opens a lesson’s problem in the player', async ({ page, server }) => {
  await page.goto('/gallery');
  await row(page, 'Count on').first().click();
  await page
    .getByRole('button', { name: /difficulty 3/ })
    .first()
    .click();
  expect(await problemOnShow(page, server)).toMatchObject({
    key: expect.stringMatching(/^g1-u1-count-on/),
    difficulty: 3,
  });
});
