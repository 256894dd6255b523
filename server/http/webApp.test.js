import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import request from 'supertest';
import { refusal } from '../../test/support/apiClient.js';
import { createScratchFolder } from '../../test/support/scratchFolder.js';
import { startTestServer } from '../../test/support/testServer.js';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;
const build = createScratchFolder();
for (const name of ['index.html', 'sw.js', BUNDLE]) {
  build.write(name, name);
  build.write(`${name}.br`, brotliCompressSync(name));
  build.write(`${name}.gz`, gzipSync(name));
}

const server = await startTestServer({ settings: { webFolder: build.path } });
after(server.stop);

const get = (path, encodings = 'gzip, br') =>
  request(server.url).get(path).set('Accept-Encoding', encodings);

test('a bundle comes in the smallest form that the browser takes, to keep for good', async () => {
  for (const [accepted, sent] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', undefined],
  ]) {
    const { headers } = await get(`/${BUNDLE}`, accepted).expect(200, BUNDLE);
    assert.equal(headers['content-encoding'], sent);
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /Accept-Encoding/);
  }
});

test('the page and the service worker are checked again on each visit', async () => {
  await get('/').expect(200, 'index.html').expect('Cache-Control', 'no-cache');
  await get('/sw.js').expect(200, 'sw.js').expect('Cache-Control', 'no-cache');
});

test("a screen's address gets the page, but a missing file or call does not", async () => {
  await get('/Dashboard?tab=2').expect(200, 'index.html').expect('Content-Type', /html/);
  await refusal(get('/index-old.js'), 404, 'notFound');
  await refusal(get('/api/v1/nothing'), 404, 'notFound');
});

test("an address that can't be read is the caller's fault", async () => {
  await refusal(get('/%zz.js'), 400, 'validation');
});

test('no reply of the API is kept by a cache', async () => {
  await get('/api/v1/health').expect(200).expect('Cache-Control', 'no-store');
});
