const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 60_000;

/** Waits that double up to a cap. Up to half of each is cut at random, so devices spread out. */
export function createBackoff({
  firstMs = FIRST_WAIT_MS,
  longestMs = LONGEST_WAIT_MS,
  random = Math.random,
} = {}) {
  let failures = 0;
  let timer;

  return {
    retryLater(retry) {
      const ceiling = Math.min(longestMs, firstMs * 2 ** failures);
      failures += 1;
      clearTimeout(timer);
      timer = setTimeout(retry, ceiling * (1 - random() / 2));
    },

    reset() {
      failures = 0;
      clearTimeout(timer);
    },
  };
}
