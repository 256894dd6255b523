import { level, num, range } from '../../kit/index.js';
import { placesOf } from '../../templates/placeValue/places.js';

/** A number of 4, 5 or 6 different digits, with `zeros` of them then turned into 0. */
export function drawLarge(random, difficulty, zeros = 0) {
  const digits = random.sample(range(1, 9), level(difficulty, 4, 5, 6));
  const empty = random.sample(range(1, digits.length - 2), zeros);
  return Number(digits.map((digit, index) => (empty.includes(index) ? 0 : digit)).join(''));
}

export const chartOf = (number) => ({
  type: 'table',
  header: placesOf(number).map((place) => num(place)),
  rows: [[...String(number)].map(Number)],
});

export const RECORDS = [
  {
    header: ['City', 'People'],
    names: ['Ashby', 'Elmore', 'Fenton', 'Oakley'],
    things: 'people',
    did: 'live in',
  },
  {
    header: ['Month', 'Visitors'],
    names: ['May', 'June', 'July', 'August'],
    things: 'visitors',
    did: 'came in',
  },
  {
    header: ['Farm', 'Apples'],
    names: ['Hilltop', 'Brookside', 'Red Barn', 'Sunnyside'],
    things: 'apples',
    did: 'were picked at',
  },
];

export const recordTable = ({ header, names }, numbers) => ({
  type: 'table',
  header,
  rows: numbers.map((number, index) => [names[index], num(number)]),
});
