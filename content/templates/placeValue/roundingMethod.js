import { num } from '../../kit/index.js';
import { placeName } from './places.js';

export const roundTo = (number, place) => Math.floor((number + place / 2) / place) * place;

/** The answer, steps and likely mistakes for rounding a whole number to a place of 10 or more. */
export function rounding(number, place) {
  const below = number - (number % place);
  const [halfway, above] = [below + place / 2, below + place];
  const answer = roundTo(number, place);
  const side = number < halfway ? 'is before halfway' : 'is past halfway';
  const verdict =
    number === halfway ? 'A halfway number rounds up,' : `${num(number)} ${side}, so it rounds`;
  const otherPlaces = [place * 10, place / 10].filter((other) => other >= 10 && other <= number);
  return {
    answer,
    steps: [
      `The ${placeName(place)}s on either side of ${num(number)} are ${num(below)} and ${num(above)}.`,
      `Halfway between them is ${num(halfway)}.`,
      `${verdict} to ${num(answer)}.`,
    ],
    mistakes: {
      [number === halfway ? 'roundsFiveDown' : 'alwaysRoundsDown']: below,
      alwaysRoundsUp: above,
      roundsToWrongPlace: otherPlaces.map((other) => roundTo(number, other)),
    },
  };
}
