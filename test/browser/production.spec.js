import { button, fillChild, heading, row, signUp, words } from './support/app.js';
import { test as base, expect } from './support/fixtures.js';
import { startProductionServer } from './support/productionServer.js';

const PARENT = { email: 'first@tenleaf.test', password: 'quiet mint leaf' };
const BUILD_TIMEOUT_MS = 300_000;

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.stop();
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],
  // The certificate is the test's own. A service worker accepts it only by the browser's flag.
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: [...launchOptions.args, '--ignore-certificate-errors'] }),
    { scope: 'worker' },
  ],
});

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the production build works over HTTPS, is honest with no store, and opens offline', async ({
  page,
  context,
  server,
}) => {
  await test.step('it loads under the content security policy, with no stand-in', async () => {
    const headers = (await page.goto('/')).headers();
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    await expect(heading(page, 'Tenleaf')).toBeVisible();
    expect(await page.evaluate(() => globalThis.testStore)).toBeUndefined();
  });

  await test.step('it sells nothing, and gives the support address', async () => {
    await signUp(page, PARENT);
    await fillChild(page, { nickname: 'Mina', schoolGrade: 3 });
    await button(page, 'Save').click();
    await expect(words(page, 'help@tenleaf.test')).toBeVisible();
    await expect(page.getByRole('button', { name: /Buy|Restore/ })).toHaveCount(0);
    await button(page, 'Read the full policy').click();
    await expect(words(page, /takes no payments/)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a slot from the operator lets the child in', async () => {
    await server.grantSlot(PARENT.email);
    await button(page, 'Check for new slots').click();
    await Promise.all([page.waitForResponse(/\/plan\?/), button(page, 'Save').click()]);
    await row(page, 'Mina').click();
    await expect(words(page, '10 problems')).toBeVisible();
  });

  await test.step('it opens offline, from a cache that holds no API reply', async () => {
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
    await Promise.all([page.waitForResponse(/\/api\/v1\/children$/), page.reload()]);
    const paths = await cachedPaths(page);
    expect(paths).toContain('/manifest.json');
    expect(paths.filter((path) => path.startsWith('/api/'))).toEqual([]);

    await context.setOffline(true);
    await page.goto('/child-home');
    await row(page, 'Mina').click();
    await row(page, 'Start').click();
    await expect(page).toHaveURL('/session');
  });
});
