import { doubleLine } from '../../templates/ratios/rates.js';
import {
  drawPercent,
  drawPercentInPieces,
  findWhole,
  percentTape,
} from '../../templates/ratios/percents.js';

// The point is there so that a child who takes the percent of the part can type what they get.
const keys = ['point'];

function wholeFromPercent(random, difficulty) {
  const share = drawPercent(random, difficulty);
  return {
    prompt: `${share.part} is ${share.percent}% of what number?`,
    keys,
    ...findWhole(share),
  };
}

function progressStory(random, difficulty) {
  const share = drawPercent(random, difficulty);
  const { part, percent } = share;
  const [done, amounts, thing] = random.pick([
    ['read', 'pages', 'book'],
    ['traveled', 'miles', 'trip'],
    ['placed', 'pieces', 'puzzle'],
  ]);
  const { steps, ...key } = findWhole(share);
  const tellsTheRest = difficulty === 3;
  const progress = tellsTheRest
    ? `has finished ${100 - percent}% of a ${thing} and has ${part} ${amounts} to go.`
    : `has ${done} ${part} ${amounts}, which is ${percent}% of a ${thing}.`;
  return {
    story: true,
    prompt: `${random.person()} ${progress} How many ${amounts} are in the whole ${thing}?`,
    keys,
    steps: [
      tellsTheRest && `What is still to go is 100% − ${100 - percent}% = ${percent}%.`,
      ...steps,
    ],
    ...key,
  };
}

function wholeTape(random, difficulty) {
  const share = drawPercentInPieces(random, difficulty, 10);
  return {
    prompt: 'All the parts are equal. What number is 100%?',
    figure: percentTape(share, share.part, '?'),
    ...findWhole(share),
  };
}

function wholeLine(random, difficulty) {
  const share = drawPercentInPieces(random, difficulty, 5);
  const { percent, taken, pieces, part } = share;
  return {
    story: true,
    prompt: `A tank is ${percent}% full with ${part} liters in it. How many liters does it hold when full?`,
    figure: doubleLine(
      pieces,
      ['liters', { [taken]: part, [pieces]: '?' }],
      ['percent', { 0: '0%', [taken]: `${percent}%`, [pieces]: '100%' }],
    ),
    ...findWhole(share),
  };
}

export default {
  title: 'Find the whole',
  standards: ['6.RP.A.3'],
  kinds: { wholeFromPercent, wholeTape, progressStory, wholeLine },
};
