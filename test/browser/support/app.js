import { expect } from '@playwright/test';

// Screens under the top one stay in the page, hidden, so these look only at what can be seen.
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const row = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const words = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Opens the app on a device where `family` has signed in before. */
export async function openAs(page, { email, password }) {
  // A token of its own, so that the gate doesn't end the one that `family.api` uses.
  const reply = await page.request.post('/api/v1/auth/sign-in', {
    data: { email, password },
    failOnStatusCode: true,
  });
  const stored = JSON.stringify({ state: await reply.json(), version: 0 });
  await page.addInitScript((auth) => {
    if (location.origin !== 'null') localStorage['tenleaf.auth'] ??= auth;
  }, stored);
  await page.goto('/');
}

export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signUp(page, { email, password }) {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}

export const gateSum = (page) => words(page, /^\d\d × \d\d$/);

export async function solveGateSum(page) {
  const [first, second] = (await gateSum(page).textContent()).split(' × ');
  await field(page, 'Answer').fill(String(first * second));
  await button(page, 'Continue').click();
}

/** Passes the gate that is showing. */
export async function passGate(page, { password }) {
  await solveGateSum(page);
  await field(page, 'Password').fill(password);
  await button(page, 'Unlock').click();
  await expect(heading(page, 'Parents only')).toBeHidden();
}

/** From the Profile Picker to the dashboard. */
export async function openParentArea(page, family) {
  await button(page, 'Parent area').click();
  await passGate(page, family);
}

/** Opens the app as `family`, passes the gate, and opens one of the dashboard's three sections. */
export async function openSection(page, family, section) {
  await openAs(page, family);
  await openParentArea(page, family);
  await button(page, section).click();
}

export async function fillChild(page, { nickname, schoolGrade }) {
  await field(page, 'Nickname').fill(nickname);
  await page.getByRole('radio', { name: `Grade ${schoolGrade}` }).click();
}

/** Presses Back until the Profile Picker shows. */
export async function backToPicker(page) {
  await expect(async () => {
    if (await button(page, 'Back').isVisible()) await button(page, 'Back').click();
    expect(await button(page, 'Parent area').isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
}
