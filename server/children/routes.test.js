import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fieldsAtFault, refusal } from '../../test/support/apiClient.js';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer({ now: '2026-10-26T12:00:00Z' });
after(server.stop);

const LEO = { nickname: 'Leo', schoolGrade: 1, avatarKey: 'star' };
const childrenOf = async ({ api }) => (await api.get('/children')).body.children;

test('a child needs a free slot that has not expired', async () => {
  const family = await server.signUp();
  await refusal(family.api.post('/children', LEO), 409, 'noFreeSlot');
  await family.addChild();
  await family.grantSlot({ months: -1 });
  await refusal(family.api.post('/children', LEO), 409, 'noFreeSlot');
});

test('a new child starts at the first unit of their grade, in the slot that lasts longest', async () => {
  const family = await server.signUp();
  const longest = await family.grantSlot({ months: 24 });
  const child = await family.addChild({ nickname: "민아'); $1 <b>", recommendedGrade: 6 });
  const { units } = (await family.api.get('/units')).body;

  assert.deepEqual(child, {
    id: child.id,
    nickname: "민아'); $1 <b>",
    avatarKey: 'hexagon',
    schoolGrade: 3,
    recommendedGrade: 3,
    currentUnitId: units.find(({ grade }) => grade === 3).id,
    slotId: longest.id,
    readAloud: false,
    waitForNext: false,
    slot: {
      id: longest.id,
      productId: 'granted',
      status: 'active',
      expiresAt: longest.expiresAt.toISOString(),
      skipsGrace: false,
      childId: child.id,
    },
  });
  assert.deepEqual(await childrenOf(family), [child]);
});

test('problems are read aloud in grade 1, unless the parent says not to', async () => {
  const family = await server.signUp();
  assert.equal((await family.addChild(LEO)).readAloud, true);
  assert.equal((await family.addChild({ ...LEO, readAloud: false })).readAloud, false);
});

test('every field at fault is named at once', async () => {
  const { api } = await server.signUp();
  const call = api.post('/children', { nickname: ' ', schoolGrade: 7 });
  assert.deepEqual(await fieldsAtFault(call), ['avatarKey', 'nickname', 'schoolGrade']);
});

test('a change touches only what was sent, and the children keep their order', async () => {
  const family = await server.signUp();
  const [mina, leo] = [await family.addChild(), await family.addChild(LEO)];
  const changes = { nickname: 'Mimi', waitForNext: true };
  await family.api.patch(`/children/${mina.id}`, { ...changes, slotId: leo.slotId }).expect(200);
  assert.deepEqual(await childrenOf(family), [{ ...mina, ...changes }, leo]);
});

test('a new school grade places a child again only until they have practiced', async () => {
  const { family, child, next, play } = await deviceOfNewChild(server);
  const gradesAfterSetting = async (schoolGrade) => {
    const { body } = await family.api.patch(`/children/${child.id}`, { schoolGrade });
    return [body.schoolGrade, body.recommendedGrade, (await next()).grade];
  };

  await next();
  assert.deepEqual(await gradesAfterSetting(5), [5, 5, 5]);
  await play(7);
  assert.deepEqual(await gradesAfterSetting(2), [2, 5, 5]);
});

test('deleting a child frees their slot at once', async () => {
  const family = await server.signUp();
  const mina = await family.addChild();
  await family.api.delete(`/children/${mina.id}`).expect(204);

  assert.deepEqual(await childrenOf(family), []);
  assert.equal((await family.api.get('/slots')).body.slots[0].childId, null);
  assert.equal((await family.api.post('/children', LEO)).body.slotId, mina.slotId);
});

test('a child whose slot expired can be given a free one, but not a used or expired one', async () => {
  const family = await server.signUp();
  const short = await family.grantSlot({ months: 1 });
  const { body: leo } = await family.api.post('/children', LEO);
  const mina = await family.addChild();
  const spare = await family.grantSlot();
  server.clock.advance({ days: 40 });
  await family.signIn();
  const give = (slotId) => family.api.put(`/children/${leo.id}/slot`, { slotId });

  assert.equal((await childrenOf(family))[0].slot.status, 'expired');
  await refusal(give(mina.slotId), 409, 'slotUnavailable');
  const { body: moved } = await give(spare.id).expect(200);
  assert.deepEqual([moved.slotId, moved.slot.status], [spare.id, 'active']);
  await give(spare.id).expect(200, moved);
  await refusal(give(short.id), 409, 'slotUnavailable');
});
