import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A folder that lasts as long as this process. `write(name, content)` gives the new file's path. */
export function createScratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'tenleaf-'));
  process.once('exit', () => rmSync(path, { recursive: true }));
  return {
    path,
    write(name, content) {
      writeFileSync(join(path, name), content);
      return join(path, name);
    },
  };
}
