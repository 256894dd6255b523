import { minusFact } from '../../templates/multiplication/working.js';
import {
  drawPercent,
  drawPercentInPieces,
  findPart,
  percentTape,
} from '../../templates/ratios/percents.js';

function percentOf(random, difficulty) {
  const share = drawPercent(random, difficulty);
  return { prompt: `What is ${share.percent}% of ${share.whole}?`, ...findPart(share) };
}

function saleStory(random, difficulty) {
  const share = drawPercent(random, difficulty);
  const { percent, part, whole } = share;
  const goods = random.pick(
    whole > 60 ? ['bike', 'tent', 'guitar'] : ['game', 'shirt', 'backpack'],
  );
  const start = `A ${goods} usually costs $${whole}. Today it is ${percent}% off.`;
  const saving = {
    story: true,
    unit: '$',
    prompt: `${start} How much money is taken off?`,
    ...findPart(share),
  };
  if (difficulty === 1) return saving;
  return {
    ...saving,
    prompt: `${start} What is the price today?`,
    answer: whole - part,
    steps: [...saving.steps, `Take that off the price: ${minusFact(whole, part)}.`],
    mistakes: { findsOtherPercent: part, treatsPercentAsAmount: whole - percent },
  };
}

function partTape(random, difficulty) {
  const share = drawPercentInPieces(random, difficulty, 10);
  return {
    prompt: `Use the bars to find ${share.percent}% of ${share.whole}.`,
    figure: percentTape(share, '?', share.whole),
    ...findPart(share),
  };
}

function surveyStory(random, difficulty) {
  const share = drawPercent(random, difficulty);
  const ways = random.shuffle(['Bus', 'Car', 'Bike']);
  const second = share.piecePercent * random.int(1, share.pieces - share.taken);
  const percents = [share.percent, second, 100 - share.percent - second].filter(Boolean);
  return {
    story: true,
    prompt: `${share.whole} students say how they get to school. How many go by ${ways[0].toLowerCase()}?`,
    figure: {
      type: 'table',
      header: ['Goes by', 'Students'],
      rows: random.shuffle(percents.map((percent, index) => [ways[index], `${percent}%`])),
    },
    ...findPart(share),
  };
}

export default {
  title: 'Percent of an amount',
  standards: ['6.RP.A.3'],
  kinds: { percentOf, saleStory, partTape, surveyStory },
};
