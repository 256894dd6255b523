// Stories for decimal arithmetic. templates/calculations/stories.js explains the placeholders.
import { decimalDifference, decimalSum } from './arithmetic.js';
import { padded } from './written.js';

// A price is shown as $4.60, so its steps and mistakes must not start from 4.6.
const asPrices = ({ first, second }) =>
  [first, second].map((amount) => (amount.places ? padded(amount, 2) : amount));

export const JOINING = {
  sign: '+',
  reason: 'Add the two amounts',
  scenes: [
    [
      'kilometer',
      '{who} bikes {A}[, rests for {n} minutes] and then walks {B}. How far is that in all?',
    ],
    ['liter', 'A tub has {A} of water. Rain adds {B}[ in {n} days]. How much is that in all?'],
    ['kilogram', 'One box weighs {A} and another {B}. What do they weigh in all?'],
    [
      'meter',
      'A plumber joins pipes of {A} and {B}.[ It takes {n} minutes.] What length is that in all?',
    ],
  ],
};

export const BUYING_TWO = {
  sign: '+',
  reason: 'Add the two amounts of money',
  rework: (working) => decimalSum(...asPrices(working)),
  scenes: [
    ['dollar', '{who} spends {A} on beads and {B} on yarn. What is the cost in all?'],
    ['dollar', '{who} has {A} and saves {B} more[ in {n} days]. How much is that in all?'],
  ],
};

export const FINDING_THE_GAP = {
  sign: '−',
  reason: 'Subtract the smaller amount from the larger',
  scenes: [
    ['meter', 'A roll has {A} of tape. {who} uses {B}[ in {n} days]. How much is left?'],
    ['liter', 'A tank has {A} of water. It leaks {B}[ in {n} minutes]. How much is left?'],
    ['kilometer', 'One road is {A} and another {B}. How much longer is the first?'],
    ['centimeter', 'A vine was {B} long[ {n} days ago]. Now it is {A}. How much did it grow?'],
  ],
};

export const SPENDING = {
  sign: '−',
  reason: 'Subtract the smaller amount of money from the larger',
  rework: (working) => decimalDifference(...asPrices(working)),
  scenes: [
    ['dollar', '{who} has {A} and spends {B}[ on {n} beads]. How much is left?'],
    ['dollar', '{who} has saved {B} and needs {A}. How much more must {they} save?'],
  ],
};

export const REPEATING = {
  sign: '×',
  reason: 'There are equal groups, so multiply',
  scenes: [
    ['liter', 'Each jug holds {B}.[ Filling them takes {n} minutes.] How much do {a} jugs hold?'],
    ['dollar', 'Each pack of stickers costs {B}. What do {a} packs cost?'],
    [
      'kilometer',
      'Each lap of a lake is {B}. {who} bikes {a} laps[ and passes {n} trees]. How far does {they} bike?',
    ],
    ['kilogram', 'Each bag of rice weighs {B}. What do {a} bags weigh?'],
  ],
};

export const AT_A_RATE = {
  sign: '×',
  reason: 'You need that many times the amount, so multiply',
  suits: ({ second }) => second.places < 3,
  scenes: [
    ['kilogram', 'Each meter of chain weighs {B}. What does a chain {a} meters long weigh?'],
    ['liter', 'A pipe leaks {B} each hour. How much does it leak in {a} hours?'],
    [
      'kilometer',
      '{who} bikes {B}[ and passes {n} trees]. {friend} bikes {a} times as far. How far does {friend} bike?',
    ],
    ['meter', 'A tree is {B} tall. Its shadow is {a} times as long. How long is the shadow?'],
  ],
};

export const SHARING = {
  sign: '÷',
  reason: 'Divide the amount by the number of shares',
  scenes: [
    ['dollar', '{b} friends split a cost of {A} equally. How much does each pay?'],
    [
      'meter',
      '{who} cuts {A} of rope into {b} equal pieces[ in {n} minutes]. How long is each piece?',
    ],
    ['liter', 'A cook pours {A} of broth equally into {b} pots. How much is in each?'],
    ['kilogram', 'A farm packs {A} of beans equally into {b} bags. How much is in each?'],
  ],
};

export const FITTING_IN = {
  sign: '÷',
  reason: 'Divide the total by the size of one',
  suits: ({ result }) => result.places < 2,
  scenes: [
    ['liter', 'One bottle holds {B}. How many bottles make {A}?', 'bottle'],
    ['kilometer', 'One lap is {B}[ and passes {n} trees]. How many laps make {A}?', 'lap'],
    [
      'meter',
      'A wall is {A} long. One panel is {B} long. How many panels fit along the wall?',
      'panel',
    ],
    [
      'kilogram',
      'A zoo needs {A} of feed[ in {n} days]. One bag holds {B}. How many bags is that?',
      'bag',
    ],
  ],
};
