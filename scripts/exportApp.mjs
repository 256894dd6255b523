import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
// Left to itself, Metro keeps one of two cores idle.
const EVERY_CORE = ['--max-workers', String(availableParallelism())];

export const inRepository = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Runs `expo export`, with no network, on the production app or another `project`. */
export function exportApp({ project = '.', platforms, folder, flags = [] }) {
  const choices = platforms.flatMap((platform) => ['--platform', platform]);
  return promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', ...EVERY_CORE, ...flags, ...choices, '--output-dir', folder, project],
    {
      cwd: inRepository(''),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
