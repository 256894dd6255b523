import { createApiDevice } from '../support/apiDevice.js';
import {
  backToPicker,
  button,
  heading,
  openParentArea,
  openSection,
  row,
  words,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const slots = (page) => page.getByRole('listitem');
const tellStore = (page, command, value) =>
  page.evaluate(([name, given]) => globalThis.testStore[name](given), [command, value]);

async function buySlotForMina(page, family) {
  // Even a double tap buys only one.
  await button(page, 'Buy a slot').evaluate((buy) => [buy.click(), buy.click()]);
  await expect(slots(page)).toHaveText([/^Free slot.*Active$/]);
  const profile = { nickname: 'Mina', schoolGrade: 3, avatarKey: 'star' };
  return (await family.api.post('/children', profile).expect(200)).body;
}

test.beforeEach(({ page, family }) => openSection(page, family, 'Subscription'));

test('acceptance 9: when a slot expires Start is disabled, and the records stay', async ({
  page,
  server,
  family,
}) => {
  const child = await buySlotForMina(page, family);
  await createApiDevice({ server, family, child, timeZone: process.env.TZ }).play(10);
  await tellStore(page, 'expire');
  await expect(slots(page)).toHaveText([/^Mina.*records kept.*Expired$/s]);

  await backToPicker(page);
  await row(page, 'Mina').click();
  await expect(row(page, 'Ask a parent')).toBeDisabled();

  await backToPicker(page);
  await openParentArea(page, family);
  await expect(words(page, '100%').first()).toBeVisible();
  await expect(words(page, '10 of 10').first()).toBeVisible();
});

for (const [outcome, message] of [
  ['declined', 'The store declined the purchase. You weren’t charged.'],
  ['cancelled', 'Purchase canceled. Nothing changed.'],
]) {
  test(`a ${outcome} purchase says so and changes nothing`, async ({ page, family }) => {
    await tellStore(page, 'setOutcome', outcome);
    await button(page, 'Buy a slot').click();
    await expect(words(page, message)).toBeVisible();
    expect((await family.api.get('/slots')).body.slots).toEqual([]);
  });
}

test.describe('when the server can’t verify a receipt', () => {
  test.use({ serverOptions: { purchaseVerifier: null } });

  test('the purchase is refused and gives no slot', async ({ page }) => {
    await button(page, 'Buy a slot').click();
    await expect(page.getByRole('alert')).toContainText('no slot was added');
    await expect(words(page, 'No slots yet')).toBeVisible();
  });
});

test('a restored purchase gives one slot, however often it is restored', async ({
  page,
  family,
}) => {
  await button(page, 'Restore purchases').click();
  await expect(words(page, 'The store has no purchases to restore.')).toBeVisible();

  await tellStore(page, 'buyElsewhere');
  for (let round = 0; round < 2; round += 1) {
    await button(page, 'Restore purchases').click();
    await expect(words(page, '1 slot restored.')).toBeVisible();
  }
  await expect(slots(page)).toHaveText([/^Free slot.*Active$/]);
  expect((await family.api.get('/slots')).body.slots).toHaveLength(1);
});

test('a purchase that couldn’t reach the server arrives on reconnecting', async ({
  page,
  context,
}) => {
  await expect(words(page, 'No slots yet')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Buy a slot').click();
  await expect(words(page, /^Your purchase went through/)).toBeVisible();
  await context.setOffline(false);
  await expect(slots(page)).toHaveText([/^Free slot.*Active$/]);
});

test('a renewal reaches the server', async ({ page, family }) => {
  await buySlotForMina(page, family);
  await tellStore(page, 'expire');
  await expect(slots(page)).toHaveText([/Expired$/]);
  await tellStore(page, 'renew');
  await expect(slots(page)).toHaveText([/^Mina.*Active$/]);
});

test('a new slot is given to the child whose own expired', async ({ page, family }) => {
  await buySlotForMina(page, family);
  await tellStore(page, 'expire');
  await button(page, 'Buy a slot').click();
  await button(page, 'Use a free slot for Mina').click();
  await expect(slots(page)).toHaveText([/^Mina.*Active$/, /^Unused slot.*Expired$/]);

  await backToPicker(page);
  await row(page, 'Mina').click();
  await expect(row(page, 'Start')).toBeEnabled();
});

test('the policy opens from the slots', async ({ page }) => {
  await button(page, 'Read the full policy').click();
  await expect(heading(page, '7 days of grace')).toBeVisible();
  await expect(heading(page, 'Paying and canceling')).toBeVisible();
});
