// Stories for fraction arithmetic. templates/calculations/stories.js explains the placeholders.
import { exact } from '../../kit/index.js';
import { tapeFor } from '../calculations/index.js';
import { twoTapes } from './pictures.js';

export const JOINING = {
  sign: '+',
  reason: 'The two amounts go together, so add',
  scenes: [
    [
      'mile',
      '{who} hikes {A}[, rests for {n} minutes] and then hikes {B} more. How far is that in all?',
    ],
    [
      'cup',
      'A recipe uses {A} of oats and {B} of flour.[ It bakes for {n} minutes.] How many cups is that in all?',
    ],
    ['pound', '{who} buys {A} of grapes and {B} of plums. What do they weigh in all?'],
    ['inch', 'On Monday {A} of snow fell, and on Friday {B}. How much fell in all?'],
    [
      'yard',
      'A costume takes {A} of red cloth and {B} of gold.[ It has {n} beads.] How much cloth in all?',
    ],
    ['quart', '{who} mixes {A} of blue paint with {B} of white. How much is that in all?'],
    ['foot', '{who} saws {A} off a board, leaving {B}. How long was it at first?'],
  ],
};

export const TAKING_AWAY = {
  sign: '−',
  reason: 'Some is taken away, so subtract',
  scenes: [
    ['yard', '{who} has {A} of ribbon[ and {n} beads]. {They} uses {B}. How much ribbon is left?'],
    ['quart', '{who} cooks {A} of soup[ for {n} minutes] and serves {B}. How much is left?'],
    ['pound', 'A bag holds {A} of seed. Birds eat {B}[ in {n} days]. How much is left?'],
  ],
};

export const FINDING_THE_GAP = {
  sign: '−',
  reason: 'Subtract to find the gap between the two amounts',
  scenes: [
    ['mile', '{who} bikes {A} and {friend} bikes {B}. How much farther does {who} go?'],
    ['inch', 'A plant was {B} tall[ {n} days ago]. Now it is {A} tall. How much did it grow?'],
    ['cup', '{who} has {B} of rice but needs {A}. How much more does {they} need?'],
    ['pound', 'One box weighs {A} and another {B}. How much heavier is the first?'],
  ],
};

export const REPEATING = {
  sign: '×',
  reason: 'The same amount repeats, so multiply',
  scenes: [
    [
      'mile',
      'Each lap of a park is {B}. {who} bikes {a} laps[ and passes {n} trees]. How far does {they} bike?',
    ],
    [
      'cup',
      'Each batch takes {B} of milk[ and bakes for {n} minutes]. How much milk is in {a} batches?',
    ],
    [
      'yard',
      '{who} makes {a} banners. Each takes {B} of cloth[ and {n} beads]. How much cloth is that?',
    ],
    ['pound', 'Each bag of nuts weighs {B}. What do {a} bags weigh?'],
    ['quart', '{who} gives each of {a} plants {B} of water. How much water is that?'],
  ],
};

export const TAKING_A_PART = {
  sign: '×',
  reason: 'To find a fraction of an amount, multiply',
  scenes: [
    [
      'mile',
      'A bike trail is {B} long. {who} rides {a} of it[ and rests for {n} minutes]. How many miles does {they} ride?',
    ],
    [
      'pound',
      'A bag holds {B} of soil. {who} uses {a} of it[ to plant {n} seeds]. How many pounds is that?',
    ],
    [
      'acre',
      'A field covers {B}.[ It has {n} trees.] Corn grows on {a} of it. How many acres is that?',
    ],
    ['yard', '{who} has {B} of string and cuts off {a} of it. How many yards is that?'],
    ['gallon', 'A tub has {B} of water. {who} drains {a} of it. How many gallons is that?'],
  ],
};

export const SCALING = {
  sign: '×',
  reason: 'The story says how many times as much, so multiply',
  scenes: [
    ['mile', '{who} bikes {B}. {friend} bikes {a} times as far. How far does {friend} bike?'],
    [
      'pound',
      'A red box weighs {B}. A blue one is {a} times as heavy. What does the blue box weigh?',
    ],
    [
      'inch',
      'A plant was {B} tall[ {n} days ago]. Now it is {a} times as tall. How tall is it now?',
    ],
    ['foot', 'A pole is {B} tall. Its shadow is {a} times as long. How long is the shadow?'],
  ],
};

export const FITTING_IN = {
  sign: '÷',
  reason: 'Divide to find how many times it fits',
  // “2 1/4 laps” makes sense, where “9/56 of a lap” does not.
  suits: ({ result }) => result.whole > 0 && result.bottom <= 6,
  scenes: [
    ['cup', 'One scoop is {B}. How many scoops make {A}?', 'scoop'],
    ['mile', 'One lap of a park is {B}[ and passes {n} trees]. How many laps make {A}?', 'lap'],
    ['gallon', 'One jug holds {B}. How many jugs of water make {A}?', 'jug'],
    [
      'pound',
      '{who} needs {A} of clay. One block weighs {B}[ and costs {n} cents]. How many blocks are needed?',
      'block',
    ],
    [
      'yard',
      'A shelf is {A} long. One tile is {B} long. How many tiles fit along the shelf?',
      'tile',
    ],
  ],
};

export const SHARING = {
  sign: '÷',
  reason: 'The amount is split equally, so divide',
  suits: ({ answer }) => exact(answer).d <= 40,
  pictureOf: tapeFor,
  scenes: [
    [
      'pound',
      '[After picking for {n} minutes, ]{b} friends share {A} of berries equally. How many pounds does each get?',
    ],
    ['yard', '{who} cuts {A} of wire into {b} equal pieces. How long is each piece?'],
    ['quart', '{who} pours {A} of juice equally into {b} jars. How many quarts are in each?'],
    [
      'mile',
      'A relay of {A} is split equally among {b} runners.[ It starts in {n} minutes.] How far does each run?',
    ],
  ],
};

export const FINDING_THE_WHOLE = {
  sign: '÷',
  reason: 'You know a part and need the whole, so divide',
  suits: ({ result }) => result.bottom <= 12,
  pictureOf: ({ first, second }) => twoTapes([second.top, first], [second.bottom, '?']),
  scenes: [
    [
      'foot',
      'A snail crawls {A} in {b} of an hour. At that pace, how far does it go in a whole hour?',
    ],
    [
      'quart',
      '{who} uses {A} of paint on {b} of a fence[ in {n} minutes]. How much will the whole fence take?',
    ],
    ['gallon', 'It takes {A} of water to fill {b} of a tank. How much does the whole tank hold?'],
    [
      'mile',
      '{who} has[ passed {n} trees and] walked {A}. That is {b} of a trail. How long is the whole trail?',
    ],
  ],
};
