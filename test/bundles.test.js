import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { exportApp, inRepository } from '../scripts/exportApp.mjs';
import { androidBytes } from './support/androidBytes.js';
import { runScript } from './support/runScript.js';

const PLATFORMS = ['android', 'ios', 'web'];
const FOLDER = inRepository('.cache/bundles');
const SHIPPED = ['app', 'index.js', 'node_modules', 'rules', 'src'];
const ANDROID_BUDGET_BYTES = 6_000_000;

const readJson = async (path) => JSON.parse(await readFile(join(FOLDER, path)));

/** The repository's top-level files and folders that went into a platform's bundles. */
async function originsOf(platform) {
  const scripts = `_expo/static/js/${platform}`;
  const names = (await readdir(join(FOLDER, scripts))).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(names.map((name) => readJson(join(scripts, name))));
  const files = maps.flatMap(({ sources }) => sources).filter((source) => source.startsWith('/'));
  return [...new Set(files.map((file) => file.split('/')[1]))].sort();
}

describe('the production bundles', () => {
  before(() => exportApp({ platforms: PLATFORMS, folder: FOLDER, flags: ['--source-maps'] }));

  for (const platform of PLATFORMS) {
    it(`for ${platform} hold the app, and nothing of dev/, test/, content/ or server/`, async () => {
      const code = (await originsOf(platform)).filter((origin) => origin !== 'assets');
      assert.deepEqual(code, SHIPPED);
    });
  }

  it('for android come to under 6 MB with their assets', async () => {
    const bytes = await androidBytes(FOLDER);
    assert.ok(bytes < ANDROID_BUDGET_BYTES, `They come to ${bytes} bytes.`);
  });
});

it('builds for different API addresses share no cached code', async () => {
  const cacheFor = async (EXPO_PUBLIC_API_URL) =>
    (await runScript(['-p', "require('./metro.config.js').cacheVersion"], { EXPO_PUBLIC_API_URL }))
      .stdout;
  assert.notEqual(await cacheFor('https://staging.test'), await cacheFor('https://live.test'));
});
