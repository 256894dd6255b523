const ONES = ['', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const UNDER_TWENTY = [...ONES, ...TEENS.split(' ')];
const TENS = ['', '', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

// An adult can do these in their head. None is a round number, and every product has three digits.
const FIRST_FACTORS = [13, 14, 15, 16, 17, 18, 19, 21, 22, 23, 24, 25, 26, 31, 32, 33, 34, 35];
const SECOND_FACTORS = [12, 13, 14, 15, 16];
const SUMS = FIRST_FACTORS.flatMap((first) =>
  SECOND_FACTORS.map((second) => ({ first, second, product: first * second })),
);

/** A multiplication whose answer differs from the last one's. */
export function newGateSum(last, random = Math.random) {
  const fresh = SUMS.filter(({ product }) => product !== last?.product);
  return fresh[Math.floor(random() * fresh.length)];
}

/** The ways to say a three-digit number, run together: "threehundredtwelve", "threetwelve". */
function spellings(number) {
  const hundreds = ONES[Math.floor(number / 100)];
  const rest = number % 100;
  const ending = UNDER_TWENTY[rest] ?? TENS[Math.floor(rest / 10)] + ONES[rest % 10];
  const inFull = `${hundreds}hundred${ending}`;
  return rest === 0 ? [inFull] : [inFull, `${hundreds}${rest < 10 ? 'oh' : ''}${ending}`];
}

export function solvesGateSum({ product }, typed) {
  const answer = typed
    .toLowerCase()
    .replace(/\ba\b/, 'one')
    .replace(/\band\b|[\s,-]|\.\s*$/g, '');
  return answer === String(product) || spellings(product).includes(answer);
}
