import { expect } from '@playwright/test';
import { wrongAnswerTo } from '../../support/playedSession.js';
import { button, heading, openAs, row } from './app.js';

const FEEDBACK_MS = 1_500;
const PAD_KEYS = { '.': 'Point', '/': 'Fraction', ' ': 'Mixed number', '-': 'Negative' };

export const progress = (page) => page.getByRole('progressbar', { name: /^Problem/ });
export const tiles = (page) => page.getByRole('group', { name: 'Choices' }).getByRole('button');
export const feedback = (page) =>
  page.getByRole('alert').filter({ hasText: /Correct|Not\s*quite/ });

/** Opens the app on this child's home, with a clock that can skip the waits. */
export async function openChildHome(page, family, { nickname }) {
  await page.clock.install();
  await openAs(page, family);
  await row(page, nickname).click();
}

export async function problemOnShow(page, server) {
  const id = await page.getByRole('region', { name: 'Problem' }).getAttribute('data-testid');
  return server.database.models.Problem.findByPk(id);
}

/** Types `given` on the pad if need be, and gives the button that submits it. */
export async function enterAnswer(page, problem, given) {
  if (problem.type === 'choice') return tiles(page).nth(problem.choices.indexOf(given));
  for (const character of given) await button(page, PAD_KEYS[character] ?? character).click();
  return button(page, 'Check');
}

/** Answers the next `count` problems through the pad and tiles, the first `correct` of them rightly. */
export async function answerProblems(page, server, { count, correct = count }) {
  for (let answered = 0; answered < count; answered += 1) {
    const problem = await problemOnShow(page, server);
    const given = answered < correct ? problem.answer : wrongAnswerTo(problem);
    await (await enterAnswer(page, problem, given)).click();
    await expect(async () => {
      await page.clock.fastForward(FEEDBACK_MS);
      expect(await page.getByTestId(problem.id).count()).toBe(0);
    }).toPass({ intervals: [20] });
  }
}

/** Presses `start` and plays a whole session or check to this score. Ends on its result. */
export async function playSession(page, server, { correct, start = /^(Start|Extra practice)$/ }) {
  await button(page, start).click();
  const count = Number(await progress(page).getAttribute('aria-valuemax'));
  await answerProblems(page, server, { count, correct });
  await expect(heading(page, `${correct} of ${count}`)).toBeVisible();
}
