import { range } from '../../kit/index.js';
import { missingFactor, product } from '../../templates/multiplication/facts.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { tapeProduct } from '../../templates/multiplication/pictures.js';
import { priceStory } from '../../templates/multiplication/stories.js';
import {
  howToMultiply,
  productMistakes,
  sumFact,
  timesFact,
} from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 4), range(3, 8)],
  [range(3, 6), range(6, 9)],
  [range(6, 9), range(6, 9)],
);

const LEGS = { ducks: 2, goats: 4, horses: 4, ants: 6, beetles: 6, spiders: 8 };

function legsStory(random, difficulty) {
  const [[animals, legs], [others, otherLegs]] = random.sample(Object.entries(LEGS), 2);
  const [amount, otherAmount] = draw(random, difficulty);
  const total = amount * legs;
  if (difficulty < 3) {
    return {
      story: true,
      prompt: `${random.person()} sees ${amount} ${animals} with ${legs} legs each. How many legs is that?`,
      answer: total,
      steps: [`That is ${amount} groups of ${legs}.`, howToMultiply(amount, legs)],
      mistakes: productMistakes(amount, legs),
    };
  }
  const otherTotal = otherAmount * otherLegs;
  if (legs === otherLegs) return null;
  return {
    story: true,
    prompt: `${random.person()} draws ${amount} ${animals} with ${legs} legs each and ${otherAmount} ${others} with ${otherLegs} legs each. How many legs is that?`,
    answer: total + otherTotal,
    steps: [
      `The ${animals}: ${timesFact(amount, legs)}.`,
      `The ${others}: ${timesFact(otherAmount, otherLegs)}.`,
      `Together: ${sumFact(total, otherTotal)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: [total, otherTotal],
      addsInsteadOfMultiplying: amount + legs + otherAmount + otherLegs,
    },
  };
}

export default {
  title: 'Times tables to 9',
  standards: ['3.OA.C.7', '3.OA.A.4', '3.OA.A.3'],
  kinds: {
    missingFactor: missingFactor(draw),
    priceStory: priceStory(draw),
    product: product(draw),
    tapeProduct: tapeProduct(draw),
    legsStory,
  },
};
