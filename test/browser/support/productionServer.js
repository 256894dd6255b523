import { once } from 'node:events';
import { expect } from '@playwright/test';
import { generate } from 'selfsigned';
import { startMailCatcher } from '../../../dev/server/mailCatcher.js';
import { runScript, startScript } from '../../support/runScript.js';
import { createScratchFolder } from '../../support/scratchFolder.js';
import { createTestDatabase } from '../../support/testDatabase.js';

async function run(args, settings) {
  const { code, stderr } = await runScript(args, settings);
  expect(code, stderr).toBe(0);
}

/** `npm run build && npm start`, over HTTPS on loopback with a throwaway certificate and database. */
export async function startProductionServer() {
  await run(['scripts/buildWeb.mjs'], { EXPO_PUBLIC_API_URL: '' });

  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher(() => {});
  const certificate = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  const folder = createScratchFolder();
  const settings = {
    DATABASE_URL: database.url,
    PORT: '0',
    LISTEN_ADDRESS: '127.0.0.1',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'hello@tenleaf.test',
    SUPPORT_EMAIL: 'help@tenleaf.test',
    TLS_CERT_FILE: folder.write('cert.pem', certificate.cert),
    TLS_KEY_FILE: folder.write('key.pem', certificate.private),
  };

  const { child, ended } = startScript(['server/main.js'], settings);
  const [listening] = await Promise.race([
    once(child.stdout, 'data'),
    ended.then(({ stderr }) => Promise.reject(new Error(stderr))),
  ]);

  return {
    url: `https://127.0.0.1:${JSON.parse(listening).port}`,
    grantSlot: (email) =>
      run(['server/commands/slots.js', 'grant', email, '--months', '1'], settings),
    async stop() {
      child.kill();
      await ended;
      await Promise.all([database.drop(), mailCatcher.stop()]);
    },
  };
}
