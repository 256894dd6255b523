// Dividing on paper. A `draw` gives [divisor, quotient].
import { num } from '../../kit/index.js';
import { placeParts, sumFact } from '../multiplication/working.js';
import { divideFact, howToDivide, longDivisionSteps, quotientMistakes } from './working.js';

export const divisionFigure = (dividend, divisor, quotient) => ({
  type: 'longDivision',
  dividend: String(dividend),
  divisor: String(divisor),
  quotient: quotient && String(quotient),
});

function workedDivision(divisor, quotient, shownQuotient) {
  return {
    figure: divisionFigure(divisor * quotient, divisor, shownQuotient),
    answer: quotient,
    steps: longDivisionSteps(divisor * quotient, divisor),
    mistakes: quotientMistakes(divisor, quotient),
  };
}

export const longQuotient = (draw) => (random, difficulty) => ({
  prompt: 'Divide.',
  ...workedDivision(...draw(random, difficulty)),
});

export const fixQuotient = (draw) => (random, difficulty) => {
  const [divisor, quotient] = draw(random, difficulty);
  const { dropsZeroInQuotient, dropsWhatIsLeft } = quotientMistakes(divisor, quotient);
  // The slip varies in size and direction, so the wrong quotient is no clue to the right one.
  const nearMiss = quotient + random.pick([-10, -2, -1, 1, 2, 10]);
  const wrong = [dropsZeroInQuotient, dropsWhatIsLeft, nearMiss].find(
    (value) => value > 0 && value !== quotient,
  );
  if (!wrong) return null;
  return {
    prompt: `${random.person()} made a mistake here. What is the correct quotient?`,
    ...workedDivision(divisor, quotient, wrong),
  };
};

export const areaQuotient = (draw) => (random, difficulty) => {
  const [divisor, quotient] = draw(random, difficulty);
  const parts = placeParts(quotient);
  if (parts.length < 2) return null;
  return {
    prompt: `Divide each box by ${divisor}, then add your answers.\n${num(divisor * quotient)} ÷ ${divisor} = ?`,
    figure: {
      type: 'areaModel',
      rows: [divisor],
      columns: parts.map((part, index) => (difficulty === 1 && !index ? num(part) : 'ABCD'[index])),
      cells: [parts.map((part) => num(part * divisor))],
    },
    answer: quotient,
    steps: [
      `Divide each box: ${parts.map((part) => divideFact(part * divisor, divisor)).join('; ')}.`,
      `Add along the top: ${sumFact(...parts)}.`,
    ],
    mistakes: { stopsAfterOneStep: parts, ...quotientMistakes(divisor, quotient) },
  };
};

export const estimateQuotient = (draw) => (random, difficulty) => {
  const [divisor, quotient] = draw(random, difficulty);
  const friendly = divisor * quotient;
  const dividend = friendly + random.pick([-1, 1]) * random.int(1, Math.ceil(friendly / 40));
  const shownDivisor = divisor > 10 ? divisor + random.pick([-1, 1]) : divisor;
  const smallest = Number(String(quotient)[0]);
  const sizes = [1, 10, 100, 1000].map((scale) => smallest * scale);
  return {
    prompt: `Which is the best estimate of ${num(dividend)} ÷ ${shownDivisor}?`,
    answer: quotient,
    tiles: [],
    steps: [
      `Use close numbers that divide easily: ${num(friendly)} and ${divisor}.`,
      howToDivide(divisor, quotient),
    ],
    mistakes: { losesTrackOfZeros: sizes },
  };
};
