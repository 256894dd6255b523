import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import * as fc from 'fast-check';
import { CROWDED_FIGURES } from '../../test/figures/crowdedFigures.js';
import { describeFigure, FIGURE_TYPES, figureFaults } from './index.js';

const documented = readFileSync(new URL('../../docs/figures.md', import.meta.url), 'utf8')
  .match(/^\{ type: .*$/gm)
  .map((example) => JSON.parse(runInNewContext(`JSON.stringify(${example})`)));

for (const [name, figures] of Object.entries({ documented, crowded: CROWDED_FIGURES })) {
  test(`the ${name} figures are sound and cover every type`, () => {
    assert.deepEqual(figures.flatMap(figureFaults), []);
    for (const figure of figures) assert.match(describeFigure(figure), /^[A-Z\d].*\.$/);
    assert.deepEqual(new Set(figures.map(({ type }) => type)), new Set(FIGURE_TYPES));
  });
}

const TRIANGLE = [
  [0, 0],
  [9, 0],
  [6, 5],
];

const FAULTY_CHANGES = [
  ['clock', { seconds: 3 }, /unspecified keys: seconds/],
  ['clock', { hour: '3' }, /hour must be a `number`/],
  ['numberLine', { step: 0.25 }, /step must be an integer or exact text/],
  ['numberLine', { step: 0 }, /above 0/],
  ['numberLine', { step: '3/4' }, /whole steps of 3\/4/],
  ['numberLine', { points: [{ at: '2 1/4' }] }, /2 1\/4 is off the scale/],
  ['numberLine', { labels: ['0', '5/2'] }, /5\/2 is off the scale/],
  ['numberBond', { whole: 0.5 }, /an integer or text/],
  ['counters', { groups: [{ count: 2, crossed: 3 }] }, /more are crossed out/],
  ['tenFrames', { counts: [12, 9], apart: false }, /hold only 20/],
  ['column', { numbers: ['5?3', '278'] }, /needs a result/],
  ['areaModel', { cells: [[200, 30]] }, /must match/],
  ['table', { rows: [['Cat']] }, /differ in length/],
  ['fractions', { wholes: [{ parts: 8, filled: 6, added: 3 }] }, /more parts are filled in/],
  ['ruler', { objects: [{ from: 3, to: 2 }] }, /end after it starts/],
  ['gauge', { labelStep: 125 }, /multiple of step/],
  ['drawing', { polygons: [{ points: TRIANGLE, rightAngles: [0] }] }, /right angle is not one/],
  ['drawing', { polygons: [{ points: TRIANGLE, ticks: [1, 1] }] }, /marked as equal are not/],
  ['angles', { arcs: [{ from: 0, to: 40 }] }, /from one ray to another/],
  ['cubes', { heights: [[1], [2]] }, /hides the one behind/],
  ['net', { solid: 'prism', size: [3, 4, 6, 2] }, /right triangles/],
  ['coordinatePlane', { x: [1, 6], points: [] }, /0 is off the scale/],
  ['pictureGraph', { each: 4 }, /Ben is not made of whole and half icons/],
  ['boxPlot', { summary: [2, 9, 6, 14, 18] }, /in order/],
];

for (const [type, change, expected] of FAULTY_CHANGES) {
  test(`${type} with ${JSON.stringify(change)} is at fault`, () => {
    const sound = documented.find((figure) => figure.type === type);
    assert.match(figureFaults({ ...sound, ...change }).join('\n'), expected);
  });
}

test('anything but a known type is at fault', () => {
  for (const figure of [null, 'clock', {}, { type: 'hologram' }, { type: 'constructor' }]) {
    assert.match(figureFaults(figure)[0], /unknown figure type/);
  }
});

const slotsIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    { holder, key },
    ...(value && typeof value === 'object' ? slotsIn(value) : []),
  ]);

test('with any one value replaced, a figure is either at fault or can still be described', () => {
  const replacements = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(undefined, null, '', '1/2', '1/0', 0, -1, [], {}),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...documented, ...CROWDED_FIGURES),
      fc.nat(),
      replacements,
      (sound, choice, replacement) => {
        const figure = JSON.parse(JSON.stringify(sound));
        const slots = slotsIn(figure);
        const { holder, key } = slots[choice % slots.length];
        holder[key] = replacement;
        return (
          figureFaults(figure).length > 0 || !/undefined|NaN|\[object/.test(describeFigure(figure))
        );
      },
    ),
    { seed: 1, numRuns: 4000 },
  );
});
