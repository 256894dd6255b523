import { json } from 'node:stream/consumers';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createSmtpMailer } from '../../server/mailer.js';
import {
  button,
  field,
  heading,
  openAs,
  openSection,
  row,
  signIn,
  signUp,
  solveGateSum,
  words,
} from './support/app.js';
import { test as base, expect } from './support/fixtures.js';

const NEW_PASSWORD = 'a fresh green sprig';

// Mail goes over real SMTP here, and lands in `inbox`.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  inbox: ({}, provide) => provide([]),
  async serverOptions({ inbox }, provide) {
    const catcher = await startMailCatcher((mail) => inbox.push(mail));
    await provide({
      mailer: createSmtpMailer({ smtpUrl: catcher.url, mailFrom: 'hi@tenleaf.test' }),
    });
    await catcher.stop();
  },
});

async function askForCode(page, inbox) {
  await button(page, 'Forgot password?').click();
  await button(page, 'Email me a code').click();
  await expect.poll(() => inbox.length).toBe(1);
  return /\d{4} ?\d{4}/.exec(inbox[0].text)[0];
}

async function enterCode(page, code) {
  await field(page, '8-digit code').fill(code);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Set new password').click();
}

test('signing in shows a wrong password and no connection inline, and outlasts a relaunch', async ({
  page,
  context,
  family,
}) => {
  await family.addChild();
  await page.goto('/');
  await signIn(page, { ...family, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');

  await context.setOffline(true);
  await signIn(page, family);
  await expect(page.getByRole('alert')).toContainText('You’re offline.');

  await context.setOffline(false);
  await field(page, 'Password').press('Enter');
  await expect(row(page, 'Mina')).toBeVisible();
  await page.reload();
  await expect(row(page, 'Mina')).toBeVisible();
});

test('signing up explains a common password and a taken email', async ({ page, family }) => {
  await signUp(page, { email: 'new@tenleaf.test', password: 'password123' });
  await expect(page.getByRole('alert')).toContainText(/common|guess/);
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');

  await signUp(page, family);
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await row(page, 'No ads').click();
  await expect(heading(page, 'Privacy')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Email')).toHaveValue(family.email);
});

test('a password is reset with a code that came by SMTP', async ({
  page,
  server,
  family,
  inbox,
}) => {
  await family.addChild();
  await page.goto('/');
  await field(page, 'Email').fill(family.email);
  const code = await askForCode(page, inbox);
  expect(inbox[0].to).toBe(family.email);

  await enterCode(
    page,
    code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10),
  );
  await expect(field(page, '8-digit code')).toHaveAttribute('aria-invalid', 'true');
  await enterCode(page, code);
  await expect(row(page, 'Mina')).toBeVisible();

  const { email, password } = family;
  await server.api.post('/auth/sign-in', { email, password }).expect(401);
  await server.api.post('/auth/sign-in', { email, password: NEW_PASSWORD }).expect(200);
});

test('a parent who forgot the password gets through the gate by email', async ({
  page,
  family,
  inbox,
}) => {
  await openAs(page, family);
  await button(page, 'Parent area').click();
  await solveGateSum(page);
  await enterCode(page, await askForCode(page, inbox));
  await expect(heading(page, 'Progress')).toBeVisible();
});

test('changing the password keeps this device signed in, and no other', async ({
  page,
  family,
}) => {
  await openSection(page, family, 'Settings');
  await row(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save new password').click();
  await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Current password').fill(family.password);
  await button(page, 'Save new password').click();
  await expect(heading(page, 'Password changed')).toBeVisible();
  await family.api.get('/children').expect(401);
  await page.reload();
  await expect(button(page, 'Parent area')).toBeVisible();
});

test('a token that was ended elsewhere signs the parent out, and says why', async ({
  page,
  family,
}) => {
  await openAs(page, family);
  await expect(words(page, 'Add your first child').first()).toBeVisible();
  await family.api
    .put('/account/password', { currentPassword: family.password, password: NEW_PASSWORD })
    .expect(204);
  await page.reload();
  await expect(words(page, /^Please sign in again/)).toBeVisible();
});

test('feedback is counted, kept through Back and a lost connection, and mailed to support', async ({
  page,
  context,
  family,
  inbox,
}) => {
  const text = 'More <b>fractions</b>, please.';
  await openSection(page, family, 'Settings');
  await row(page, 'Send feedback').click();
  await field(page, 'Your message').fill('Too short');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('at least 10 characters');

  await field(page, 'Your message').fill(text);
  await expect(words(page, `${text.length} of 2000`)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Stay').click();
  await context.setOffline(true);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline.');

  await context.setOffline(false);
  await button(page, 'Send').click();
  await button(page, 'Done').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect.poll(() => inbox).toMatchObject([{ to: 'support@tenleaf.test', text }]);
});

test('the family’s data downloads as a file', async ({ page, family }) => {
  await family.addChild();
  await openSection(page, family, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    row(page, 'Export').click(),
  ]);

  expect(download.suggestedFilename()).toBe('tenleaf-family.json');
  expect(await json(await download.createReadStream())).toMatchObject({
    children: [{ nickname: 'Mina' }],
  });
});

test('after signing out, the next parent sees nothing of the first', async ({
  page,
  server,
  family,
}) => {
  const neighbors = await server.signUp();
  await Promise.all([family.addChild(), neighbors.addChild({ nickname: 'Theo' })]);
  await openSection(page, family, 'Settings');
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Tenleaf')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();

  await signIn(page, neighbors);
  await expect(row(page, 'Theo')).toBeVisible();
  await expect(page.getByText('Mina')).toHaveCount(0);
  await button(page, 'Parent area').click();
  await expect(heading(page, 'Parents only')).toBeVisible();
});

test('deleting the account takes a typed word, signs out and frees the email', async ({
  page,
  family,
}) => {
  await family.addChild();
  await openSection(page, family, 'Settings');
  await row(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText('Type the word DELETE');
  await family.api.get('/children').expect(200);

  await field(page, 'Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();
  await expect(words(page, /^Your account is deleted/)).toBeVisible();
  await family.api.get('/children').expect(401);

  await signUp(page, family);
  await expect(heading(page, 'Add your first child')).toBeVisible();
});
