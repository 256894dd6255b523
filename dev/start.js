// `npm run dev`: the API, the app, a mail catcher and the sample family.
import { networkInterfaces } from 'node:os';
import { createSmtpMailer } from '@tenleaf/server/mailer.js';
import { runCommand } from '@tenleaf/server/operatorError.js';
import { readDatabaseSettings } from '@tenleaf/server/settings.js';
import { seedSampleFamily } from './sampleFamily/index.js';
import { urlOfDatabase, withPostgres } from './server/localPostgres.js';
import { startMailCatcher } from './server/mailCatcher.js';
import { startDevServer } from './server/startDevServer.js';
import { readFreePort, startExpo } from './server/startExpo.js';

const DEV_DATABASE = 'tenleaf_dev';

async function ownDatabaseUrl() {
  await withPostgres(async (postgres) => {
    if (!(await postgres.list()).includes(DEV_DATABASE)) await postgres.create(DEV_DATABASE);
  });
  return urlOfDatabase(DEV_DATABASE);
}

const printMail = ({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);

function printWelcome({ appPort, apiPort }, databaseUrl, login) {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);

  console.log(`
Tenleaf is running. Ctrl-C stops it.

  In a browser   http://localhost:${appPort}
  In Expo Go     ${network ? `exp://${network.address}:${appPort}` : 'join a network first'}
  Every problem  http://localhost:${appPort}/gallery
  API            http://localhost:${apiPort}/api/v1
  Database       ${process.env.DATABASE_URL ? 'the one at DATABASE_URL' : databaseUrl}

  Sample login   ${login.email}
  Password       ${login.password}
`);
}

async function serveApp(ports, onReady) {
  const expo = startExpo(ports);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, expo.stop);
  if (await expo.ready()) onReady();
  process.exitCode = (await expo.exited) ?? 0;
}

await runCommand(async () => {
  const ports = {
    apiPort: await readFreePort('PORT', 4000),
    appPort: await readFreePort('APP_PORT', 8081),
  };
  const databaseUrl = process.env.DATABASE_URL
    ? readDatabaseSettings(process.env).databaseUrl
    : await ownDatabaseUrl();

  const mailCatcher = await startMailCatcher(printMail);
  let server;
  try {
    console.log('Preparing the database, the course and the sample family…');
    server = await startDevServer({
      settings: { databaseUrl, port: ports.apiPort },
      mailer: createSmtpMailer({ smtpUrl: mailCatcher.url, mailFrom: 'hello@tenleaf.test' }),
    });
    const login = await seedSampleFamily(server.context);
    await serveApp(ports, () => printWelcome(ports, databaseUrl, login));
  } finally {
    await server?.stop();
    await mailCatcher.stop();
  }
});
