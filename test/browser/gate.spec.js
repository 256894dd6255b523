import {
  button,
  field,
  gateSum,
  heading,
  openAs,
  openParentArea,
  passGate,
  row,
  solveGateSum,
  words,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function expectLocked(page) {
  await expect(gateSum(page)).toBeVisible();
  await expect(heading(page, 'Progress')).toBeHidden();
}

async function spendInBackground(page, duration) {
  const become = (visibility) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibility);
  await become('hidden');
  await page.clock.fastForward(duration);
  await become('visible');
}

test.beforeEach(async ({ page, family }) => {
  await family.addChild();
  await openAs(page, family);
});

test('acceptance 11: a wrong gate answer keeps the dashboard closed', async ({ page }) => {
  const dashboardCalls = [];
  page.on(
    'request',
    (request) => request.url().includes('/dashboard?') && dashboardCalls.push(request),
  );
  await button(page, 'Parent area').click();
  const firstSum = await gateSum(page).textContent();

  await field(page, 'Answer').fill('7');
  await button(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText('Here is a new one');
  await expect(gateSum(page)).not.toHaveText(firstSum);
  await expect(field(page, 'Password')).toBeHidden();
  await expectLocked(page);
  expect(dashboardCalls).toEqual([]);
});

test('a wrong password and no connection show inline, and sign nobody out', async ({
  page,
  context,
  family,
}) => {
  await button(page, 'Parent area').click();
  await solveGateSum(page);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Unlock').click();
  await expect(page.getByRole('alert')).toContainText('That isn’t the right password.');

  await context.setOffline(true);
  await field(page, 'Password').fill(family.password);
  await button(page, 'Unlock').click();
  await expect(words(page, /^You’re offline/)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(row(page, 'Mina')).toBeVisible();
});

test('it locks on leaving, and no Forward, reload or link gets around it', async ({
  page,
  family,
}) => {
  await openParentArea(page, family);
  await expect(page).toHaveURL('/dashboard');
  await page.goBack();
  await expect(row(page, 'Mina')).toBeVisible();
  await page.goForward();
  await expectLocked(page);

  await passGate(page, family);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  for (const attempt of [() => page.reload(), () => page.goBack(), () => page.goto('/settings')]) {
    await attempt();
    await expect(button(page, 'Parent area')).toBeVisible();
  }
  await button(page, 'Parent area').click();
  await expectLocked(page);
});

test('it locks after minutes in the background, but not after a glance away', async ({
  page,
  family,
}) => {
  await page.clock.install();
  await openParentArea(page, family);
  await spendInBackground(page, '00:30');
  await expect(heading(page, 'Progress')).toBeVisible();
  await spendInBackground(page, '03:00');
  await expectLocked(page);
});

test('a change that needs a recent sign-in shows the gate and loses nothing typed', async ({
  page,
  server,
  family,
}) => {
  await openParentArea(page, family);
  await button(page, 'Manage children').click();
  await row(page, 'Mina').click();
  await field(page, 'Nickname').fill('Minnie');
  server.clock.advance({ minutes: 16 });
  await button(page, 'Save changes').click();
  await button(page, 'Save').click();

  await passGate(page, family);
  await expect(field(page, 'Nickname')).toHaveValue('Minnie');
  await button(page, 'Save').click();
  await expect(row(page, 'Minnie')).toBeVisible();
});
