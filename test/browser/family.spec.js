import {
  backToPicker,
  button,
  field,
  fillChild,
  heading,
  openParentArea,
  openSection,
  row,
  signIn,
  signUp,
  words,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const MINA = { nickname: 'Mina', schoolGrade: 3 };

const childrenOf = async (family) => (await family.api.get('/children')).body.children;

test('acceptance 1: a new account opens on Add Child, and saving with no slot leads to Subscription', async ({
  page,
}) => {
  await signUp(page, { email: 'new@tenleaf.test', password: 'quiet mint leaf' });
  await expect(heading(page, 'Add your first child')).toBeVisible();
  await fillChild(page, MINA);
  await button(page, 'Save').click();
  await expect(heading(page, 'Subscription')).toBeVisible();
  await expect(words(page, 'Mina needs a slot')).toBeVisible();

  await button(page, 'Buy a slot').click();
  await expect(field(page, 'Nickname')).toHaveValue('Mina');
  await expect(page.getByRole('radio', { name: 'Grade 3' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(row(page, 'Mina')).toBeVisible();

  await button(page, 'Parent area').click();
  await expect(heading(page, 'Parents only')).toBeVisible();
});

test('acceptance 2: a child added to the one active slot shows in the picker, and the slot is used', async ({
  page,
  family,
}) => {
  await family.grantSlot();
  await page.goto('/');
  await signIn(page, family);
  await fillChild(page, MINA);
  await button(page, 'Save').click();
  await expect(row(page, 'Mina')).toBeVisible();

  await openParentArea(page, family);
  await button(page, 'Subscription').click();
  await expect(page.getByRole('listitem')).toHaveText([/^Mina.*Active$/]);
  expect(await childrenOf(family)).toMatchObject([MINA]);
});

test('acceptance 10: a deleted child is gone after reopening, and the slot is free', async ({
  page,
  family,
}) => {
  await family.addChild();
  await family.addChild({ nickname: 'Theo' });
  await openSection(page, family, 'Manage children');
  await expect(row(page, 'No free slots')).toBeVisible();
  await row(page, 'Mina').click();
  await button(page, 'Delete Mina').click();
  await button(page, 'Cancel').click();
  expect(await childrenOf(family)).toHaveLength(2);

  await button(page, 'Delete Mina').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Children')).toBeVisible();
  await page.reload();
  await expect(row(page, 'Theo')).toBeVisible();
  await expect(page.getByText('Mina')).toHaveCount(0);

  await openParentArea(page, family);
  await button(page, 'Manage children').click();
  await expect(row(page, '1 free slot')).toBeVisible();
});

test('a sibling needs a nickname and a grade, gets another shape, and is read to in grade 1', async ({
  page,
  family,
}) => {
  await family.addChild();
  await family.grantSlot();
  await family.grantSlot();
  await openSection(page, family, 'Manage children');
  await button(page, 'Add a child').click();
  await field(page, 'Nickname').fill('x'.repeat(21));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/at most 20/, /Pick a grade/]);

  await fillChild(page, { nickname: ' 민준 ', schoolGrade: 1 });
  await expect(page.getByRole('switch', { name: 'Read problems aloud' })).toBeChecked();
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await expect(row(page, '민준')).toBeVisible();
  expect(await childrenOf(family)).toMatchObject([
    MINA,
    { nickname: '민준', avatarKey: 'triangle', readAloud: true },
  ]);
});

test('an edit says what will change, and is saved only once confirmed', async ({
  page,
  family,
}) => {
  await family.addChild();
  await openSection(page, family, 'Manage children');
  await row(page, 'Mina').click();
  await expect(button(page, 'Save changes')).toBeDisabled();
  await fillChild(page, { nickname: 'Minnie', schoolGrade: 4 });
  await page.getByRole('switch', { name: 'Wait for Next' }).click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText(
    'The nickname becomes Minnie. School grade 3 becomes 4. Wait for Next turns on.',
  );
  expect(await childrenOf(family)).toMatchObject([MINA]);

  await button(page, 'Save').click();
  await expect(row(page, 'Minnie')).toContainText('School grade 4');
  expect(await childrenOf(family)).toMatchObject([{ recommendedGrade: 4, waitForNext: true }]);
  await backToPicker(page);
  await expect(row(page, 'Minnie')).toBeVisible();
});
