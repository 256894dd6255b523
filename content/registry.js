import { readdirSync } from 'node:fs';

const ROOT = new URL('./', import.meta.url);

const numberedFolders = (parent, pattern) =>
  readdirSync(parent)
    .filter((name) => pattern.test(name))
    .map((name) => ({ number: Number(pattern.exec(name)[1]), url: new URL(`${name}/`, parent) }))
    .sort((one, other) => one.number - other.number);

/** The unit folders in textbook order: `grade4/2-…` is `g4-u2`. Nothing is imported until `load`. */
export const listUnits = () =>
  numberedFolders(ROOT, /^grade(\d)$/).flatMap((grade) =>
    numberedFolders(grade.url, /^(\d+)-/).map((unit) => ({
      key: `g${grade.number}-u${unit.number}`,
      load: async () => (await import(new URL('index.js', unit.url))).default,
    })),
  );
