import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a script from the project's root. `ended` resolves to `{ code, stdout, stderr }`. */
export function startScript(args, variables) {
  const child = spawn(process.execPath, args, {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: '', INIT_CWD: '', ...variables },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  return { child, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export const runScript = (args, variables) => startScript(args, variables).ended;

/** Gives what a script printed, or throws if it fails. */
export async function runToEnd(args, variables) {
  const { code, stdout, stderr } = await runScript(args, variables);
  if (code !== 0) throw new Error(`${args.join(' ')} failed:\n${stderr}`);
  return stdout;
}
