// Stories in which an amount grows or shrinks.
import { count, plural } from '../../kit/index.js';
import { otherPart } from './equations.js';
import { template } from './facts.js';
import {
  adding,
  because,
  differencePicture,
  minus,
  plus,
  subtracting,
  sumPicture,
} from './methods.js';
import { partsTape } from './pictures.js';
import { amountOf, sceneFor } from './scenes.js';

export const story = (...sentences) => ({ story: true, prompt: sentences.join(' ') });

/** A story's first sentence. At the hardest difficulty it has a number that is not needed. */
function opening(scene, amount, random, difficulty) {
  const extra = difficulty === 3 ? random.int(2, Math.max(4, Math.floor(amount / 2))) : 0;
  const others = extra ? ` and ${count(extra, scene.other)}` : '';
  const aside = extra ? `We do not need the ${plural(scene.other)}. ` : '';
  return { sentence: scene.start(count(amount, scene.noun) + others), extra, aside };
}

export const gainStory = template((fact, random, difficulty) => {
  const { first, second, total } = fact;
  const scene = sceneFor(random, total);
  const { sentence, extra, aside } = opening(scene, first, random, difficulty);
  return {
    ...story(sentence, scene.gain(second), `How many ${plural(scene.noun)} now?`),
    figure: difficulty === 1 && (total > 20 ? partsTape(fact, 'total') : sumPicture(fact)),
    ...because(`${aside}There are more now, so add ${first} + ${second}.`, adding(first, second), {
      usesUnneededNumber: total + extra,
    }),
  };
});

export const lossStory = template((fact, random, difficulty) => {
  const { first, second, total } = fact;
  const scene = sceneFor(random, total);
  const { sentence, extra, aside } = opening(scene, total, random, difficulty);
  const reason = `${aside}There are fewer now, so find ${total} − ${second}.`;
  return {
    ...story(sentence, scene.loss(second), `How many ${plural(scene.noun)} are left?`),
    figure: difficulty === 1 && (total > 20 ? partsTape(fact, 'first') : differencePicture(fact)),
    ...because(reason, subtracting(total, second), { usesUnneededNumber: first + extra }),
  };
});

/** The gain is unknown or, at the hardest difficulty, the start. */
export const unknownGainStory = template((fact, random, difficulty) => {
  const { first, second, total } = fact;
  const { noun, start, gain, now, askGain, askStart } = sceneFor(random, total);
  if (difficulty < 3) {
    return {
      ...story(start(count(first, noun)), gain('some'), now(total), askGain),
      ...otherPart(first, total),
    };
  }
  return {
    ...story(start(amountOf('some', noun)), gain(second), now(total), askStart),
    ...because(`Go back to the start: take off the new ${second}.`, subtracting(total, second), {
      followsKeyWord: total + second,
    }),
  };
});

/** The loss is unknown or, at the hardest difficulty, the start. */
export const unknownLossStory = template(({ first, second, total }, random, difficulty) => {
  const { noun, start, loss, now, askLoss, askStart } = sceneFor(random, total);
  if (difficulty < 3) {
    return {
      ...story(start(count(total, noun)), loss('some'), now(first), askLoss),
      ...because(`The part that is gone is ${total} − ${first}.`, subtracting(total, first), {
        givesKnownPart: first,
      }),
    };
  }
  return {
    ...story(start(amountOf('some', noun)), loss(second), now(first), askStart),
    ...because(`Go back to the start: put the ${second} back.`, adding(first, second), {
      followsKeyWord: Math.abs(first - second),
    }),
  };
});

export const twoStepStory = template(({ first, second, total }, random) => {
  const scene = sceneFor(random, total);
  const lost = random.int(Math.ceil(first / 4), first - 2);
  if (lost === second) return null;
  const changes = random.shuffle([
    { sentence: scene.gain(second), verb: 'add', move: plus, amount: second, by: second },
    { sentence: scene.loss(lost), verb: 'subtract', move: minus, amount: lost, by: -lost },
  ]);
  const [early, late] = changes;
  const between = first + early.by;
  return {
    ...story(
      scene.start(count(first, scene.noun)),
      early.sentence,
      `Then ${late.sentence.replace(/^./, (letter) => letter.toLowerCase())}`,
      `How many ${plural(scene.noun)} now?`,
    ),
    answer: total - lost,
    steps: [
      `First ${early.verb}: ${early.move(first, early.amount)}.`,
      `Then ${late.verb}: ${late.move(between, late.amount)}.`,
    ],
    mistakes: { stopsAfterOneStep: between, addsInsteadOfSubtracting: total + lost },
  };
});
