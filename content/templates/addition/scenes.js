// Settings for stories, chosen to suit the size of the numbers. An amount may be "some".
import { agree, capitalize, count, plural } from '../../kit/index.js';

export const amountOf = (amount, noun) =>
  amount === 'some' ? `some ${plural(noun)}` : count(amount, noun);

/** Someone who gets and loses things. Each verb is given for a statement and for a question. */
const owner =
  (nouns, [gains, gain], [loses, lose]) =>
  (random) => {
    const who = random.person();
    const [noun, other] = random.sample(nouns, 2);
    return {
      noun,
      other,
      start: (things) => `${who} has ${things}.`,
      gain: (amount) =>
        `${who.They} ${gains} ${amount} more ${plural(noun, amount === 1 ? 1 : 2)}.`,
      loss: (amount) => `${who.They} ${loses} ${amountOf(amount, noun)}.`,
      now: (amount) => `Now ${who.they} has ${amount}.`,
      askGain: `How many did ${who.they} ${gain}?`,
      askLoss: `How many did ${who.they} ${lose}?`,
      askStart: `How many did ${who.they} have at first?`,
    };
  };

/** A place that animals or people come to and leave. */
const place =
  (nouns, where, [go, went]) =>
  (random) => {
    const [noun, other] = random.sample(nouns, 2);
    const does = (amount, verb) =>
      verb.replace(/^\w+/, (word) => agree(amount, plural(word), word));
    return {
      noun,
      other,
      start: (things) =>
        `${capitalize(things)} ${things === count(1, noun) ? 'is' : 'are'} ${where}.`,
      gain: (amount) =>
        capitalize(`${amount} more ${agree(amount, noun, plural(noun))} ${does(amount, 'come')}.`),
      loss: (amount) => capitalize(`${amountOf(amount, noun)} ${does(amount, go)}.`),
      now: (amount) => `Now there ${agree(amount, 'is', 'are')} ${amount}.`,
      askGain: 'How many came?',
      askLoss: `How many ${went}?`,
      askStart: 'How many were there at first?',
    };
  };

const GET = ['gets', 'get'];
const FIND = ['finds', 'find'];
const BUY = ['buys', 'buy'];
const PICK = ['picks', 'pick'];
const GIVE = ['gives away', 'give away'];
const SELL = ['sells', 'sell'];
const USE = ['uses', 'use'];

const TO_20 = [
  owner(['shell', 'rock', 'leaf'], FIND, ['drops', 'drop']),
  owner(['grape', 'nut', 'berry'], GET, ['eats', 'eat']),
  owner(['card', 'pen', 'book'], GET, GIVE),
  owner(['apple', 'plum', 'pear'], PICK, GIVE),
  place(['duck', 'swan'], 'on a pond', ['swim away', 'swam away']),
  place(['bird', 'bee'], 'in a tree', ['fly away', 'flew away']),
  place(['frog', 'bug'], 'on a log', ['hop off', 'hopped off']),
];

const TO_100 = [
  owner(['sticker', 'stamp', 'card'], BUY, GIVE),
  owner(['shell', 'acorn', 'rock'], FIND, GIVE),
  owner(['bead', 'button', 'straw'], BUY, USE),
  owner(['muffin', 'cookie', 'roll'], ['bakes', 'bake'], SELL),
  owner(['marble', 'ticket', 'token'], ['wins', 'win'], ['loses', 'lose']),
  place(['goose', 'duck'], 'on a lake', ['fly away', 'flew away']),
  place(['car', 'truck'], 'in a parking lot', ['drive away', 'drove away']),
];

const TO_1000 = [
  owner(['stamp', 'coin', 'card'], BUY, SELL),
  owner(['bead', 'block', 'tile'], GET, USE),
  owner(['point', 'star'], ['wins', 'win'], ['loses', 'lose']),
  place(['child', 'adult'], 'at a fair', ['head home', 'headed home']),
  place(['bee', 'ant'], 'in a garden', ['leave', 'went away']),
  place(['penguin', 'seal'], 'on the ice', ['swim away', 'swam away']),
];

const bySize = (total, small, middle, large) =>
  (total <= 20 && small) || (total <= 100 ? middle : large);

export const sceneFor = (random, total) =>
  random.pick(bySize(total, TO_20, TO_100, TO_1000))(random);

const SMALL_SETS = [
  ['A box', 'ball', 'red', 'blue'],
  ['A bag', 'apple', 'red', 'green'],
  ['A farm', 'pig', 'big', 'small'],
  ['A shop', 'hat', 'pink', 'black'],
  ['A vase', 'rose', 'red', 'white'],
];

const MIDDLE_SETS = [
  ['A jar', 'marble', 'green', 'blue'],
  ['A farm', 'hen', 'brown', 'white'],
  ['A shelf', 'book', 'old', 'new'],
  ['A garden', 'tulip', 'red', 'yellow'],
];

const LARGE_SETS = [
  ['A library', 'book', 'old', 'new'],
  ['A forest', 'tree', 'oak', 'pine'],
  ['A hall', 'seat', 'empty', 'filled'],
  ['A wall', 'tile', 'white', 'blue'],
];

/** Something that holds things of two sorts, as `[holder, noun, oneSort, otherSort]`. */
export const setFor = (random, total) =>
  random.pick(bySize(total, SMALL_SETS, MIDDLE_SETS, LARGE_SETS));
