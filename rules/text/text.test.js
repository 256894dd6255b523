import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseMathText, toSpeech } from './index.js';

const text = (value) => ({ type: 'text', text: value });
const fraction = (top, bottom, whole = null) => ({ type: 'fraction', whole, top, bottom });
const blank = { type: 'blank' };

for (const [source, words] of [
  ['3/8', [[fraction('3', '8')]]],
  ['?/12 = x/4', [[fraction('?', '12')], [text('=')], [fraction('x', '4')]]],
  ['−2 1/3.', [[text('−'), fraction('1', '3', '2'), text('.')]]],
  ['Is it 1/2?', [[text('Is')], [text('it')], [fraction('1', '2'), text('?')]]],
  ['7^2', [[text('7'), { type: 'power', text: '2' }]]],
  ['(? + 8)', [[text('('), blank], [text('+')], [text('8)')]]],
  ['after 9?', [[text('after')], [text('9?')]]],
  ['km/h and/or', [[text('km/h')], [text('and/or')]]],
  ['0.5 1/2', [[text('0.5')], [fraction('1', '2')]]],
]) {
  test(`parses ${source}`, () => assert.deepEqual(parseMathText(source)[0].words, words));
}

test('only a line with no words is bare', () => {
  const lines = parseMathText('Fill in the blank.\n8 + x = 12\n');
  assert.deepEqual(
    lines.map((line) => line.isBare),
    [false, true],
  );
});

for (const [source, said] of [
  ['3/8', 'three eighths'],
  ['1/2 + 3/2', 'one half plus three halves'],
  ['2 1/3', 'two and one third'],
  ['7/100', 'seven hundredths'],
  ['?/12 = x/4', 'blank over twelve equals x over four'],
  ['7^2 × 10^4', 'seven squared times ten to the power of four'],
  ['−4 − (−3)', 'negative four minus negative three'],
  [
    '|−4| ≥ 3.05',
    'the absolute value of negative four is greater than or equal to three point zero five',
  ],
  ['$1.01, $0.50 or $12', 'one dollar and one cent, fifty cents or twelve dollars'],
  ['1¢ < 25¢', 'one cent is less than twenty-five cents'],
  ['3:45, 3:05 or 3:00', 'three forty-five, three oh five or three o’clock'],
  ['Answer in °C.', 'Answer in degrees Celsius.'],
  ['1/2 in by 2 1/2 in', 'one half inch by two and one half inches'],
  ['Quadrant III', 'Quadrant three'],
  ['2 : 3', 'two to three'],
  ['25% of 90°', 'twenty-five percent of ninety degrees'],
  ['2(3 + 4)', 'two times, open parenthesis, three plus four, close parenthesis'],
  ['Plot (3, −4).', 'Plot the point three, negative four.'],
  ['a $10 bill', 'a ten dollar bill'],
  ['2/6 ? 2/8', 'two sixths, blank, two eighths'],
  ['9 cm², 1 ft³ and 5 mL', 'nine square centimeters, one cubic foot and five milliliters'],
  ['Put 3 in each bag, 3 in long.', 'Put three in each bag, three inches long.'],
  ['1,204 ÷ 4 = 301', 'one thousand two hundred four divided by four equals three hundred one'],
  ['Count by 6s to the 3rd.', 'Count by sixes to the third.'],
  ['Fill in\n8 + ? = 12', 'Fill in. eight plus blank equals twelve'],
  ['What is 3x?', 'What is three x?'],
]) {
  test(`says ${JSON.stringify(source)}`, () => assert.equal(toSpeech(source), said));
}

test('any text can be said, and no digit is left in it', () => {
  const unit = fc.constantFrom(...'0123456789999 /.,:$?^−()x%|\n');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 40, size: 'max' }),
      (source) => !/\d/.test(toSpeech(source)),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
