import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { OperatorError } from '@tenleaf/server/operatorError.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Gives the port that a variable names, once it is known to be free. */
export async function readFreePort(variable, usualPort) {
  const port = Number(process.env[variable] || usualPort);
  try {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch ({ code }) {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set ${variable} to another.`
        : `${variable} must be a port that you may listen on.`,
    );
  }
}

/** Runs the dev app's bundler, by default with no network. */
export function startExpo({ appPort, apiPort }) {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--web', '--port', appPort], {
    cwd: new URL('../..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      // Expo Go on an iPhone opens only a bundler that is signed in to Expo: set this to 0 for it.
      EXPO_OFFLINE: '1',
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_PORT: apiPort,
    },
  });
  const exited = once(expo, 'exit').then(([code]) => code);
  const isRunning = () => expo.exitCode === null && expo.signalCode === null;
  const answers = () =>
    fetch(`http://localhost:${appPort}/status`).then(
      ({ ok }) => ok,
      () => false,
    );

  return {
    exited,
    /** Resolves to true once it serves the app, or to false if it ended first. */
    async ready() {
      while (isRunning() && !(await answers())) await setTimeout(200);
      return isRunning();
    },
    stop: () => expo.kill('SIGINT'),
  };
}
