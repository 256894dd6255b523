// Turns what a kind returns, a draft, into a problem as the app receives it.
import { markAnswer, typeOnPad } from '@tenleaf/rules';
import { exact, frac, isShortDecimal, mixed, num, valueOf } from './numbers.js';

const MAX_TILES = 4;
const FIGURE_LABELS = ['A', 'B', 'C', 'D'];

const isFigure = (value) => Boolean(value?.type);
const isUsable = (value) => isFigure(value) || (typeof value === 'string' ? value : valueOf(value));

function uniqueBy(items, identify) {
  const identities = items.map(identify);
  return items.filter((_, index) => identities.indexOf(identities[index]) === index);
}

/** The same for "0.5" and "1/2", so that no two tiles or mistakes share a value. */
const identityOf = (value) =>
  isFigure(value) ? JSON.stringify(value) : (valueOf(value)?.toFraction() ?? value);

function write(value, { form, keys = [] }) {
  if (typeof value === 'string') return value;
  const number = exact(value);
  const prefersDecimal =
    typeof value === 'number' || form === 'decimal' || (!form && keys.includes('point'));
  if (number.d === 1n || (prefersDecimal && isShortDecimal(number))) return num(number);
  return form === 'mixed' ? mixed(number) : frac(number);
}

/** The draft's mistakes that apply to these numbers. The first to claim a value keeps it. */
function likelyMistakes({ answer, mistakes = {} }) {
  const listed = Object.entries(mistakes)
    .flatMap(([mistake, values]) => [values].flat().map((value) => ({ value, mistake })))
    .filter(({ value }) => isUsable(value) && identityOf(value) !== identityOf(answer));
  return uniqueBy(listed, ({ value }) => identityOf(value));
}

function typedParts(draft) {
  const pad = { type: 'numeric', keys: draft.keys ?? [] };
  const asTyped = (value) => write(value, draft).replaceAll(',', '').replace('−', '-');
  const answer = asTyped(draft.answer);
  const mistakes = likelyMistakes(draft)
    .map(({ value, mistake }) => ({ given: asTyped(value), mistake }))
    .filter(({ given }) => typeOnPad(pad, given) === given)
    .filter(({ given }) => markAnswer({ ...pad, answer }, given) === 'wrong');
  return { ...pad, answer, mistakes, form: draft.form ?? null, unit: draft.unit ?? null };
}

function dealTiles(draft, { random, placeAmong }) {
  const wrong = [...likelyMistakes(draft).map(({ value }) => value), ...draft.tiles];
  const offered = uniqueBy([draft.answer, ...wrong.filter(isUsable)], identityOf);
  const others = random.shuffle(offered.slice(1, MAX_TILES));
  return others.toSpliced(placeAmong(others.length + 1), 0, draft.answer);
}

function choiceParts(draft, slot) {
  const options = draft.choices ?? dealTiles(draft, slot);
  const areFigures = isFigure(draft.answer);
  const choices = options.map((option, index) =>
    areFigures ? FIGURE_LABELS[index] : write(option, draft),
  );
  const choiceFor = (value) => choices[options.map(identityOf).indexOf(identityOf(value))];
  return {
    type: 'choice',
    choices,
    choiceFigures: areFigures ? options : null,
    answer: choiceFor(draft.answer) ?? write(draft.answer, draft),
    mistakes: likelyMistakes(draft)
      .map(({ value, mistake }) => ({ given: choiceFor(value), mistake }))
      .filter(({ given }) => given),
  };
}

export function finishProblem(draft, slot) {
  return {
    kind: slot.kind,
    type: 'numeric',
    difficulty: slot.difficulty,
    prompt: draft.prompt,
    figure: draft.figure || null,
    choices: null,
    choiceFigures: null,
    answer: null,
    form: null,
    keys: [],
    unit: null,
    story: Boolean(draft.story),
    steps: draft.steps.filter(Boolean),
    ...(draft.tiles || draft.choices ? choiceParts(draft, slot) : typedParts(draft)),
  };
}
