import { count, exact, level, mixed, money, num, range } from '../../kit/index.js';
import { equalPartsTape } from '../../templates/measurement/amounts.js';
import { HOUR, timeText } from '../../templates/time/clockTime.js';

const dollars = (cents) => money(exact(cents, 100));

function changeStory(random, difficulty) {
  const grain = level(difficulty, 50, 25, 5);
  const prices = random.sample(range(level(difficulty, 50, 100, 100), 350, grain), 3);
  const menu = random.things(3, 'baked').map((item, index) => ({ item, price: prices[index] }));
  const { item, price } = random.pick(menu);
  const bought = level(difficulty, 1, 2, random.int(3, 4));
  const [cost, paid] = [price * bought, level(difficulty, 500, 1000, 2000)];
  if (price % 100 === 0 || cost * 2 === paid) return null;
  return {
    story: true,
    prompt: `${random.person()} buys ${count(bought, item)} and pays with ${dollars(paid)}. How much is the change?`,
    figure: {
      type: 'table',
      header: ['Bake sale', 'Each'],
      rows: menu.map((row) => [row.item, `$${num(exact(row.price, 100), 2)}`]),
    },
    answer: num(exact(paid - cost, 100), 2),
    keys: ['point'],
    unit: '$',
    steps: [
      `Work in cents. One ${item} costs ${price}¢, and ${dollars(paid)} is ${num(paid)}¢.`,
      bought > 1 && `The cost is ${bought} × ${price} = ${num(cost)} cents.`,
      `${num(paid)} − ${num(cost)} = ${num(paid - cost)} cents, which is ${dollars(paid - cost)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: [exact(cost, 100), exact(paid - price, 100)],
      borrowsWithoutReducing: cost % 100 === 50 && exact(paid - cost + 100, 100),
    },
  };
}

function timetableStory(random, difficulty) {
  const grain = level(difficulty, 30, 15, 5);
  const trips = random.sample(['Bay', 'Hill', 'Lake', 'Park'], 2).map((name) => {
    const leaves = random.int(1, 7) * HOUR + level(difficulty, 0, 30, random.int(7, 11) * 5);
    return { name, leaves, arrives: leaves + random.int(90 / grain, 180 / grain) * grain };
  });
  const { name, leaves, arrives } = random.pick(trips);
  const length = arrives - leaves;
  const [hours, minutes] = [Math.floor(length / HOUR), length % HOUR];
  if (!minutes) return null;
  return {
    story: true,
    prompt: `${random.person()} takes the ${name} train. How many minutes long is the trip?`,
    figure: {
      type: 'table',
      header: ['Train', 'Leaves', 'Arrives'],
      rows: trips.map((trip) => [trip.name, timeText(trip.leaves), timeText(trip.arrives)]),
    },
    answer: length,
    unit: 'minutes',
    steps: [
      `From ${timeText(leaves)} to ${timeText(arrives - minutes)} is ${count(hours, 'hour')}, or ${hours * HOUR} minutes.`,
      `From there to ${timeText(arrives)} is ${minutes} minutes more.`,
      `${hours * HOUR} + ${minutes} = ${length}`,
    ],
    mistakes: {
      usesHundredMinuteHour: [
        hours * 100 + minutes,
        arrives % HOUR < leaves % HOUR && hours * 100 + minutes + 40,
      ],
      stopsAfterOneStep: [minutes, hours * HOUR],
    },
  };
}

function lapsStory(random, difficulty) {
  const lap = random.pick(level(difficulty, [100, 200, 300], [250, 300, 400], [350, 450, 650]));
  const laps = random.int(...level(difficulty, [2, 4], [3, 5], [4, 7]));
  const run = lap * laps;
  const goal = Math.floor(run / 1000) + level(difficulty, 1, 1, 2);
  if (2 * run === goal * 1000) return null;
  const who = random.person();
  return {
    story: true,
    prompt: `${who} wants to run ${goal} km. ${who.They} runs ${laps} laps of ${lap} m. How many meters are still to go?`,
    figure: difficulty < 3 && {
      type: 'tape',
      rows: [
        {
          parts: [
            ...Array(laps).fill({ size: lap, label: lap }),
            { size: goal * 1000 - run, label: '?', empty: true },
          ],
          total: `${goal} km`,
        },
      ],
    },
    answer: goal * 1000 - run,
    unit: 'm',
    steps: [
      `${goal} km is ${num(goal * 1000)} m.`,
      `The laps make ${laps} × ${lap} = ${num(run)} m.`,
      `${num(goal * 1000)} − ${num(run)} = ${num(goal * 1000 - run)}`,
    ],
    mistakes: { stopsAfterOneStep: [run, goal * 1000 - lap] },
  };
}

const PORTIONS = [
  {
    big: 'hour',
    small: 'minutes',
    factor: 60,
    tell: (amount, times) => `plays piano for ${amount} a day for ${times} days`,
  },
  {
    big: 'pound',
    small: 'ounces',
    factor: 16,
    tell: (amount, times) => `buys ${times} bags of nuts, each ${amount}`,
  },
  {
    big: 'foot',
    small: 'inches',
    factor: 12,
    tell: (amount, times) => `cuts ${times} strips of tape, each ${amount} long`,
  },
];

function fractionOfUnitStory(random, difficulty) {
  const { big, small, factor, tell } = random.pick(PORTIONS);
  const portion = exact(
    random.pick(level(difficulty, ['1/2'], ['1/4', '3/4'], ['3/4', '1 1/4', '1 1/2'])),
  );
  const times = random.int(3, level(difficulty, 5, 5, 7));
  const each = portion.mul(factor).valueOf();
  const amount = count(mixed(portion), big);
  return {
    story: true,
    prompt: `${random.person()} ${tell(amount, times)}. How many ${small} is that in all?`,
    figure: difficulty < 3 && equalPartsTape(times, mixed(portion), '?'),
    answer: each * times,
    unit: small,
    steps: [
      `1 ${big} is ${factor} ${small}, so ${amount} is ${mixed(portion)} × ${factor} = ${each} ${small}.`,
      `${times} × ${each} = ${each * times}`,
    ],
    mistakes: { stopsAfterOneStep: each, skipsConverting: portion.mul(times) },
  };
}

export default {
  title: 'Time, money and distance',
  standards: ['4.MD.A.2'],
  kinds: { changeStory, timetableStory, lapsStory, fractionOfUnitStory },
};
