import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';
import { DEV_APP_FOLDER } from './buildDevApp.js';

/** The browser's own note of a refused API call or a lost connection, which the app has to handle. */
const isNetworkNote = (message) =>
  message.text().startsWith('Failed to load resource') &&
  (message.location().url.includes('/api/') || message.text().includes('INTERNET_DISCONNECTED'));

export const test = base.extend({
  /** Passed to `startTestServer`. */
  serverOptions: [{}, { option: true }],

  /** The real server, serving the dev app, with a database, clock and mailbox for this test alone. */
  async server({ serverOptions }, provide) {
    const settings = { webFolder: DEV_APP_FOLDER, poolSize: 4, ...serverOptions.settings };
    const server = await startTestServer({ ...serverOptions, settings });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** A parent who has signed up, with no slot or child yet. */
  family: async ({ server }, provide) => provide(await server.signUp()),

  /** Console errors, uncaught errors and calls to other hosts. Any that are left fail the test. */
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults = [];
      context.on('weberror', (thrown) => faults.push(thrown.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !isNetworkNote(message)) {
          faults.push(`${message.text()} (${message.location().url})`);
        }
      });
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:') faults.push(`Called ${request.url()}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
