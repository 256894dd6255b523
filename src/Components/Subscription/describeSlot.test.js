import { describeSlot } from './describeSlot';

const SLOT = {
  productId: 'monthly',
  expiresAt: new Date(2027, 0, 5, 12).toISOString(),
  childId: 'mina',
};

it.each([
  [{ status: 'active' }, 'Renews Jan 5, 2027'],
  [{ status: 'active', productId: 'granted' }, 'Runs until Jan 5, 2027'],
  [{ status: 'grace' }, 'Renew by Jan 12, 2027'],
  [{ status: 'expired' }, 'Ended Jan 12, 2027\nAll records kept'],
  [{ status: 'expired', skipsGrace: true, childId: null }, 'Ended Jan 5, 2027'],
])('a slot with %j reads "%s"', (traits, wording) => {
  expect(describeSlot({ ...SLOT, ...traits })).toBe(wording);
});
