import { gcd } from '../../kit/index.js';
import { divideFact } from '../division/working.js';
import { timesFact } from '../multiplication/working.js';
import { drawRatio } from './scenes.js';

/**
 * Finds the last term of two equivalent ratios, which are `from` and `to` times first : second.
 * Gives the terms that a prompt may show, and the `solution` part of a draft.
 */
export function scaleRatio([first, second], from, to) {
  const known = [first * from, second * from];
  const given = first * to;
  const steps = [
    from > 1 &&
      `Divide both numbers by ${from}: ${known.join(' : ')} is the same ratio as ${first} : ${second}.`,
    `Find what turns ${first} into ${given}: ${divideFact(given, first)}.`,
    `Multiply the other number by ${to} too: ${timesFact(second, to)}.`,
  ];
  const mistakes = {
    addsInsteadOfScaling: known[1] + given - known[0],
    reversesRatio: (given * first) / second,
    stopsAfterOneStep: to,
  };
  return { known, given, solution: { answer: second * to, steps, mistakes } };
}

/** At difficulty 3 neither ratio is a whole multiple of the other. */
export function drawProportion(random, difficulty) {
  const [first, second, to] = drawRatio(random, difficulty);
  const from =
    difficulty === 3 ? random.pick([2, 3, 4, 5].filter((each) => gcd(each, to) === 1)) : 1;
  return scaleRatio([first, second], from, to);
}
