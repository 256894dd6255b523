import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { listUnits } from './registry.js';

export { checkCourse, checkProblem } from './checker/structure.js';

// The generators also lean on the shared rules for marking, figures and speech.
const SOURCES = [
  { folder: './', files: /^(?:package\.json|(?:grade\d|templates|kit)\b.*(?<!\.test)\.js)$/ },
  { folder: '../rules/', files: /^(?:answers|figures|text)\b.*(?<!\.test)\.js$/ },
];

function stop(key, cause) {
  throw new Error(`Unit ${key} could not be built: ${cause.message}`, { cause });
}

/**
 * Generates the built-in course as `{ units }`, in textbook order. `only` keeps the units whose key
 * starts with one of its entries ("g4", "g1-u2"), and `onBrokenUnit` lets the rest go on.
 */
export async function buildCourse({ only = [''], onBrokenUnit = stop } = {}) {
  const { buildUnit } = await import('./kit/buildUnit.js');
  const wanted = listUnits().filter(({ key }) => only.some((start) => key.startsWith(start)));
  const units = [];
  for (const { key, load } of wanted) {
    try {
      const source = await load();
      if (Object.keys(source.lessons).length) units.push(buildUnit(source));
    } catch (error) {
      onBrokenUnit(key, error);
    }
  }
  return { units };
}

/** A hash of the files that the course is generated from. It runs none of them. */
export function courseFingerprint() {
  const hash = createHash('sha256');
  for (const { folder, files } of SOURCES) {
    const root = fileURLToPath(new URL(folder, import.meta.url));
    const paths = readdirSync(root, { recursive: true }).filter((path) => files.test(path));
    for (const path of paths.sort()) hash.update(path).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
}
