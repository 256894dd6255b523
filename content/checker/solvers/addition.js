import { evaluate, findUnknown, numbersIn, onFigure, onPrompt } from './reading.js';

const addUp = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const worthOfBlocks = ({ hundreds = 0, tens = 0, ones = 0, crossed }) =>
  hundreds * 100 + tens * 10 + ones - (crossed ? worthOfBlocks(crossed) : 0);

const AMOUNT_SHOWN = {
  counters: ({ groups }) => addUp(groups.map(({ count, crossed = 0 }) => count - crossed)),
  tenFrames: ({ counts, crossed = 0 }) => addUp(counts) - crossed,
  baseTen: ({ piles }) => addUp(piles.map(worthOfBlocks)),
};

/** A solver for questions about how much a picture of dots or blocks holds. */
const onAmount = (pattern, solve) =>
  onPrompt(pattern, ({ figure, match }) => {
    const shown = AMOUNT_SHOWN[figure?.type]?.(figure);
    return shown === undefined ? undefined : solve(shown, Number(match[1]));
  });

const LOSS = /\b(?:away|off|leave|home|drops|eats|uses|sells|loses)\b/;

/** Turns a story's sentences into an equation: one term each, with "some" as the unknown. */
function readChanges({ prompt }) {
  const sentences = prompt.split('. ').slice(0, -1);
  const terms = sentences.map((sentence) => {
    const amount = /\bsome\b/i.test(sentence) ? '?' : numbersIn(sentence)[0];
    if (sentence.startsWith('Now')) return `= ${amount}`;
    return `${LOSS.test(sentence) ? '−' : '+'} ${amount}`;
  });
  const equation = `0 ${terms.join(' ')}`;
  return equation.includes('=') ? findUnknown(equation) : evaluate(equation);
}

function readComparison({ match: [, known, amount, subject, gap, word, other] }) {
  const owns = (name) => ([known, 'That'].includes(name) ? amount : '?');
  return findUnknown(`${owns(subject)} = ${owns(other)} ${word === 'more' ? '+' : '−'} ${gap}`);
}

function readGap({ match: [, firstName, first, second, word, asked] }) {
  const lead = asked === firstName ? first - second : second - first;
  return word === 'more does' ? lead : -lead;
}

function compareIcons({ figure, match: [, word, named] }) {
  const lead = addUp(figure.groups.map(({ count, icon }) => (icon === named ? count : -count)));
  return word === 'more' ? lead : -lead;
}

const nearest = (number, place) => number.roundTo(place === 'ten' ? 10 : 100);

/** Walks away from the target for as long as the numbers still round to it. */
function edgeOfRounding({ match: [, place, edge], numbers: [target] }) {
  const step = edge === 'least' ? -1 : 1;
  let number = target;
  while (nearest(number.add(step), place).equals(target)) number = number.add(step);
  return number;
}

const readTrade = ({ match: [, places] }) =>
  findUnknown(
    places
      .replace(' is ', ' = ')
      .replace(' and how many', ' + ?')
      .replace(/hundreds?,/, '× 100 +')
      .replace(/tens?/, '× 10')
      .replace(/ones?/, ''),
  );

function estimate({ prompt, match: [, place], numbers }) {
  const [first, second] = numbers.map((number) => nearest(number, place));
  return prompt.includes('−') || LOSS.test(prompt) ? first.sub(second) : first.add(second);
}

export default [
  onAmount(
    /^(?:How many \w+ in all|Add the two piles|Take \d+ away|Which one (?:matches|shows))/,
    (shown) => shown,
  ),
  onAmount(/^(\d+) more \w+ are hiding/, (shown, hidden) => shown + hidden),
  onAmount(/^How many more dots to make (\d+)/, (shown, goal) => goal - shown),
  onFigure('counters', /^How many (more|fewer) (\w+)s than/, compareIcons),
  onFigure('numberBond', /^Find/, ({ figure }) =>
    findUnknown(`${figure.whole} = ${figure.parts.join(' + ')}`),
  ),
  onFigure('numberLine', /Make (\d+) hops? (forward|back)/, ({ figure, match: [, hops, way] }) =>
    evaluate(`${figure.points[0].at} ${way === 'forward' ? '+' : '−'} ${hops}`),
  ),
  onFigure('numberLine', /How many hops/, ({ figure: { points } }) =>
    Math.abs(points[0].at - points[1].at),
  ),

  onPrompt(/plus itself makes/, ({ numbers: [total] }) => total.div(2)),
  onPrompt(/^Which one checks this/, ({ numbers: [start] }) => start),
  onPrompt(/Round each number to the nearest (ten|hundred)/, estimate),
  onPrompt(/nearest (ten|hundred)\. What is the (least|greatest)/, edgeOfRounding),
  onPrompt(/nearest (ten|hundred)[.?]$/, ({ match, numbers }) => nearest(numbers[0], match[1])),
  onPrompt(/^To find (.+), \w+ starts with/, ({ match }) => evaluate(match[1])),
  onPrompt(/^After trading, (.+)\?$/, readTrade),
  onPrompt(/^(\w+) has (\d+) .+?\. (\w+) (?:has|is) (\d+) (more|fewer) than (\w+)/, readComparison),
  onPrompt(/^(\w+) has (\d+).+ has (\d+).* How many (more does|fewer does|must) (\w+)/, readGap),
  onPrompt(/The rest are/, ({ numbers: [whole, part] }) => whole.sub(part)),
  onPrompt(/\. How many .+ in all\?$/, ({ numbers }) => evaluate(numbers.join('+'))),
  onPrompt(/\. How many/, readChanges),
];
