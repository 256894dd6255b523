import { createApiDevice } from '../support/apiDevice.js';
import { wrongAnswerTo } from '../support/playedSession.js';
import {
  backToPicker,
  button,
  heading,
  openAs,
  openParentArea,
  row,
  words,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openChildHome, playSession } from './support/play.js';
import { tab } from './support/tourDashboard.js';

async function playAndOpenDashboard({ page, server, family }, { schoolGrade, correct }) {
  await openChildHome(page, family, await family.addChild({ schoolGrade }));
  for (let played = 0; played < 3; played += 1) {
    await playSession(page, server, { correct });
    await expect(words(page, 'Saved')).toBeVisible();
    await button(page, 'Done').click();
  }
  await backToPicker(page);
  await openParentArea(page, family);
}

async function deviceOfMina({ server, family }) {
  return createApiDevice({
    server,
    family,
    child: await family.addChild(),
    timeZone: process.env.TZ,
  });
}

async function openDashboard(page, family) {
  await openAs(page, family);
  await openParentArea(page, family);
}

test('acceptance 4: three sessions at 10/10 take grade 3 to 4', async ({
  page,
  server,
  family,
}) => {
  await playAndOpenDashboard({ page, server, family }, { schoolGrade: 3, correct: 10 });
  await expect(words(page, 'Recommended grade').locator('..')).toContainText('Grade 4');
  await row(page, '3→4, high accuracy').click();
  await expect(row(page, '.*10 of 10$')).toHaveCount(3);
  await expect(row(page, 'Large numbers')).toBeVisible();
});

test('acceptance 5: three sessions at 3/10 leave grade 1 as it is', async ({
  page,
  server,
  family,
}) => {
  await playAndOpenDashboard({ page, server, family }, { schoolGrade: 1, correct: 3 });
  await expect(words(page, 'Recommended grade').locator('..')).toContainText('Grade 1');
  await expect(words(page, /^None yet/)).toBeVisible();
  await expect(row(page, 'Grade 1 is hard right now').first()).toBeVisible();
  expect(await server.database.models.GradeAdjustment.count()).toBe(0);
});

test('acceptance 8: an offline session is provisional, then on the dashboard', async ({
  page,
  context,
  server,
  family,
}) => {
  await openChildHome(page, family, await family.addChild());
  await expect(words(page, '10 problems')).toBeVisible();
  await context.setOffline(true);
  await playSession(page, server, { correct: 7 });
  await expect(words(page, /^Provisional/)).toBeVisible();
  expect(await server.database.models.Attempt.count()).toBe(0);

  await button(page, 'Done').click();
  await backToPicker(page);
  await context.setOffline(false);
  await openParentArea(page, family);
  await button(page, '7 days, 70%, 7 of 10').click();
  await expect(heading(page, 'Last 7 days')).toBeVisible();
  await row(page, '.*, Today · Daily').click();
  await expect(row(page, 'Problem \\d+, Right')).toHaveCount(7);
  await expect(row(page, 'Problem \\d+, Missed')).toHaveCount(3);
});

test('accuracy is a dash with no sessions, and 0% only when it was earned', async ({
  page,
  server,
  family,
}) => {
  await (await deviceOfMina({ server, family })).play(0);
  await family.addChild({ nickname: 'Theo' });
  await openDashboard(page, family);
  await expect(button(page, '30 days, 0%, 0 of 10')).toBeVisible();
  await tab(page, 'Theo').click();
  await expect(button(page, '30 days, No sessions')).toContainText('—');
  await expect(heading(page, 'No finished sessions yet')).toBeVisible();
});

test('a point on the chart opens onto that session’s answers', async ({ page, server, family }) => {
  const device = await deviceOfMina({ server, family });
  const { problems } = await device.next();
  await device.play(9, 6, 7);
  await openDashboard(page, family);

  await page
    .getByRole('img', { name: /^Line chart of accuracy, from 90%/ })
    .click({ position: { x: 50, y: 60 } });
  await expect(button(page, 'Earlier session')).toBeDisabled();
  await row(page, '.*, Today · Daily').first().click();
  const miss = row(page, 'Problem 10, Missed').locator('..');
  await expect(miss).toContainText(wrongAnswerTo(problems[9]).split(' ')[0]);
  await expect(miss.getByRole('listitem')).toHaveCount(problems[9].steps.length);
  await expect(row(page, 'Problem \\d+, Missed')).toHaveCount(1);
});

test('the parent is told of a session that is waiting, and of one that was refused', async ({
  page,
  server,
  family,
}) => {
  await openChildHome(page, family, await family.addChild());
  await page.route('**/sessions/*', (route) => route.abort());
  await playSession(page, server, { correct: 8 });
  await button(page, 'Done').click();
  await backToPicker(page);
  await openParentArea(page, family);
  await expect(words(page, '1 session waiting to be sent')).toBeVisible();

  // As after a restore from a backup that is older than the plan.
  await server.database.query('DELETE FROM planned_sessions');
  await page.unroute('**/sessions/*');
  await backToPicker(page);
  await openParentArea(page, family);
  await expect(words(page, 'A session could not be saved')).toBeVisible();
  await expect(words(page, '1 session waiting to be sent')).toBeHidden();
});
