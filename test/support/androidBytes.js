import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** The size of the Android bundle and its assets, in a folder that `expo export` wrote. */
export async function androidBytes(folder) {
  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json')));
  const { bundle, assets } = fileMetadata.android;
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const files = await Promise.all([...paths].map((path) => stat(join(folder, path))));
  return files.reduce((sum, { size }) => sum + size, 0);
}
