import { exactValue } from '@tenleaf/rules/figures/reading';
import { addUp, figureFormulas, storyFormulas } from './formulaTables.js';
import { atRank } from './largeNumbers.js';
import { evaluate, isTrue, onFigure, onPrompt } from './reading.js';

const INTEGERS = Array.from({ length: 201 }, (_, index) => index - 100);
const QUADRANTS = { '1,1': 'I', '-1,1': 'II', '-1,-1': 'III', '1,-1': 'IV' };
const MOVES = { left: [-1, 0], right: [1, 0], down: [0, -1], up: [0, 1] };

/** The points that are drawn or, with no figure, those written in the prompt. */
const pointsIn = ({ figure, prompt }) =>
  figure?.points.map(({ at }) => at) ??
  [...prompt.matchAll(/\((\S+), (\S+?)\)/g)].map(([, x, y]) =>
    [x, y].map((part) => evaluate(part).valueOf()),
  );

const alongGrid = ([x, y], [toX, toY]) => Math.abs(toX - x) + Math.abs(toY - y);
const axisOf = (letter) => 'xy'.indexOf(letter);

function integerForStory({ prompt, numbers: [size] }) {
  const isDown = /below|out of|loses|falls/.test(prompt);
  return isDown === prompt.includes('that would') ? size : size.neg();
}

const afterReflecting = (seen) =>
  pointsIn(seen)[0].map((part, axis) =>
    seen.prompt.includes(`${'yx'[axis]}-axis`) ? -part : part,
  );

function afterMoving(seen) {
  const axis = axisOf(seen.match[1]);
  const moves = [...seen.prompt.matchAll(/(\d+) units? (\w+)/g)].map(
    ([, size, way]) => size * MOVES[way][axis],
  );
  return addUp([pointsIn(seen)[0][axis], ...moves]);
}

function heightGap({ figure, match: [, upper, lower] }) {
  const elevations = Object.fromEntries(figure.rows);
  return evaluate(elevations[upper]).sub(evaluate(elevations[lower]));
}

export default [
  onPrompt(/What integer shows/, integerForStory),
  onFigure('gauge', /does the thermometer show/, ({ figure }) => figure.value),
  ...figureFormulas('numberLine', ({ points }) => exactValue(points[0].at), [
    [/^What number is at point [AP]\?/, 'v'],
    [/^What is the opposite/, '0 − v'],
    [/^What is the absolute value/, '|v|'],
  ]),
  onFigure('numberLine', /^How far apart/, ({ figure: { points } }) =>
    Math.abs(points[0].at - points[1].at),
  ),
  onPrompt(/^What is the opposite of (.+)\?/, ({ match }) => evaluate(match[1]).neg()),
  onFigure('table', /each morning.* What was the (.+)\?/, ({ figure, match }) =>
    atRank(figure.rows[0].map(exactValue), match[1]),
  ),
  onFigure('table', /higher is the (\w+) than the (\w+)/, heightGap),
  onPrompt(/greatest integer that is less/, ({ numbers }) =>
    INTEGERS.findLast((each) => numbers[0].gt(each)),
  ),
  onPrompt(/least integer that is greater/, ({ numbers }) =>
    INTEGERS.find((each) => numbers[0].lt(each)),
  ),
  onPrompt(
    /^How many integers/,
    ({ numbers: [low, high] }) => INTEGERS.filter((each) => low.lt(each) && high.gt(each)).length,
  ),
  onPrompt(/^Which list goes from least/, ({ choices }) =>
    choices.filter((tile) => isTrue(tile.replaceAll(', ', ' < '))),
  ),
  onPrompt(/greatest absolute value/, ({ choices }) =>
    choices.filter((tile) => choices.every((other) => isTrue(`|${tile}| ≥ |${other}|`))),
  ),
  onFigure(
    'coordinatePlane',
    /([xy])-coordinate of point (\w)/,
    ({ figure, match }) =>
      figure.points.find(({ label }) => label === match[2]).at[axisOf(match[1])],
  ),
  onFigure('coordinatePlane', /^Which point is at/, ({ figure, numbers }) =>
    figure.points.filter(({ at }) => at.join() === numbers.join()).map(({ label }) => label),
  ),
  onPrompt(
    /^Reflect .* new ([xy])-coordinate/,
    (seen) => afterReflecting(seen)[axisOf(seen.match[1])],
  ),
  onPrompt(/ goes .* new ([xy])-coordinate/, afterMoving),
  onPrompt(
    /^In which quadrant/,
    (seen) => `Quadrant ${QUADRANTS[afterReflecting(seen).map(Math.sign)]}`,
  ),
  onPrompt(/^How far is it from|^Each unit is a block|its shortest trip/, (seen) =>
    alongGrid(...pointsIn(seen)),
  ),
  onPrompt(/perimeter/, (seen) =>
    addUp(pointsIn(seen).map((corner, index, corners) => alongGrid(corner, corners.at(index - 1)))),
  ),
  ...storyFormulas([
    [/degrees warmer|then swims up/, 'a + b'],
    [/degrees colder|then swims down/, 'a − b'],
    [/^The temperature fell/, 'b + a'],
    [/^The temperature rose/, 'b − a'],
    [/^What number is halfway between −/, '(a + b) ÷ 2'],
    [/^How far apart are|to have a balance of/, '|b − a|'],
    [/does \w+ owe/, '0 − a'],
  ]),
];
