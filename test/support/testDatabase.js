import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { courseFingerprint } from '../../content/index.js';
import { urlOfDatabase, withPostgres } from '../../dev/server/localPostgres.js';
import { prepareDatabase } from '../../server/database/prepareDatabase.js';
import { digest } from '../../server/digest.js';

const MIGRATIONS = new URL('../../server/migrations/', import.meta.url);
const TEMPLATE_PREFIX = 'tenleaf_template_';
const TEMPLATES_KEPT = 3;
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const newName = () => `tenleaf_test_${Date.now()}_${randomBytes(4).toString('hex')}`;
const ageOf = (name) => Date.now() - Number(/^tenleaf_test_(\d{13})_[\da-f]{8}$/.exec(name)?.[1]);

function templateName() {
  const schema = readdirSync(MIGRATIONS).map((file) => readFileSync(new URL(file, MIGRATIONS)));
  return TEMPLATE_PREFIX + digest(schema.join() + courseFingerprint()).slice(0, 16);
}

/** Drops the templates of older code, and what killed test runs left behind. */
async function tidy(postgres) {
  const names = await postgres.list();
  const outdated = names.filter((name) => name.startsWith(TEMPLATE_PREFIX)).slice(TEMPLATES_KEPT);
  const abandoned = names.filter((name) => ageOf(name) > ABANDONED_AFTER_MS);
  for (const name of [...outdated, ...abandoned]) await postgres.drop(name);
}

/** A migrated database with the course in it, made once for each version of the two. */
async function ensureTemplate(postgres) {
  const template = templateName();
  // Held until this connection ends, so test processes take turns.
  await postgres.query(`SELECT pg_advisory_lock(hashtext('tenleaf templates'))`);
  if ((await postgres.list()).includes(template)) return template;

  const draft = newName();
  try {
    await postgres.create(draft);
    await (await prepareDatabase({ databaseUrl: urlOfDatabase(draft) })).close();
    await postgres.query(`ALTER DATABASE ${draft} RENAME TO "${template}"`);
  } finally {
    await postgres.drop(draft);
  }
  await tidy(postgres);
  return template;
}

/** A throwaway database, as `{ url, drop }`: ready for use, or with `empty` not even migrated. */
export async function createTestDatabase({ empty = false } = {}) {
  const name = newName();
  await withPostgres(async (postgres) =>
    postgres.create(name, empty ? undefined : await ensureTemplate(postgres)),
  );
  return { url: urlOfDatabase(name), drop: () => withPostgres((postgres) => postgres.drop(name)) };
}
