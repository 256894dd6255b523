import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  EMPTY_ENTRY,
  entryToText,
  EXTRA_PAD_KEYS,
  padKeysFor,
  pressPadKey,
  typeOnPad,
} from './padEntry.js';

const afterPressing = (keys) => keys.reduce(pressPadKey, EMPTY_ENTRY);

for (const [presses, text] of [
  ['2 2 point 5 point', '22.5'],
  ['3 fraction 8', '3/8'],
  ['fraction 3 fraction 8', '3/8'],
  ['2 mixed 1 fraction 3', '2 1/3'],
  ['1 fraction 3 mixed 2', '2 1/3'],
  ['4 minus', '-4'],
  ['minus 4 minus', '4'],
  ['3 fraction erase', '3'],
  ['1 point 5 fraction', '1.5'],
  ['1 2 3 4 5 6 7 8 9 0', '123456789'],
]) {
  test(`${presses} types ${text}`, () =>
    assert.equal(entryToText(afterPressing(presses.split(' '))), text));
}

test('a key that is not on the pad types nothing', () => {
  assert.equal(typeOnPad({ keys: ['point'] }, '-0.75'), '0.75');
});

test('erasing empties whatever was typed', () => {
  const presses = fc.array(fc.constantFrom(...padKeysFor({ keys: EXTRA_PAD_KEYS })));
  const erasing = Array(20).fill('erase');
  fc.assert(
    fc.property(presses, (keys) =>
      assert.deepEqual(afterPressing([...keys, ...erasing]), EMPTY_ENTRY),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
