import { systemClock } from './clock.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { runCommand } from './operatorError.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await startServer({
    settings,
    clock: systemClock,
    logger: createLogger(),
    mailer: createSmtpMailer(settings),
    // With no verifier every purchase is refused, and the operator grants slots.
    purchaseVerifier: null,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.stop);
});
