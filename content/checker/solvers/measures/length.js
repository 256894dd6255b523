import { exactValue } from '@tenleaf/rules/figures/reading';
import { addUp, figureFormulas, storyFormulas } from '../formulaTables.js';
import { evaluate, onFigure, onPrompt } from '../reading.js';

const sizeOf = ({ length, unitSize = 1, from = 0, to }) =>
  length ? exactValue(length).div(unitSize) : exactValue(to).sub(exactValue(from));

const sizesIn = ({ objects }) => objects.map(sizeOf);
const firstSize = (figure) => sizesIn(figure)[0];

function labelsFrom(end, { objects }) {
  const labels = objects
    .toSorted((one, other) => one.length - other.length)
    .map(({ label }) => label);
  return end === 'longest' ? labels.reverse() : labels;
}

function whoIsAtTheEnd({ prompt, choices, match }) {
  const pairs = [...prompt.matchAll(/(\w+) is (taller|shorter) than (\w+)/g)];
  const beaten = pairs.map(([, first, word, second]) =>
    word.startsWith(match[1]) ? second : first,
  );
  return choices.filter((name) => !beaten.includes(name));
}

const UNITS_BY_SIZE = ['centimeters', 'inches', 'feet', 'yards', 'meters'];

function whoCounts({ match: [, first, firstUnit, second, secondUnit, asked] }) {
  const firstCountsMore = UNITS_BY_SIZE.indexOf(firstUnit) < UNITS_BY_SIZE.indexOf(secondUnit);
  return firstCountsMore === (asked === 'bigger') ? first : second;
}

const netJump = ({ jumps }) => evaluate(`0${jumps.map(({ label }) => label).join('')}`);

export default [
  ...['lengths', 'ruler'].flatMap((type) => [
    onFigure(type, /longer is A than B|shorter is B than A/, ({ figure }) =>
      firstSize(figure).sub(sizesIn(figure)[1]),
    ),
    onFigure(type, /end to end/, ({ figure }) => addUp(sizesIn(figure))),
  ]),
  onFigure('lengths', /is the (\w+est)\?/, ({ figure, match }) => labelsFrom(match[1], figure)[0]),
  onFigure('lengths', /in order from (\w+)/, ({ figure, match }) =>
    labelsFrom(match[1], figure).join(', '),
  ),
  onFigure('lengths', /^Ribbon B is/, ({ figure, numbers, choices }) =>
    choices.filter((tile) =>
      numbers[0].mul(firstSize(figure)).equals(sizesIn(figure)[1].mul(parseInt(tile, 10))),
    ),
  ),
  ...figureFormulas('lengths', firstSize, [
    [/^How many blocks long/, 'v'],
    [/You see what is left/, 'v + a'],
    [/will cut off/, 'v − a'],
    [/^Each block is/, 'v × a'],
    [/How long is each block/, 'a ÷ v'],
  ]),
  onFigure('ruler', /nearest whole inch/, ({ figure }) => firstSize(figure).round()),
  ...figureFormulas('ruler', firstSize, [
    [/^How long is the|does the X go/, 'v'],
    [/longer than this/, 'v + a'],
    [/shorter than this/, 'v − a'],
    [/half inches/, '2 × v'],
    [/quarter inches/, '4 × v'],
  ]),
  ...figureFormulas('numberLine', netJump, [
    [/Where do you land/, 'a + v'],
    [/Where did you start/, 'a − v'],
  ]),
  onFigure(
    'numberLine',
    /long is the jump/,
    ({
      figure: {
        jumps: [{ from, to }],
      },
    }) => Math.abs(to - from),
  ),
  onFigure('numberLine', /is at the dot/, ({ figure }) => figure.points[0].at),
  onPrompt(/Who is the (tall|short)est/, whoIsAtTheEnd),
  onPrompt(
    /^(\w+) measures .* in (\w+)\. (\w+) measures it in (\w+)\. Who gets the (\w+)/,
    whoCounts,
  ),
  onPrompt(/How far does it go in all/, ({ prompt }) => addUp(prompt.match(/\d+(?!\d| seconds)/g))),
  onPrompt(/How far is left to go/, ({ numbers: [whole, ...done] }) => whole.sub(addUp(done))),
  ...storyFormulas([[/more to get to the end/, 'a − b']]),
];
