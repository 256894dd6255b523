import { subDays } from 'date-fns/subDays';
import {
  button,
  field,
  fillChild,
  gateSum,
  heading,
  openParentArea,
  row,
  signIn,
  solveGateSum,
  words,
} from './app.js';

const LONG_NICKNAME = 'Wilhelmina Rosalinde';

async function signedOutScreens(page, family, visit) {
  await page.goto('/');
  await visit('sign-in', heading(page, 'Tenleaf'));
  await signIn(page, { ...family, password: 'not the password' });
  await visit('sign-in-refused', page.getByRole('alert'));
  await button(page, 'Create an account').click();
  await visit('sign-up', heading(page, 'Welcome'));
  await row(page, 'No ads').click();
  await visit('privacy', heading(page, 'Privacy'));

  await page.goto('/');
  await button(page, 'Forgot password?').click();
  await visit('forgot-password', button(page, 'Email me a code'));
  await field(page, 'Email').fill(family.email);
  await button(page, 'Email me a code').click();
  await visit('reset-password', heading(page, 'Check your email'));
}

async function newFamilyScreens(page, family, visit) {
  await page.goto('/');
  await signIn(page, family);
  await visit('add-child', field(page, 'Nickname'));
  await fillChild(page, { nickname: 'Mina', schoolGrade: 1 });
  await button(page, 'Save').click();
  await visit('subscription-needed', words(page, 'Mina needs a slot'));
  await button(page, 'Buy a slot').click();
  await visit('add-child-ready', words(page, /^Your slot is ready/));
  await button(page, 'Save').click();
  await visit('picker-one-child', row(page, 'Mina'));
  await openParentArea(page, family);
  await visit('dashboard-first-visit', heading(page, 'No finished sessions yet'));
  await button(page, 'Add a child').click();
  await visit('add-second-child', heading(page, 'Add a child'));
}

async function addLapsedSiblings(server, family) {
  const siblings = [
    [{ nickname: 'Theo', avatarKey: 'triangle' }, 2],
    [{ nickname: LONG_NICKNAME, avatarKey: 'diamond' }, 20],
  ];
  for (const [profile, daysAgo] of siblings) {
    const { slotId } = await family.addChild(profile);
    const expiresAt = subDays(server.clock.now(), daysAgo);
    await server.database.models.Slot.update({ expiresAt }, { where: { id: slotId } });
  }
  await family.grantSlot();
}

async function gateScreens(page, family, visit) {
  await page.reload();
  await button(page, 'Parent area').click();
  await visit('gate', gateSum(page));
  await solveGateSum(page);
  await field(page, 'Password').fill(family.password);
  await visit('gate-password', button(page, 'Unlock'));
  await button(page, 'Unlock').click();
}

async function familyScreens(page, visit) {
  await button(page, 'Manage children').click();
  await visit('manage-children', row(page, '1 free slot'));
  await row(page, LONG_NICKNAME).click();
  await visit('edit-child', field(page, 'Nickname'));
  await row(page, 'Delete').click();
  await visit('delete-child', button(page, 'Cancel'));
  await button(page, 'Back').click();

  await row(page, '1 free slot').click();
  await visit('subscription', row(page, 'Use a free slot'));
  await button(page, 'Test store').click();
  await page.getByRole('radio', { name: 'Fail' }).click();
  await button(page, 'Buy a slot').click();
  await visit('subscription-declined', page.getByRole('alert'));
  await button(page, 'Read the full policy').click();
  await visit('policy', heading(page, 'Subscription policy'));
  for (const screen of ['Subscription', 'Children', 'Progress']) {
    await button(page, 'Back').click();
    await heading(page, screen).waitFor();
  }
}

async function settingsScreens(page, visit) {
  await button(page, 'Settings').click();
  await visit('settings', button(page, 'Sign out'));
  for (const form of ['Change password', 'Delete account']) {
    await row(page, form).click();
    await visit(form.toLowerCase().replace(' ', '-'), heading(page, form));
    await button(page, 'Back').click();
  }
  await row(page, 'Send feedback').click();
  await field(page, 'Your message').fill('Could there be more problems about telling time?');
  await visit('feedback', button(page, 'Send'));
  await button(page, 'Back').click();
  await visit('feedback-leaving', button(page, 'Stay'));
  await button(page, 'Stay').click();
  await button(page, 'Send').click();
  await visit('feedback-sent', heading(page, 'Thank you'));
}

/** Walks through every account and family screen. */
export async function tourAccountScreens({ page, server }, visit) {
  const family = await server.signUp({ email: 'you@example.com' });
  await signedOutScreens(page, family, visit);
  await newFamilyScreens(page, family, visit);
  await addLapsedSiblings(server, family);
  await gateScreens(page, family, visit);
  await familyScreens(page, visit);
  await settingsScreens(page, visit);
}
