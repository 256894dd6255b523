import { resolve } from 'node:path';
import { exportApp, inRepository } from '../../../scripts/exportApp.mjs';

export const DEV_APP_FOLDER = resolve(process.env.WEB_BUILD ?? inRepository('.cache/dev-web'));

/** Exports the dev app once for the whole run. With REUSE_BUILD set, the last export is used. */
export default async function buildDevApp() {
  if (process.env.REUSE_BUILD) return;
  await exportApp({ project: 'dev', platforms: ['web'], folder: DEV_APP_FOLDER });
}
