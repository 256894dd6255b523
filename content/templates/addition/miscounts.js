import { range } from '../../kit/index.js';
import { template } from './facts.js';
import { minus, plus } from './methods.js';

/** Someone counts the starting number as their first hop, and the child puts it right. */
function miscount(start, end, who) {
  const hops = Math.abs(end - start);
  if (hops < 2 || hops > 5) return null;
  const counted = range(start, end);
  const [sign, move, slip] =
    end > start ? ['+', plus, 'countsStartingNumber'] : ['−', minus, 'countsBackFromStart'];
  return {
    prompt: `${who} counts ${counted.slice(0, -1).join(', ')} and gets ${counted.at(-2)}. That is not right. Fix it.\n${start} ${sign} ${hops} = ?`,
    answer: end,
    steps: [
      `${who} counted the ${start}. That is where we start, so it is not a hop.`,
      `Count ${hops} hops: ${counted.slice(1).join(', ')}.`,
      move(start, hops),
    ],
    mistakes: { [slip]: counted.at(-2) },
  };
}

export const miscountedSum = template(({ first, total }, random) =>
  miscount(first, total, random.person()),
);

export const miscountedDifference = template(({ first, total }, random) =>
  miscount(total, first, random.person()),
);
