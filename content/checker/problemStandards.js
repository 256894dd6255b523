// The house standards for one problem of the built-in course. Each yields `[field, message]`.
import { markAnswer, typeOnPad } from '@tenleaf/rules';
import { MISTAKES } from '../mistakes/index.js';
import { evaluate } from './evaluate.js';
import { secondOpinion } from './secondWay.js';
import { falseStatementsIn } from './stepMath.js';
import { labelFaults, textFaults } from './wording.js';

// In characters: what fits a 360×640 phone together with the pad.
const MAX_LENGTH = { prompt: 150, promptWithFigure: 90, tile: 30, unit: 14, step: 140 };
const MAX_STEPS = 4;

function* fitsThePhone({ prompt, figure, choiceFigures, choices, unit, steps }) {
  const limits = [
    ['prompt', [prompt], figure || choiceFigures ? MAX_LENGTH.promptWithFigure : MAX_LENGTH.prompt],
    ['choices', choices ?? [], MAX_LENGTH.tile],
    ['unit', [unit ?? ''], MAX_LENGTH.unit],
    ['steps', steps, MAX_LENGTH.step],
  ];
  for (const [field, texts, limit] of limits) {
    const long = texts.find((text) => text.length > limit);
    if (long) yield [field, `is ${long.length} characters long, and ${limit} fit: "${long}"`];
  }
}

function* readsWell({ prompt, choices, steps, figure, choiceFigures }) {
  for (const [field, texts] of Object.entries({ prompt: [prompt], choices, steps })) {
    for (const text of texts ?? []) {
      for (const fault of textFaults(text)) yield [field, `${fault}: "${text}"`];
    }
  }
  for (const fault of labelFaults([figure, choiceFigures])) yield ['figure', fault];
}

function* isWorkedThrough({ steps, type, answer }) {
  const working = steps.join(' ');
  if (!steps.length || steps.length > MAX_STEPS) yield ['steps', `must be 1 to ${MAX_STEPS}`];
  else if (type === 'numeric' && !/\d/.test(working)) yield ['steps', 'use none of its numbers'];
  else if (/^(?:the answer is|it is|so)?\W*$/i.test(working.replace(answer, ''))) {
    yield ['steps', 'only restate the answer'];
  }
  for (const statement of steps.flatMap(falseStatementsIn)) {
    yield ['steps', `say "${statement}", which is false`];
  }
}

function* hasSoundMistakes(problem) {
  for (const { given, mistake } of problem.mistakes) {
    if (!Object.hasOwn(MISTAKES, mistake)) yield ['mistakes', `name the unknown "${mistake}"`];
    const entered = problem.type === 'numeric' ? typeOnPad(problem, given) : given;
    if (entered !== given || markAnswer(problem, given) !== 'wrong') {
      yield ['mistakes', `list ${given}, which is not a wrong answer that a child can give`];
    }
  }
}

function* hasOneRightTile({ answer, choices, choiceFigures }) {
  if (!choices) return;
  const value = evaluate(answer);
  const twin = value && choices.find((tile) => tile !== answer && evaluate(tile)?.equals(value));
  if (twin) yield ['choices', `offer ${twin}, which is worth the same as the key ${answer}`];
  const drawings = (choiceFigures ?? []).map((figure) => JSON.stringify(figure));
  if (new Set(drawings).size < drawings.length) yield ['choiceFigures', 'show one figure twice'];
}

const FORM_WORDS = {
  lowestTerms: /lowest terms|simplest form/i,
  mixed: /mixed number/i,
  fraction: /fraction/i,
  decimal: /decimal/i,
};

function* asksForItsForm({ form, prompt }) {
  if (form && !FORM_WORDS[form].test(prompt))
    yield ['prompt', `does not ask for its form, ${form}`];
}

function* agreesWithSecondWay(problem, unit) {
  const { fault } = secondOpinion(problem, unit.chapter);
  if (fault) yield ['answer', fault];
}

export const PROBLEM_STANDARDS = [
  fitsThePhone,
  readsWell,
  isWorkedThrough,
  hasSoundMistakes,
  hasOneRightTile,
  asksForItsForm,
  agreesWithSecondWay,
];
