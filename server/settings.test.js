import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const GOOD = {
  DATABASE_URL: 'postgres://tenleaf:secret@localhost/tenleaf',
  SMTP_URL: 'smtps://tenleaf:secret@localhost',
  MAIL_FROM: 'Tenleaf <hello@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
  TRUST_PROXY: '1',
};

const BAD = {
  DATABASE_URL: [undefined, '', 'mysql://tenleaf:secret@localhost/tenleaf'],
  SMTP_URL: [undefined, 'localhost:25'],
  MAIL_FROM: [undefined, 'Tenleaf'],
  SUPPORT_EMAIL: [undefined, 'support'],
  TRUST_PROXY: [undefined, '0', 'true', '-1'],
  PORT: ['http', '70000', '80.5'],
  DATABASE_POOL_SIZE: ['0'],
  TLS_CERT_FILE: ['without-its-key.pem'],
};

test('five settings are enough', () => {
  const { port, poolSize, trustProxy, certificate } = readSettings(GOOD);
  assert.deepEqual([port, poolSize, trustProxy, certificate], [4000, 10, 1, null]);
});

for (const [name, values] of Object.entries(BAD)) {
  test(`a missing or bad ${name} gets one line that names it, and shows no password`, () => {
    for (const value of values) {
      assert.throws(
        () => readSettings({ ...GOOD, [name]: value }),
        ({ message }) => message.includes(name) && !/\n|secret/.test(message),
      );
    }
  });
}
