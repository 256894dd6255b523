import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { generate } from 'selfsigned';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createScratchFolder } from './scratchFolder.js';

const ROOT = new URL('../..', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', ROOT)));

/** The command of `npm start`, over HTTPS on loopback with a throwaway `certificate` for localhost. */
export async function startProductionProcess(databaseUrl, onMail = () => {}) {
  const mailCatcher = await startMailCatcher(onMail);
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  const folder = createScratchFolder();
  const child = spawn(scripts.start, {
    shell: true,
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      LISTEN_ADDRESS: '127.0.0.1',
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'hello@tenleaf.test',
      SUPPORT_EMAIL: 'help@tenleaf.test',
      TLS_CERT_FILE: folder.write('cert.pem', cert),
      TLS_KEY_FILE: folder.write('key.pem', key),
    },
  });
  const ended = once(child, 'close').then(mailCatcher.stop);
  const [listening] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    ended.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);

  return {
    url: `https://127.0.0.1:${JSON.parse(listening).port}`,
    certificate: cert,
    pid: child.pid,
    stop() {
      child.kill();
      return ended;
    },
  };
}
