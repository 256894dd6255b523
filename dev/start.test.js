import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { runScript } from '../test/support/runScript.js';
import { createScratchFolder } from '../test/support/scratchFolder.js';

async function assertStopsWith(line, variables) {
  const { code, stderr } = await runScript(['dev/start.js'], {
    PORT: '0',
    APP_PORT: '0',
    ...variables,
  });
  assert.equal(code, 1);
  assert.match(stderr, line);
}

test('a taken port gets one line that says what to do', async (context) => {
  const squatter = createServer().listen(0);
  context.after(() => squatter.close());
  await once(squatter, 'listening');
  await assertStopsWith(/^Port \d+ is taken.*set APP_PORT.*\n$/, {
    APP_PORT: squatter.address().port,
  });
});

test('so does a PostgreSQL server that is not running', () =>
  assertStopsWith(/^Can't reach PostgreSQL.*Start it.*\n$/, {
    PGHOST: createScratchFolder().path,
  }));
