import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refusal, statusesOf, times } from '../../test/support/apiClient.js';
import { startTestServer } from '../../test/support/testServer.js';

const NOW = '2026-10-01T00:00:00.000Z';
const RENEWAL = '2026-11-01T00:00:00.000Z';
const LEO = { nickname: 'Leo', schoolGrade: 1, avatarKey: 'star' };

const server = await startTestServer({ now: NOW, settings: { poolSize: 6 } });
after(server.stop);

const redeem = ({ api }, purchase, expiresAt = RENEWAL, state = 'live') =>
  api.post('/slots/receipts', { receipt: `dev:${purchase}:${Date.parse(expiresAt)}:${state}` });

const slotsOf = async ({ api }) => (await api.get('/slots')).body.slots;

test('a receipt gives one slot, however often it is sent', async () => {
  const family = await server.signUp();
  const replies = await Promise.all(times(6, () => redeem(family, 'repeated').expect(200)));
  for (const { body } of replies) assert.deepEqual(await slotsOf(family), [body]);
});

test('a receipt serves one account, and another cannot change its slot', async () => {
  const families = await Promise.all(times(4, () => server.signUp()));
  const statuses = await statusesOf(families.map((family) => redeem(family, 'shared')));
  assert.deepEqual(statuses, [200, 409, 409, 409]);

  await refusal(redeem(await server.signUp(), 'shared', NOW, 'ended'), 409, 'receiptUsed');
  const slots = (await Promise.all(families.map(slotsOf))).flat();
  assert.deepEqual(
    slots.map(({ status }) => status),
    ['active'],
  );
});

test('a refused receipt changes nothing', async () => {
  const { api } = await server.signUp();
  await refusal(api.post('/slots/receipts', { receipt: 'made up' }), 402, 'purchaseRefused');
  await api.get('/slots').expect(200, { slots: [], supportEmail: 'support@tenleaf.test' });
});

test('a later receipt ends or renews the same slot, and its child stays', async () => {
  const family = await server.signUp();
  await redeem(family, 'renewed');
  const { slot } = (await family.api.post('/children', LEO)).body;
  await redeem(family, 'renewed', NOW, 'ended').expect(200, {
    ...slot,
    status: 'expired',
    expiresAt: NOW,
    skipsGrace: true,
  });
  await redeem(family, 'renewed').expect(200, slot);
});

test('a purchase can be restored to a new account once its own is deleted', async () => {
  const family = await server.signUp();
  await redeem(family, 'restored').expect(200);
  await family.api.delete('/account').expect(204);
  await redeem(await server.signUp(), 'restored').expect(200);
});

test('several devices cannot add children to one slot', async () => {
  const family = await server.signUp();
  await family.grantSlot();
  const statuses = await statusesOf(times(5, () => family.api.post('/children', LEO)));
  assert.deepEqual(statuses, [200, 409, 409, 409, 409]);
});

test('several devices cannot move children into one slot', async () => {
  const family = await server.signUp();
  const children = await Promise.all(times(3, () => family.addChild()));
  const { id: slotId } = await family.grantSlot();
  const moves = children.map(({ id }) => family.api.put(`/children/${id}/slot`, { slotId }));
  assert.deepEqual(await statusesOf(moves), [200, 409, 409]);
});

test('a slot is active, in grace for seven days, and then expired', async (context) => {
  context.after(() => server.clock.set(NOW));
  const family = await server.signUp();
  await redeem(family, 'lapsing');
  for (const [time, status] of [
    ['2026-10-31T23:59:59Z', 'active'],
    ['2026-11-07T23:59:59Z', 'grace'],
    ['2026-11-08T00:00:00Z', 'expired'],
  ]) {
    server.clock.set(time);
    assert.equal((await slotsOf(family))[0].status, status);
  }
});
