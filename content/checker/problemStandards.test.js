import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auditProblem } from './index.js';

const SOUND = {
  key: 'g1-u1-count-on-01',
  kind: 'sum',
  type: 'numeric',
  difficulty: 1,
  prompt: '3 + 4 = ?',
  figure: null,
  choices: null,
  choiceFigures: null,
  answer: '7',
  form: null,
  keys: [],
  unit: null,
  story: false,
  steps: ['Count on from 4: 5, 6, 7.'],
  mistakes: [{ given: '6', mistake: 'countsStartingNumber' }],
};

const faultsWith = (changes) =>
  auditProblem({ ...SOUND, ...changes }, { chapter: 'Addition and subtraction' })
    .map(({ field, message }) => `${field} ${message}`)
    .join('\n');

const tiles = (prompt, ...choices) => ({
  type: 'choice',
  prompt,
  choices,
  answer: choices[0],
  mistakes: [],
});

const dots = (...counts) => ({ type: 'tenFrames', counts });
const step = (text) => ({ steps: [text] });
const mistake = (given, key = 'countsStartingNumber') => ({ mistakes: [{ given, mistake: key }] });

const PLANTED = {
  'a wrong key': [{ answer: '8' }, /second way gives 7/],
  'a prompt that breaks its solver': [{ prompt: 'The rest are red.' }, /breaks a solver/],
  'a float in a key': [
    { prompt: '1.1 × 3 = ?', answer: `${1.1 * 3}`, keys: ['point'] },
    /cannot be typed/,
  ],
  'a float in a step': [step(`That is ${4.6 / 0.01} cents.`), /inexact number/],
  'an unfilled label': [
    { figure: { type: 'numberBond', whole: 'NaN', parts: [3, 4] } },
    /figure has a value that was never filled in/,
  ],
  'a key that its pad cannot type': [{ prompt: '3 ÷ 4 = ?', answer: '0.75' }, /cannot be typed/],
  'two tiles of one value': [tiles('Pick one half.', '1/2', '0.5'), /two tiles of one value/],
  'a distractor worth the key': [tiles('Pick the product.', '2 × 2', '2 + 2'), /worth the same/],
  'two true tiles': [tiles('Which is true?', '3 < 4', '5 > 4'), /gives 3 < 4 and 5 > 4/],
  'no true tile': [tiles('Which is true?', '3 > 4', '5 < 4'), /no true tile/],
  'one figure on two tiles': [
    { ...tiles('Pick the 3.', 'A', 'B'), choiceFigures: [dots(3), dots(3)] },
    /one figure twice/,
  ],
  'a figure that disagrees with the key': [
    { prompt: 'How many dots in all?', figure: dots(3, 5) },
    /second way gives 8/,
  ],
  'a story that disagrees with the key': [
    { prompt: 'Mei has 4 pens. She gives away 3 pens. How many pens are left?' },
    /second way gives 1/,
  ],
  'a plural after 1': [step('Add 1 boxes to 6.'), /"1 boxes" does not agree/],
  'a singular after 2': [step('It grew 2 foot.'), /"2 foot" does not agree/],
  'a singular after 0': [step('We have 0 apple left to add.'), /"0 apple" does not agree/],
  'a verb that disagrees': [step('There are 1 dot here.'), /does not agree/],
  'the wrong article': [step('Write a 8 on top.'), /should be "an 8"/],
  'a value left unfilled': [step('Add undefined to 4.'), /never filled in/],
  'a hyphen for a minus': [step('Think of 8 - 1.'), /keyboard sign/],
  'a stray space': [step('Count  on from 4.'), /stray space/],
  'a symbol that is not read aloud': [step('Count on from 4 ★ 3.'), /unread/],
  'false arithmetic in a step': [step('We know 3 + 3 = 7, so stop.'), /"3 \+ 3 = 7"/],
  'a running equals sign': [step('3 + 3 = 6 + 1 = 7'), /"3 \+ 3 = 6 \+ 1"/],
  'a false comparison in a step': [step('So 1/3 < 1/8.'), /is false/],
  'steps that restate the answer': [step('The answer is 7.'), /only restate/],
  'steps without numbers': [step('Count on.'), /none of its numbers/],
  'no steps': [{ steps: [] }, /must be 1 to 4/],
  'five steps': [{ steps: Array(5).fill('Add 1.') }, /must be 1 to 4/],
  'an unnamed mistake': [mistake('6', 'guesses'), /unknown "guesses"/],
  'a mistake that is right': [mistake('07'), /not a wrong answer/],
  'a mistake that cannot be typed': [mistake('-1'), /not a wrong answer/],
  'a form that is not asked for': [{ form: 'lowestTerms' }, /does not ask for its form/],
  'a long prompt': [{ prompt: 'Go. '.repeat(37) + 'Add.' }, /150 fit/],
  'a long prompt over a figure': [
    { prompt: 'Go. '.repeat(22) + 'Add.', figure: dots(7) },
    /90 fit/,
  ],
  'a long tile': [tiles('Pick one.', 'Yes', 'No, because seven is an odd number'), /30 fit/],
};

for (const [name, [changes, fault]] of Object.entries(PLANTED)) {
  test(`catches ${name}`, () => assert.match(faultsWith(changes), fault));
}

test('raises no alarm over sound wording', () => {
  const steps = [
    SOUND.steps[0],
    '17 ÷ 5 = 3 R 2',
    '1/2 of 8 = 4',
    'So 2x + 3 = 11 and 20 = 2 tens.',
    'Adding 1 makes 1,000 + 200 = 1,200.',
    'Cut 3 apple pies with an 8-inch knife.',
    'Point A is at 3, and 2 : 3 = 4 : 6.',
  ];
  for (const text of steps) assert.equal(faultsWith(step(text)), '');
});
