import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeFigure, tickText } from './reading.js';

test('a clock is told by its hands, not its time', () => {
  assert.equal(
    describeFigure({ type: 'clock', hour: 12, minute: 47 }),
    'A clock. The short hand is between 12 and 1. The long hand is 2 marks past 9.',
  );
});

test('a point on a number line is told in marks, not by its value', () => {
  const label = describeFigure({
    type: 'numberLine',
    min: 0,
    max: 1,
    step: '1/4',
    labels: [0, '1/2', 1],
    points: [{ at: '3/4', label: 'A' }],
  });
  assert.match(label, /1\/2 is 2 marks right/);
  assert.match(label, /Point A is 3 marks right/);
  assert.doesNotMatch(label, /3\/4/);
});

test('a reading below zero counts up from the number under it', () => {
  const thermometer = {
    type: 'gauge',
    tool: 'thermometer',
    min: -20,
    max: 20,
    step: 2,
    labelStep: 10,
    value: -6,
    unit: '°C',
  };
  assert.match(describeFigure(thermometer), /The liquid is 2 marks above -10\.$/);
});

test('a shape is traced, not named or counted', () => {
  assert.equal(
    describeFigure({
      type: 'drawing',
      polygons: [
        {
          points: [
            [0, 0],
            [4, 0],
            [0, 3],
          ],
          sides: ['4 m', '?'],
        },
      ],
    }),
    'A shape whose sides run right for 4 m, then left and up for unknown, then down.',
  );
});

test('coins and tallies are listed, not added up', () => {
  assert.equal(describeFigure({ type: 'money', pieces: [25, 1, 1] }), '1 quarter and 2 pennies.');
  assert.equal(
    describeFigure({ type: 'table', rows: [['Cat', { tally: 11 }]] }),
    'A table. Cat, 2 bundles of five and 1 tally mark.',
  );
});

test('ticks are written exactly, in the notation of their step', () => {
  assert.equal(tickText({ step: '0.1' }, 3), '0.3');
  assert.equal(tickText({ min: '4.06', step: '0.0001' }, 2), '4.0602');
  assert.equal(tickText({ min: 2, step: '1/4' }, 2), '2 1/2');
  assert.equal(tickText({ min: -2000, step: 500 }, 1), '-1,500');
});
