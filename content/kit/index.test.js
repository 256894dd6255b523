import assert from 'node:assert/strict';
import { test } from 'node:test';
import { an, count, exact, frac, list, mixed, money, num, range } from './index.js';

test('writes numbers exactly', () => {
  assert.equal(num(exact('4.6').div('0.01')), '460');
  assert.equal(num(1234567), '1,234,567');
  assert.equal(num('-1200.5', 2), '−1,200.50');
  assert.equal(frac(6, 8), '3/4');
  assert.equal(mixed(-7, 3), '−2 1/3');
  assert.equal(money(3), '$3');
  assert.equal(money(exact(350, 100)), '$3.50');
});

test('refuses to round a number in passing', () => {
  assert.throws(() => num(exact(1, 3)), /no exact decimal/);
  assert.throws(() => num(0.1 + 0.2), /not an exact number/);
});

test('a noun agrees with its amount', () => {
  assert.deepEqual(
    [0, 1, 2, '3/4', '1 1/2', '0.5'].map((amount) => count(amount, 'foot')),
    ['0 feet', '1 foot', '2 feet', '3/4 foot', '1 1/2 feet', '0.5 feet'],
  );
  assert.equal(count(1, 'cookies'), '1 cookie');
});

test('an article follows the sound of the next word', () => {
  for (const word of ['apple', 'hour', '8', '11-inch', '18,000', '80']) {
    assert.equal(an(word), `an ${word}`);
  }
  for (const word of ['box', 'unit', 'one', '7', '110', '1,800', '180']) {
    assert.equal(an(word), `a ${word}`);
  }
});

test('lists and ranges', () => {
  assert.equal(list(range(9, 3, 3)), '9, 6 and 3');
  assert.equal(list(range(4, 4)), '4');
});
