import { readdirSync, readFileSync } from 'node:fs';
import { openMemoryConnection } from '../../../test/app/memoryConnection';
import { createTestDevice } from '../../../test/app/testDevice';
import { createFakeApi, FAULTS } from '../../../test/fakeApi/createFakeApi';
import { prepareDatabase } from './prepareDatabase';

const FIXTURES = 'test/fixtures/device';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-10-20T13:00Z') }));

it('has a fixture for the current schema', async () => {
  const database = await prepareDatabase(await openMemoryConnection());
  const [{ user_version: version }] = await database.read('PRAGMA user_version', []);
  expect(readdirSync(FIXTURES)).toContain(`${version}.sql`);
});

it.each(readdirSync(FIXTURES))('opens %s, sends its session and plays its plan', async (name) => {
  const fakeApi = createFakeApi({});
  fakeApi.fault = jest.fn(FAULTS.offline);
  const device = await createTestDevice(fakeApi);
  await device.connection.execAsync(readFileSync(`${FIXTURES}/${name}`, 'utf8'));
  await device.launch(fakeApi.addFamily());

  const [, upload] = fakeApi.fault.mock.calls.find(([, { method }]) => method === 'put');
  expect(JSON.parse(upload.data)).toMatchObject({ planId: 'plan1', attempts: [{ given: '7' }] });
  expect((await device.sync.startSession('mina')).planned.planId).toBe('plan2');
});

it('leaves a newer version’s database alone', async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync('PRAGMA user_version = 99');
  await expect(prepareDatabase(connection)).rejects.toThrow('newer');
});
