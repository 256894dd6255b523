import { level } from '../../kit/index.js';
import { calculate, not, pairs, posing, story } from '../../templates/calculations/index.js';
import { decimals, grids, JOINING } from '../../templates/decimals/index.js';

/** A draw of fractions over 10 or 100, which keep the decimal's `units`. */
const asFractions = (draw) => (random) => {
  const number = draw(random);
  return { ...number, toString: () => `${number.units}/${number.scale}` };
};

const renameStep = (tenths) =>
  `Each tenth is 10 hundredths, so ${tenths} = ${tenths.units * 10}/100.`;

function tenthsPlusHundredths(first, second) {
  const filled = first.units * 10;
  const total = filled + second.units;
  return {
    first,
    sign: '+',
    second,
    total,
    answer: `${total}/100`,
    keys: ['point', 'fraction'],
    picture: total <= 100 && grids([{ parts: 100, filled, added: second.units }]),
    steps: [renameStep(first), `Add the hundredths: ${filled}/100 + ${second} = ${total}/100.`],
    mistakes: {
      keepsTopsWhenRenaming: `${first.units + second.units}/100`,
      addsTopsAndBottoms: `${first.units + second.units}/110`,
    },
  };
}

const tenths = asFractions(decimals('0.1', '0.9'));
const hundredths = asFractions(decimals('0.11', '0.89'));
const passOne = (first, second) => first.value.add(second.value).gt(1);

const sums = pairs(
  tenthsPlusHundredths,
  [tenths, asFractions(decimals('0.01', '0.09'))],
  [tenths, hundredths, not(passOne)],
  [tenths, hundredths, passOne],
);

const addTheGrids = posing(({ first, second }) => ({
  prompt: 'A big square is 1 whole. How much is filled in altogether?',
  figure: grids([first, second].map(({ units, scale }) => ({ parts: scale, filled: units }))),
  lead: `The squares show ${first} and ${second}.`,
}));

const missingTenths = posing(({ first, second, total }, { difficulty }) => {
  const filled = first.units * 10;
  const asked = level(
    difficulty,
    {
      prompt: `${first} = ?/100`,
      figure: grids([
        { parts: 10, filled: first.units },
        { parts: 100, filled: 0 },
      ]),
      answer: filled,
      steps: [
        `Cut each of the tenths into 10: ${first.units} × 10 = ${filled}.`,
        renameStep(first),
      ],
      mistakes: { changesOneTerm: first.units, addsToMakeEquivalent: first.units + 90 },
    },
    {
      prompt: `${first} + ?/100 = ${total}/100`,
      answer: second.units,
      steps: [
        renameStep(first),
        `Find the missing hundredths: ${total} − ${filled} = ${second.units}.`,
      ],
      mistakes: { keepsTopsWhenRenaming: total - first.units },
    },
    {
      prompt: `?/10 + ${second} = ${total}/100`,
      answer: first.units,
      steps: [
        `Find the missing hundredths: ${total} − ${second.units} = ${filled}.`,
        `Every 10 hundredths make a tenth, so ${filled}/100 = ${first}.`,
      ],
      mistakes: { stopsAfterOneStep: filled },
    },
  );
  return { keys: [], ...asked };
});

export default {
  title: 'Add tenths and hundredths',
  standards: ['4.NF.C.5'],
  kinds: {
    addFractions: calculate(sums),
    joinStory: story(sums, [JOINING]),
    addTheGrids: addTheGrids(sums),
    missingNumerator: missingTenths(sums),
  },
};
